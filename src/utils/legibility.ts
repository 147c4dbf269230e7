/** Red, green and blue from 0 to 255, and opacity from 0 to 1. */
export type Rgba = readonly [number, number, number, number];

/** Far below what WCAG asks: a sender's pale grey is their choice, but white on white is our doing. */
const UNREADABLE_CONTRAST = 2;

/** Reads the first colour of a computed style, which for a gradient is where it begins. */
export function parseColour(computed: string): Rgba | undefined {
  const [red, green, blue, alpha = 1] = /rgba?\(([^)]*)\)/.exec(computed)?.[1]?.split(',').map(Number) ?? [];
  return red === undefined || green === undefined || blue === undefined
    ? undefined
    : [red, green, blue, alpha];
}

function luminance([red, green, blue]: Rgba): number {
  const linear = (value: number): number => (value / 255) ** 2.2;
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue) + 0.05;
}

/** Black or white, when the text cannot be read on its ground. Otherwise undefined. */
export function legibleColour(text: Rgba, ground: Rgba): string | undefined {
  const [ink, paper] = [luminance(text), luminance(ground)];
  if (Math.max(ink, paper) / Math.min(ink, paper) >= UNREADABLE_CONTRAST) return undefined;
  return paper > 0.23 ? '#11161c' : '#ffffff';
}
