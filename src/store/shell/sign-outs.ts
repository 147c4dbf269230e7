import { inject, Injectable } from '@angular/core';
import { take } from 'rxjs';
import { SessionApi } from '../../services/api/session.api';
import { toFailure } from '../../shared/failure';
import { DeviceStorage } from '../../storage/device-storage';
import { UNHEARD_SIGN_OUTS } from '../../storage/keys/shell.keys';
import { hashOfToken } from '../../utils/token-hash';
import { WAKE_UPS } from '../cache/wake-ups';

/** Tells the server of a sign-out, however long that takes. Meanwhile the device keeps only the token's hash. */
@Injectable({ providedIn: 'root' })
export class SignOuts {
  private readonly api = inject(SessionApi);
  private readonly storage = inject(DeviceStorage);
  private readonly wakeUps = inject(WAKE_UPS);

  async announce(token: string): Promise<void> {
    const heard = this.revoke(token);
    const hash = await hashOfToken(token);
    if (!hash) return;
    await this.storage.write(UNHEARD_SIGN_OUTS, [...(await this.unheard()), hash]);
    void heard.then(() => this.forget(hash));
  }

  /** For those that were still unheard when the app last ended. */
  async catchUp(): Promise<void> {
    for (const hash of await this.unheard()) {
      await this.api.endByHash(hash).then(
        () => this.forget(hash),
        () => undefined,
      );
    }
  }

  private async revoke(token: string): Promise<void> {
    try {
      await this.api.signOut(token);
    } catch (error) {
      if (toFailure(error).problem?.code === 'session-ended') return;
      await new Promise((wake) => this.wakeUps.pipe(take(1)).subscribe(wake));
      await this.revoke(token);
    }
  }

  private async unheard(): Promise<string[]> {
    return (await this.storage.read(UNHEARD_SIGN_OUTS)) ?? [];
  }

  private async forget(hash: string): Promise<void> {
    const rest = (await this.unheard()).filter((other) => other !== hash);
    await (rest.length > 0
      ? this.storage.write(UNHEARD_SIGN_OUTS, rest)
      : this.storage.remove(UNHEARD_SIGN_OUTS));
  }
}
