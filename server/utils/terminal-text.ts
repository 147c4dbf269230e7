/** Controls but for tabs and line ends, and the marks that reorder what a line shows. */
const UNSAFE = /(?![\t\n]|\r\n)[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu;

/** Spells out what a terminal would obey, as `\u009b`. That is also JSON's own spelling, so JSON keeps its meaning. */
export function forTerminal(text: string): string {
  return text.replace(UNSAFE, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);
}
