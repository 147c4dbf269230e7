import { inject, Injectable } from '@angular/core';
import { SecurityApi } from '../../services/api/security.api';
import { Sharing } from '../../services/device/sharing';
import type { PasswordChange, SecondFactorRemoval } from '../../shared/contract/session';
import { problemCode } from '../../shared/failure';
import { TWO_STEP_SETUP } from '../../storage/keys/entry.keys';
import { Cache } from '../cache/cache';
import { Persistence } from '../cache/persistence';

/** The customer's password and second factor, and their sessions. */
@Injectable({ providedIn: 'root' })
export class SecurityStore {
  private readonly api = inject(SecurityApi);
  private readonly cache = inject(Cache);
  private readonly sharing = inject(Sharing);

  readonly sessions = this.cache.resource('memory', async () => (await this.api.sessions()).items);
  /** Kept until it is confirmed, since the phone may end the app while the authenticator is open. */
  readonly setup = inject(Persistence).value(TWO_STEP_SETUP, undefined);
  readonly secondFactor = this.cache.resource('memory', async () => {
    const factor = await this.api.secondFactor();
    if (factor.enabled && (await this.setup.load())) await this.setup.clear();
    return factor;
  });

  changePassword(change: PasswordChange): Promise<void> {
    return this.api.changePassword(change);
  }

  async endSession(id: string, password: string): Promise<void> {
    await this.api.endSession(id, password).catch((error: unknown) => {
      // It signed itself out meanwhile.
      if (problemCode(error) !== 'not-found') throw error;
    });
    await this.sessions.update((sessions) => sessions.filter((session) => session.id !== id));
  }

  async setUpSecondFactor(password: string): Promise<void> {
    await this.setup.set(await this.api.setUpSecondFactor(password));
  }

  async turnOnSecondFactor(oneTimeCode: string): Promise<void> {
    await this.api.confirmSecondFactor(oneTimeCode).catch((error: unknown) => {
      // The reply to an earlier try was lost.
      if (problemCode(error) !== 'second-factor-on') throw error;
    });
    await this.secondFactor.set({
      enabled: true,
      recoveryCodesLeft: this.setup.value()?.recoveryCodes.length ?? 0,
    });
    await this.setup.clear();
  }

  async turnOffSecondFactor(removal: SecondFactorRemoval): Promise<void> {
    await this.api.removeSecondFactor(removal);
    await this.secondFactor.set({ enabled: false, recoveryCodesLeft: 0 });
  }

  copy(text: string): Promise<'copied' | 'failed'> {
    return this.sharing.copy(text);
  }
}
