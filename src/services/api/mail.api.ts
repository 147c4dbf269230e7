import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type {
  MailFolder,
  MailMessage,
  MailSession,
  MailSummary,
  OutgoingMail,
  SendResult,
} from '../../shared/contract/mail';
import type { Credentials } from '../../shared/contract/session';
import { ApiClient, type RequestOptions } from './api-client';

/** A little more than the server waits for the mail server, so that its explanation arrives. */
const TIMEOUT_MS = 30_000;
/** Nothing is heard while a message uploads, so its time allows for one bar of signal. */
const SLOW_UPLOAD_BYTES_PER_MS = 20;

const as = (bearer: string): RequestOptions => ({ auth: { bearer }, timeoutMs: TIMEOUT_MS });
const pathOf = (id: string): string => `/mail/messages/${encodeURIComponent(id)}`;

@Injectable({ providedIn: 'root' })
export class MailApi {
  private readonly api = inject(ApiClient);

  signIn(credentials: Credentials): Promise<MailSession> {
    return this.api.post('/mail/session', credentials, { timeoutMs: TIMEOUT_MS });
  }

  signOut(token: string): Promise<void> {
    return this.api.delete('/mail/session', as(token));
  }

  list(
    token: string,
    query: { folder: MailFolder; search?: string; cursor?: string },
  ): Promise<List<MailSummary>> {
    return this.api.get('/mail/messages', { ...as(token), query });
  }

  message(token: string, id: string): Promise<MailMessage> {
    return this.api.get(pathOf(id), as(token));
  }

  attachment(token: string, id: string, attachmentId: string): Promise<Blob> {
    return this.api.getFile(`${pathOf(id)}/attachments/${attachmentId}`, as(token));
  }

  markUnread(token: string, id: string): Promise<void> {
    return this.api.patch(pathOf(id), { seen: false }, as(token));
  }

  delete(token: string, id: string): Promise<void> {
    return this.api.delete(pathOf(id), as(token));
  }

  send(token: string, mail: OutgoingMail, idempotencyKey: string): Promise<SendResult> {
    const bytes = (mail.attachments ?? []).reduce((sum, { data }) => sum + data.length, mail.body.length);
    const timeoutMs = TIMEOUT_MS + bytes / SLOW_UPLOAD_BYTES_PER_MS;
    return this.api.post('/mail/messages', mail, { ...as(token), idempotencyKey, timeoutMs });
  }
}
