const FIRST = 0x80;
// `stream` avoids the shortcut in which Node 20's decoder goes wrong.
const CHARACTERS = new TextDecoder('windows-1252').decode(
  Uint8Array.from({ length: 32 }, (_, index) => FIRST + index),
  { stream: true },
);

/** Node 20 decodes Windows-1252 as Latin-1, so Outlook's €, dashes and quotation marks come as control characters. */
export function mendWindows1252(text: string): string {
  return text.replace(/[\x80-\x9f]/g, (control) => CHARACTERS.charAt(control.charCodeAt(0) - FIRST));
}
