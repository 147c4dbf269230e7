import { computed, inject, Injectable } from '@angular/core';
import { MailApi } from '../../services/api/mail.api';
import { ReceivedFiles } from '../../services/device/received-files';
import type { Credentials } from '../../shared/contract/session';
import { problemCode, RequestError } from '../../shared/failure';
import { MAILBOX } from '../../storage/keys/mail.keys';
import { Persistence } from '../cache/persistence';

/** The mailbox's own sign-in. Nothing here touches the account session. */
@Injectable({ providedIn: 'root' })
export class MailSessionStore {
  private readonly api = inject(MailApi);
  private readonly receivedFiles = inject(ReceivedFiles);
  private readonly saved = inject(Persistence).value(MAILBOX, undefined);

  readonly signedIn = computed(() => this.saved.value()?.accessToken !== undefined);
  /** Both outlast an expired token, so that signing in again continues where the customer was. */
  readonly address = computed(() => this.saved.value()?.address ?? '');
  readonly username = computed(() => this.saved.value()?.username ?? '');

  async restore(): Promise<void> {
    await this.saved.load();
  }

  async signIn(credentials: Credentials): Promise<void> {
    const { accessToken, address } = await this.api.signIn(credentials);
    await this.saved.set({ username: credentials.username.trim(), address, accessToken });
  }

  /** Works offline too: the device forgets the token, without which the server can use nothing. */
  async signOut(): Promise<void> {
    const token = this.saved.value()?.accessToken;
    if (token) this.api.signOut(token).catch(() => undefined);
    await Promise.all([this.saved.clear(), this.receivedFiles.clear()]);
  }

  /** Makes a call with the mail token, and drops a token that the server turns down. */
  async withToken<T>(call: (token: string) => Promise<T>): Promise<T> {
    const token = (await this.saved.load())?.accessToken;
    if (!token) throw new RequestError({ kind: 'signed-out' });
    try {
      return await call(token);
    } catch (error) {
      if (problemCode(error) === 'mail-session-ended') {
        await this.saved.update((now) =>
          now?.accessToken === token ? { ...now, accessToken: undefined } : now,
        );
      }
      throw error;
    }
  }
}
