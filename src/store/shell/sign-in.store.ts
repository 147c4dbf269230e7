import { inject, Injectable } from '@angular/core';
import { SecurityApi } from '../../services/api/security.api';
import { deviceName } from '../../services/device/device-name';
import type { ResetConfirmation, Session, SessionRequest, SignIn } from '../../shared/contract/session';
import { isPhone } from '../../shared/platform';
import { DeviceStorage } from '../../storage/device-storage';
import { LAST_TOKEN_HASH } from '../../storage/keys/entry.keys';
import { toBase64 } from '../../utils/base64';
import { SessionStore } from './session.store';

/** The two ways into a session: a password, or a one-time code and a new password. */
@Injectable({ providedIn: 'root' })
export class SignInStore {
  private readonly api = inject(SecurityApi);
  private readonly storage = inject(DeviceStorage);
  private readonly session = inject(SessionStore);

  /** Carries what was typed from one form to the other, where an address would keep it in the history. */
  typedUsername = '';

  signIn(credentials: SignIn): Promise<void> {
    return this.open(credentials, (request) => this.api.signIn(request));
  }

  requestCode(username: string): Promise<void> {
    return this.api.requestCode(username);
  }

  setPassword(confirmation: ResetConfirmation): Promise<void> {
    return this.open(confirmation, (request) => this.api.confirmCode(request));
  }

  takeTypedUsername(): string {
    const username = this.typedUsername;
    this.typedUsername = '';
    return username;
  }

  /** Also ends the phone's earlier session, of whose end the server may never have heard. */
  private async open<T extends SessionRequest>(
    typed: T,
    send: (request: T) => Promise<Session>,
  ): Promise<void> {
    const session = await send({
      ...typed,
      deviceName: deviceName(),
      replaces: await this.storage.read(LAST_TOKEN_HASH),
    });
    await this.session.begin(session);
    // A browser's tabs share their preferences, but each has a session of its own.
    if (isPhone()) void sha256(session.accessToken).then((hash) => this.storage.write(LAST_TOKEN_HASH, hash));
  }
}

/** In base64url. */
async function sha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return toBase64(new Uint8Array(digest)).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
