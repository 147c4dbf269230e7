import sharp, { type Sharp } from 'sharp';
import { GRAPHITE } from '../../server/services/branding/app-icon';

const CLEAR = '#0000';

function square(size: number, background: string): Sharp {
  return sharp({ create: { width: size, height: size, channels: 4, background } });
}

/** The logo in the middle of a clear square, across `share` of its width. */
export async function logoImage(logo: string, size: number, share: number): Promise<Buffer> {
  const width = Math.round(size * share);
  const input = await sharp(Buffer.from(logo))
    .resize(width, width, { fit: 'contain', background: CLEAR })
    .png()
    .toBuffer();
  return square(size, CLEAR).composite([{ input }]).png().toBuffer();
}

/** With no alpha channel, which the App Store refuses in an icon. */
export async function onGraphite(image: Buffer): Promise<Buffer> {
  return sharp(image).flatten({ background: GRAPHITE }).png().toBuffer();
}

export async function onGraphiteDisc(image: Buffer, size: number): Promise<Buffer> {
  const disc = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <circle cx="50%" cy="50%" r="50%" fill="${GRAPHITE}"/></svg>`;
  return sharp(Buffer.from(disc))
    .composite([{ input: image }])
    .png()
    .toBuffer();
}

/** Android's status bar uses only an icon's shape, and asks for white on clear. */
export async function silhouette(image: Buffer, size: number): Promise<Buffer> {
  return square(size, '#fff')
    .composite([{ input: image, blend: 'dest-in' }])
    .png()
    .toBuffer();
}
