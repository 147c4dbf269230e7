import { inject, Injectable } from '@angular/core';
import { newIdempotencyKey } from '../../services/api/idempotency-key';
import { SecurityApi } from '../../services/api/security.api';
import { deviceName } from '../../services/device/device-name';
import type { SignUp } from '../../shared/contract/household';
import type { ResetConfirmation, Session, SessionRequest, SignIn } from '../../shared/contract/session';
import { RESET_CODE_MINUTES } from '../../shared/limits';
import { isPhone } from '../../shared/platform';
import { DeviceStorage } from '../../storage/device-storage';
import { CODE_REQUEST, INSTALLATION, LAST_TOKEN_HASH, SIGN_IN_ATTEMPT } from '../../storage/keys/entry.keys';
import type { StorageKey } from '../../storage/storage-key';
import { MINUTE_MS } from '../../utils/dates';
import { hashOfToken } from '../../utils/token-hash';
import { SessionStore } from './session.store';

/** The ways into a session: a password, or a mailed code or an invitation with a new password. */
@Injectable({ providedIn: 'root' })
export class SignInStore {
  private readonly api = inject(SecurityApi);
  private readonly storage = inject(DeviceStorage);
  private readonly session = inject(SessionStore);

  /** Carries what was typed from one form to the other, where an address would keep it in the history. */
  typedUsername = '';

  signIn(credentials: SignIn): Promise<void> {
    return this.open(credentials, (request, key) => this.api.signIn(request, key));
  }

  async requestCode(username: string): Promise<void> {
    await this.api.requestCode(username);
    await this.storage.write(CODE_REQUEST, { username, at: Date.now() });
  }

  /** The name for which a code is on its way, also after a restart. */
  async codeAwaitedFor(): Promise<string | undefined> {
    const request = await this.storage.read(CODE_REQUEST);
    return request && Date.now() - request.at < RESET_CODE_MINUTES * MINUTE_MS ? request.username : undefined;
  }

  setPassword(confirmation: ResetConfirmation): Promise<void> {
    return this.open(confirmation, (request, key) => this.api.confirmCode(request, key));
  }

  signUp(request: SignUp): Promise<void> {
    return this.open(request, (whole, key) => this.api.signUp(whole, key));
  }

  takeTypedUsername(): string {
    const username = this.typedUsername;
    this.typedUsername = '';
    return username;
  }

  /** Also ends the phone's earlier session, of whose end the server may never have heard. */
  private async open<T extends SessionRequest>(
    typed: T,
    send: (request: T, idempotencyKey: string) => Promise<Session>,
  ): Promise<void> {
    const device = {
      deviceName: deviceName(),
      installation: await this.keptRandom(INSTALLATION),
      replaces: await this.storage.read(LAST_TOKEN_HASH),
    };
    // With the same key, a try after a lost reply gets the session that its codes have already opened.
    const session = await send({ ...typed, ...device }, await this.keptRandom(SIGN_IN_ATTEMPT));
    await Promise.all([this.storage.remove(SIGN_IN_ATTEMPT), this.storage.remove(CODE_REQUEST)]);
    await this.session.begin(session);
    // A browser's tabs share their preferences, but each has a session of its own.
    if (isPhone())
      void hashOfToken(session.accessToken).then((hash) => this.storage.write(LAST_TOKEN_HASH, hash));
  }

  private async keptRandom(key: StorageKey<string>): Promise<string> {
    const kept = await this.storage.read(key);
    if (kept) return kept;
    const made = newIdempotencyKey();
    await this.storage.write(key, made);
    return made;
  }
}
