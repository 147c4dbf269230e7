import type { Operator } from '../../../src/shared/contract/operator';

export const GRAPHITE = '#0c0f13';
/** An iPhone's home screen takes no SVG, and Android's launchers ask for these two sizes. */
export const PNG_ICONS = { 'apple-touch-icon.png': 180, 'icon-192.png': 192, 'icon-512.png': 512 };

/** The logo on graphite, inside the circle that every launcher's mask keeps. */
export function appIcon({ logo }: Operator): string {
  const picture = `data:image/svg+xml;base64,${Buffer.from(logo).toString('base64')}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512"><rect width="512" height="512" fill="${GRAPHITE}"/><image x="112" y="112" width="288" height="288" href="${picture}"/></svg>`;
}

export async function pngIcon(operator: Operator, size: number): Promise<Buffer> {
  // Few requests ever need it, so no server loads it at start.
  const { default: sharp } = await import('sharp');
  return sharp(Buffer.from(appIcon(operator)))
    .resize(size)
    .png()
    .toBuffer();
}
