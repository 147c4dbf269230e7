import { MEGABYTE } from '../../shared/limits';

const LONGEST_SIDE = 2048;
const TAKEN_AS_IT_IS = /^image\/(jpeg|png|webp)$/;

/** A camera's photo is several times what staff need, and goes up a line that may be the fault itself. */
export async function shrinkPhoto(file: File): Promise<Blob | undefined> {
  if (TAKEN_AS_IT_IS.test(file.type) && file.size <= MEGABYTE) return file;
  const picture = await createImageBitmap(file).catch(() => undefined);
  if (!picture) return undefined;
  const scale = Math.min(1, LONGEST_SIDE / Math.max(picture.width, picture.height));
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) return undefined;
  // JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  return new Promise((resolve) => canvas.toBlob((blob) => resolve(blob ?? undefined), 'image/jpeg', 0.85));
}
