import { inject, Injectable } from '@angular/core';
import { newIdempotencyKey } from '../../services/api/idempotency-key';
import { ReportsApi } from '../../services/api/reports.api';
import { shrinkPhoto } from '../../services/device/photos';
import { ReceivedFiles } from '../../services/device/received-files';
import type { Attachment, NewAttachment } from '../../shared/contract/reports';
import { MAX_MESSAGE_FILE_BYTES, MAX_MESSAGE_FILES } from '../../shared/limits';
import { Toasts } from '../../shared/ui/toasts';
import { ReportFiles } from '../../storage/draft-files';
import type { KeptFile } from '../../storage/keys/reports.keys';
import { toBase64 } from '../../utils/base64';
import { DAY_MS } from '../../utils/dates';
import { SessionStore } from '../shell/session.store';

export type { KeptFile };
export type FileRefusal = 'too-many' | 'too-large' | 'wrong-type';

/** A form that was never sent leaves its files behind, and nothing else would find them. */
const ABANDONED_AFTER_MS = 60 * DAY_MS;

/** The photos and PDFs of conversations: those that wait on the device, and those that the server has. */
@Injectable({ providedIn: 'root' })
export class ReportAttachments {
  private readonly api = inject(ReportsApi);
  private readonly files = inject(ReportFiles);
  private readonly received = inject(ReceivedFiles);
  private readonly toasts = inject(Toasts);

  constructor() {
    inject(SessionStore).ended.subscribe((reason) => {
      if (reason !== 'expired') void this.files.prune(() => false);
    });
  }

  /** Saves a chosen file beside those that the message already has. */
  async keep(file: File, others: readonly KeptFile[]): Promise<KeptFile | FileRefusal> {
    if (others.length >= MAX_MESSAGE_FILES) return 'too-many';
    const content = file.type === 'application/pdf' ? file : await shrinkPhoto(file);
    if (!content) return 'wrong-type';
    const { size, type } = content;
    if (others.reduce((sum, other) => sum + other.size, size) > MAX_MESSAGE_FILE_BYTES) return 'too-large';
    const id = `${Date.now()}-${newIdempotencyKey()}`;
    void this.files.prune((other) => Date.now() - parseInt(other) < ABANDONED_AFTER_MS);
    const { secret, saved } = await this.files.write(id, new Uint8Array(await content.arrayBuffer()));
    if (!saved) this.toasts.show('shell.saveFailed');
    return { id, name: file.name.slice(-200), type, size, secret };
  }

  async drop(files: readonly KeptFile[] = []): Promise<void> {
    if (files.length > 0) await this.files.prune((id) => !files.some((file) => file.id === id));
  }

  /** Undefined when one of them is lost. */
  async forSending(files: readonly KeptFile[] = []): Promise<NewAttachment[] | undefined> {
    const attachments: NewAttachment[] = [];
    for (const { id, name, secret } of files) {
      const bytes = await this.files.read(id, secret);
      if (!bytes) return undefined;
      attachments.push({ name, data: toBase64(bytes) });
    }
    return attachments;
  }

  fetch(reportId: string, { id }: Attachment): Promise<Blob> {
    return this.api.attachment(reportId, id);
  }

  /** Hands it to the phone's other apps, or downloads it. */
  open({ name }: Attachment, content: Blob): Promise<void> {
    return this.received.open(name, content);
  }
}
