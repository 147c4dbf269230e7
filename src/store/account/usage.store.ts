import { computed, inject, Injectable } from '@angular/core';
import { UsageApi } from '../../services/api/usage.api';
import { Network } from '../../services/device/network';
import type { UsageReply } from '../../shared/contract/usage';
import { Cache } from '../cache/cache';

@Injectable({ providedIn: 'root' })
export class UsageStore {
  private readonly api = inject(UsageApi);
  private readonly network = inject(Network);

  /** Never saved: by the next start the phone may hold another SIM card. */
  readonly reply = inject(Cache).resource('memory', () => this.ask());
  readonly figures = computed(() => {
    const reply = this.reply.value();
    return reply && 'usedMb' in reply ? reply : undefined;
  });
  /** The network knows this line, but there are no figures for it. */
  readonly isUnmeasured = computed(() => 'notMeasured' in (this.reply.value() ?? {}));

  /** On another phone's hotspot, the server would answer with that phone's line. */
  private async ask(): Promise<UsageReply> {
    const reply = (await this.network.isOnWifi()) ? undefined : await this.api.ofThisLine();
    // The phone may have joined a Wi-Fi network while it asked.
    return reply && !(await this.network.isOnWifi()) ? reply : { notOnNetwork: true };
  }
}
