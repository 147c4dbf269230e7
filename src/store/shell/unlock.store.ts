import { inject, Injectable } from '@angular/core';
import { SecurityApi } from '../../services/api/security.api';
import { Biometrics } from '../../services/device/biometrics';
import { Translator } from '../../shared/i18n/translator';
import { LockStore } from './lock.store';

/** The ways past the lock, which the first screen does not need. */
@Injectable({ providedIn: 'root' })
export class UnlockStore {
  private readonly api = inject(SecurityApi);
  private readonly biometrics = inject(Biometrics);
  private readonly lock = inject(LockStore);
  private readonly translator = inject(Translator);

  isAvailable(): Promise<boolean> {
    return this.biometrics.isAvailable();
  }

  /** False when the phone did not recognise the person. */
  async byPhone(): Promise<boolean> {
    await this.translator.load('lock');
    const recognised = await this.biometrics.recognise(
      this.translator.t('lock.prompt'),
      this.translator.t('lock.reason'),
    );
    if (recognised) this.lock.open();
    return recognised;
  }

  async byPassword(password: string): Promise<void> {
    await this.api.checkPassword(password);
    this.lock.open();
  }

  /** Turning it on shows first that the phone can open it again. */
  async setEnabled(enabled: boolean): Promise<void> {
    if (!enabled || (await this.byPhone())) await this.lock.enabled.set(enabled);
  }
}
