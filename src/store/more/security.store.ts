import { inject, Injectable } from '@angular/core';
import { SecurityApi } from '../../services/api/security.api';
import { Sharing } from '../../services/device/sharing';
import type { PasswordChange, SecondFactorRemoval, SecondFactorSetup } from '../../shared/contract/session';
import { problemCode } from '../../shared/failure';
import { Cache } from '../cache/cache';

/** The customer's password and second factor, and their sessions. */
@Injectable({ providedIn: 'root' })
export class SecurityStore {
  private readonly api = inject(SecurityApi);
  private readonly cache = inject(Cache);
  private readonly sharing = inject(Sharing);

  readonly sessions = this.cache.resource('memory', async () => (await this.api.sessions()).items);
  readonly secondFactor = this.cache.resource('memory', () => this.api.secondFactor());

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

  setUpSecondFactor(password: string): Promise<SecondFactorSetup> {
    return this.api.setUpSecondFactor(password);
  }

  async turnOnSecondFactor({ recoveryCodes }: SecondFactorSetup, oneTimeCode: string): Promise<void> {
    await this.api.confirmSecondFactor(oneTimeCode);
    await this.secondFactor.set({ enabled: true, recoveryCodesLeft: recoveryCodes.length });
  }

  async turnOffSecondFactor(removal: SecondFactorRemoval): Promise<void> {
    await this.api.removeSecondFactor(removal);
    await this.secondFactor.set({ enabled: false, recoveryCodesLeft: 0 });
  }

  copy(text: string): Promise<'copied' | 'failed'> {
    return this.sharing.copy(text);
  }
}
