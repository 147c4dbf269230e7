import { computed, inject, Injectable, linkedSignal } from '@angular/core';
import { newIdempotencyKey } from '../../services/api/idempotency-key';
import { MailApi } from '../../services/api/mail.api';
import type { OutgoingAttachment, OutgoingMail, SendResult } from '../../shared/contract/mail';
import { RequestError } from '../../shared/failure';
import { Translator } from '../../shared/i18n/translator';
import { Toasts } from '../../shared/ui/toasts';
import { DraftFiles } from '../../storage/draft-files';
import { MAIL_DRAFTS } from '../../storage/keys/mail.keys';
import { toBase64 } from '../../utils/base64';
import { BLANK_DRAFT, isBlank, type Draft, type DraftContent, type DraftFile } from '../../utils/mail-draft';
import { MailSessionStore } from './mail-session.store';
import { MailStore } from './mail.store';
import { Persistence } from '../cache/persistence';

/** Unsent messages. They stay on the device until they are sent or discarded, or the customer signs out. */
@Injectable({ providedIn: 'root' })
export class MailDraftsStore {
  private readonly api = inject(MailApi);
  private readonly files = inject(DraftFiles);
  private readonly mail = inject(MailStore);
  private readonly session = inject(MailSessionStore);
  private readonly toasts = inject(Toasts);
  private readonly translator = inject(Translator);
  private readonly saved = inject(Persistence).value(MAIL_DRAFTS, []);
  /** The draft that was last begun. It is saved only once the customer changes it. */
  private readonly begun = linkedSignal({
    source: this.session.address,
    computation: (): Draft | undefined => undefined,
  });
  private tidying: Promise<void> | undefined;

  /** Those of the open mailbox, the latest first. */
  readonly drafts = computed(() =>
    this.saved
      .value()
      .filter(({ mailbox }) => mailbox.toLowerCase() === this.session.address().toLowerCase()),
  );

  async restore(): Promise<void> {
    const drafts = await this.saved.load();
    // Sign-out wipes drafts and leaves their files, which nobody can read any more.
    this.tidying ??= this.files.prune((id) =>
      drafts.some(({ files }) => files.some((file) => file.id === id)),
    );
  }

  /** Gives the new draft's id. */
  begin(content: DraftContent = BLANK_DRAFT): string {
    const draft = this.newDraft(newIdempotencyKey(), content);
    this.begun.set(draft);
    return draft.id;
  }

  open(id: string): Draft {
    return (
      [...this.drafts(), this.begun()].find((draft) => draft?.id === id) ?? this.newDraft(id, BLANK_DRAFT)
    );
  }

  save(draft: Draft): Promise<boolean> {
    const kept = isBlank(draft) ? [] : [draft];
    return this.saved.update((drafts) => [...kept, ...drafts.filter(({ id }) => id !== draft.id)]);
  }

  async discard(draft: Draft): Promise<void> {
    this.begun.set(undefined);
    await this.save({ ...draft, ...BLANK_DRAFT });
    await this.dropFiles(draft.files);
  }

  async keepFile(file: File): Promise<DraftFile> {
    const id = newIdempotencyKey();
    const { secret, saved } = await this.files.write(id, new Uint8Array(await file.arrayBuffer()));
    if (!saved) this.toasts.show('shell.saveFailed');
    return { id, name: file.name, type: file.type, size: file.size, secret };
  }

  dropFiles(files: readonly DraftFile[]): Promise<void> {
    return this.files.prune((id) => !files.some((file) => file.id === id));
  }

  /** For a customer who chooses to send although an earlier attempt may have gone out. */
  asNewAttempt(draft: Draft): Draft {
    return { ...draft, sendKey: newIdempotencyKey() };
  }

  async send(draft: Draft): Promise<SendResult> {
    // Saved first, so that an attempt after a restart has the same key.
    await this.save(draft);
    const mail = await this.toMail(draft);
    const result = await this.session.withToken((token) => this.api.send(token, mail, draft.sendKey));
    await this.discard(draft);
    this.mail.noteSent();
    return result;
  }

  private newDraft(id: string, content: DraftContent): Draft {
    return { ...content, id, mailbox: this.session.address(), sendKey: newIdempotencyKey() };
  }

  private async toMail({ to, cc, subject, body, files, inReplyTo, forwardOf }: Draft): Promise<OutgoingMail> {
    const attachments: OutgoingAttachment[] = [];
    const attachmentIds: string[] = [];
    for (const { id, name, type, secret } of files) {
      if (secret === undefined) attachmentIds.push(id);
      else
        attachments.push({
          name,
          type,
          data: toBase64((await this.files.read(id, secret)) ?? this.lost(name)),
        });
    }
    const forward = forwardOf === undefined ? undefined : { id: forwardOf, attachmentIds };
    return { to, cc, subject, body, attachments, inReplyTo, forward };
  }

  private lost(name: string): never {
    const detail = this.translator.t('mail.compose.fileLost', { name });
    throw new RequestError({
      kind: 'refused',
      problem: { title: detail, status: 422, code: 'file-lost', detail },
    });
  }
}
