import sharp from 'sharp';
import type { StoredFile } from '../../storage/reports/attachments.queries';
import { withoutLocation } from './pdf-location';

const LONGEST_SIDE = 2560;
const MAX_PIXELS = 110_000_000;

/** By its first bytes, since a name can claim anything, and the library would also take SVG and more. */
function formatOf(bytes: Buffer): 'jpeg' | 'png' | 'webp' | 'pdf' | undefined {
  const start = bytes.toString('latin1', 0, 12);
  if (start.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (start.startsWith('\x89PNG')) return 'png';
  if (/^RIFF.{4}WEBP/s.test(start)) return 'webp';
  return start.startsWith('%PDF-') ? 'pdf' : undefined;
}

/** A picture is drawn anew, upright, which leaves all of its metadata behind. Throws for what cannot be read. */
export default async function cleanFile(given: Uint8Array): Promise<Omit<StoredFile, 'name'>> {
  const bytes = Buffer.from(given);
  const format = formatOf(bytes);
  if (!format) throw new Error('Neither a picture nor a PDF');
  if (format === 'pdf') return { type: 'application/pdf', bytes: await withoutLocation(bytes) };
  const picture = sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: 'error' })
    .rotate()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true });
  return format === 'png'
    ? { type: 'image/png', bytes: await picture.png().toBuffer() }
    : {
        type: 'image/jpeg',
        bytes: await picture.flatten({ background: 'white' }).jpeg({ quality: 85 }).toBuffer(),
      };
}
