import { Injectable } from '@angular/core';
import { isPhone } from '../../shared/platform';
import { toBase64 } from '../../utils/base64';
import { MINUTE_MS } from '../../utils/dates';

const FOLDER = 'received';
/** A file name may have 255 bytes, and a character up to three for each of its code units. */
const MAX_NAME_LENGTH = 80;

/** Files that the app has fetched for the customer, such as an e-mail's attachments. */
@Injectable({ providedIn: 'root' })
export class ReceivedFiles {
  /** A phone offers the file to its other apps; a browser downloads it. */
  async open(name: string, content: Blob): Promise<void> {
    if (!isPhone()) return download(name, content);
    const [{ Directory, Filesystem }, { Share }] = await Promise.all([
      import('@capacitor/filesystem'),
      import('@capacitor/share'),
    ]);
    await this.clear();
    const { uri } = await Filesystem.writeFile({
      // The only folder that Android's file provider may share.
      directory: Directory.Cache,
      // Phones read a path as a URL.
      path: `${FOLDER}/${name.slice(-MAX_NAME_LENGTH).replace(/[%#]|\p{Surrogate}/gu, '_')}`,
      data: toBase64(new Uint8Array(await content.arrayBuffer())),
      recursive: true,
    });
    await Share.share({ files: [uri] }).catch((error: unknown) => {
      if (!/cancel/i.test(String(error))) throw error;
    });
  }

  /** The other app reads a file after the sheet has closed, so the last one stays until this is called. */
  async clear(): Promise<void> {
    if (!isPhone()) return;
    const { Directory, Filesystem } = await import('@capacitor/filesystem');
    await Filesystem.rmdir({ directory: Directory.Cache, path: FOLDER, recursive: true }).catch(
      () => undefined,
    );
  }
}

function download(name: string, content: Blob): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
