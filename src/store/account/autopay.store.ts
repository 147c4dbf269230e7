import { inject, Injectable } from '@angular/core';
import { AutopayApi } from '../../services/api/autopay.api';
import { Links } from '../../services/device/links';
import type { Autopay, AutopayChange } from '../../shared/contract/autopay';
import { AUTOPAY } from '../../storage/keys/autopay.keys';
import { Cache } from '../cache/cache';
import { SessionStore } from '../shell/session.store';

@Injectable({ providedIn: 'root' })
export class AutopayStore {
  private readonly api = inject(AutopayApi);
  private readonly links = inject(Links);
  private readonly epoch = inject(SessionStore).epoch;

  readonly autopay = inject(Cache).resource(AUTOPAY, () => this.api.read(), {
    isChanging: ({ setUp }) => setUp !== undefined,
  });

  constructor() {
    this.links.closed.subscribe(() => {
      if (this.autopay.value()?.setUp) void this.autopay.reload();
    });
  }

  async setUp(change: AutopayChange): Promise<void> {
    const checkoutUrl = (await this.write({ ...change, returnTo: this.links.returnsTo }))?.checkoutUrl;
    if (checkoutUrl) await this.links.visit(checkoutUrl);
  }

  /** Reopens the unfinished checkout, unless it has ended. */
  async resume(): Promise<void> {
    const checkoutUrl = (await this.keep(this.api.read()))?.checkoutUrl;
    if (checkoutUrl) await this.links.visit(checkoutUrl);
  }

  async setLimit(limit: string | null): Promise<void> {
    await this.write({ limit });
  }

  async answer(id: string, answer: 'approval' | 'skip'): Promise<void> {
    await this.keep(this.api.answer(id, answer));
  }

  async turnOff(): Promise<void> {
    await this.keep(this.api.turnOff());
  }

  private write(change: AutopayChange): Promise<Autopay | undefined> {
    return this.keep(this.api.change(change));
  }

  /** Undefined if the customer has signed out meanwhile. A refusal usually means that the screen is out of date. */
  private async keep(request: Promise<Autopay>): Promise<Autopay | undefined> {
    const epoch = this.epoch();
    const autopay = await request.catch((error: unknown) => {
      void this.autopay.reload();
      throw error;
    });
    if (epoch !== this.epoch()) return undefined;
    await this.autopay.set(autopay);
    return autopay;
  }
}
