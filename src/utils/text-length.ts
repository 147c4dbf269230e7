/**
 * Counts the characters of trimmed text as code points, so an emoji is one and not two. Graphemes
 * are not used: their rules differ between Unicode versions, and so between phone and server.
 */
export function textLength(text: string): number {
  return Array.from(text.trim()).length;
}
