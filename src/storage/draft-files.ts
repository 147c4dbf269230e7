import { inject, Injectable } from '@angular/core';
import { fromBase64, toBase64 } from '../utils/base64';
import { DeviceStorage } from './device-storage';
import { MAIL_DRAFT_FILE } from './keys/mail.keys';
import { REPORT_FILE } from './keys/reports.keys';
import { memberKey, type StorageKey } from './storage-key';

type Bytes = Uint8Array<ArrayBuffer>;

// A secret is used for one file only, so a fixed nonce is safe.
const CIPHER = { name: 'AES-GCM', iv: new Uint8Array(12) };

async function crypt(direction: 'encrypt' | 'decrypt', secret: string, bytes: Bytes): Promise<Bytes> {
  const key = await crypto.subtle.importKey('raw', fromBase64(secret), CIPHER, false, [direction]);
  return new Uint8Array(await crypto.subtle[direction](CIPHER, key, bytes));
}

/**
 * Drafts' attachments are too large for secure storage. They go into files, encrypted with a secret that
 * the draft keeps there, so wiping the draft makes them unreadable at once.
 */
abstract class SealedFiles {
  protected abstract readonly family: StorageKey<string>;
  private readonly storage = inject(DeviceStorage);
  /** Files that could not be written last while the app runs. */
  private readonly unsaved = new Map<string, Bytes>();

  async write(id: string, bytes: Bytes): Promise<{ secret: string; saved: boolean }> {
    const secret = toBase64(crypto.getRandomValues(new Uint8Array(32)));
    const saved = await crypt('encrypt', secret, bytes).then(
      (sealed) => this.storage.write(memberKey(this.family, id), toBase64(sealed)),
      () => false,
    );
    if (!saved) this.unsaved.set(id, bytes);
    return { secret, saved };
  }

  /** Undefined when the file is lost or damaged. */
  async read(id: string, secret: string): Promise<Bytes | undefined> {
    const sealed = await this.storage.read(memberKey(this.family, id));
    if (sealed === undefined) return this.unsaved.get(id);
    return crypt('decrypt', secret, fromBase64(sealed)).catch(() => undefined);
  }

  prune(keep: (id: string) => boolean): Promise<void> {
    for (const id of this.unsaved.keys()) if (!keep(id)) this.unsaved.delete(id);
    return this.storage.prune(this.family, keep);
  }
}

@Injectable({ providedIn: 'root' })
export class DraftFiles extends SealedFiles {
  protected readonly family = MAIL_DRAFT_FILE;
}

@Injectable({ providedIn: 'root' })
export class ReportFiles extends SealedFiles {
  protected readonly family = REPORT_FILE;
}
