import { inject, Injectable, linkedSignal, untracked } from '@angular/core';
import { BillsApi } from '../../services/api/bills.api';
import { Lifecycle } from '../../services/device/lifecycle';
import { Links } from '../../services/device/links';
import type { Bill, BillDetail } from '../../shared/contract/bills';
import type { Payment } from '../../shared/contract/payments';
import { toFailure, type Failure } from '../../shared/failure';
import { Translator } from '../../shared/i18n/translator';
import { Toasts } from '../../shared/ui/toasts';
import { AWAITED_BILLS, PAYMENTS, RECEIPT } from '../../storage/keys/bills.keys';
import { openPaymentOf } from '../../utils/amount-due';
import { BillsStore } from './bills.store';
import { Cache } from '../cache/cache';
import { PagedList } from '../cache/paged-list';
import { Persistence } from '../cache/persistence';
import { Poller } from '../cache/poller';
import { SessionStore } from '../shell/session.store';
import { WAKE_UPS } from '../cache/wake-ups';

/** Where paying one bill has got to on this device. Whether it is paid, only the server says. */
export interface Progress {
  phase?: 'starting' | 'at-checkout' | 'confirming' | 'slow';
  failure?: Failure;
}

const BILL_PATH = /^\/account\/bills\/(\d+)/;

@Injectable({ providedIn: 'root' })
export class PaymentsStore {
  private readonly api = inject(BillsApi);
  private readonly bills = inject(BillsStore);
  private readonly cache = inject(Cache);
  private readonly links = inject(Links);
  private readonly lifecycle = inject(Lifecycle);
  private readonly wakeUps = inject(WAKE_UPS);
  private readonly poller = inject(Poller);
  private readonly toasts = inject(Toasts);
  private readonly translator = inject(Translator);
  private readonly epoch = inject(SessionStore).epoch;
  private readonly awaited = inject(Persistence).value(AWAITED_BILLS, []);
  private readonly progress = linkedSignal<number, Partial<Record<string, Progress>>>({
    source: this.epoch,
    computation: () => ({}),
  });

  readonly history = new PagedList<Payment>(this.cache, PAYMENTS, (cursor) => this.api.payments(cursor));
  readonly receipt = this.cache.family(RECEIPT, (id) => this.api.payment(id));

  /** Reads a signal. */
  progressOf(billId: string): Progress {
    return this.progress()[billId] ?? {};
  }

  /** Opens the bill's checkout, new or continued, if `owed` is still what the server says. */
  async pay({ id, owed }: Bill): Promise<void> {
    if (this.progressOf(id).phase === 'starting') return;
    const epoch = this.epoch();
    this.poller.stop(`bill ${id}`);
    this.advance(id, { phase: 'starting' });
    try {
      const payment = await this.api.pay(id, { amount: owed, returnTo: this.links.returnsTo });
      // All is saved first: a phone may end the app behind its browser, and a browser leaves the page.
      await Promise.all([this.markAwaited(id), this.showOpen(payment)]);
      if (epoch !== this.epoch()) return;
      if (!payment.checkoutUrl) return void this.follow(id);
      await this.links.visit(payment.checkoutUrl);
      if (this.progressOf(id).phase === 'starting') this.advance(id, { phase: 'at-checkout' });
    } catch (error) {
      const failure = toFailure(error);
      // The new amount must be on screen before Pay can be tapped again.
      if (failure.kind === 'refused') await this.reloadBill(id);
      if (epoch === this.epoch())
        this.advance(id, failure.problem?.code === 'nothing-owed' ? {} : { failure });
    }
  }

  /** Asks about the bill until its payment has ended, or for a minute. */
  async follow(id: string): Promise<void> {
    this.advance(id, { phase: 'confirming' });
    const saved = this.markAwaited(id);
    const outcome = await this.poller.run(`bill ${id}`, async () => {
      const bill = await this.reloadBill(id);
      return bill ? !openPaymentOf(bill) : this.bills.bill(id).state().failure?.problem?.status === 404;
    });
    if (outcome === 'stopped') return;
    this.advance(id, outcome === 'timed-out' ? { phase: 'slow' } : {});
    if (outcome === 'timed-out') return;
    await saved;
    await this.awaited.update((ids) => ids.filter((each) => each !== id));
    if (this.history.isWatched) void this.history.reload();
    const { isWatched, value } = this.bills.bill(id);
    if (isWatched || value()?.payments[0]?.status !== 'paid') return;
    await this.translator.load('bills');
    this.toasts.show('bills.received');
  }

  /** No return from a checkout says how it went, and some never come: so ask at every chance. */
  followReturns(): void {
    const followAll = async (): Promise<void> => {
      for (const id of await this.awaited.load()) void this.follow(id);
    };
    this.wakeUps.subscribe(() => void followAll());
    this.links.closed.subscribe(() => void followAll());
    this.lifecycle.linkOpened.subscribe((path) => {
      if (!BILL_PATH.test(path)) return;
      void this.links.close();
      void followAll();
    });
    void followAll();
  }

  /** A link lasts only minutes, so the one in a saved copy is of no use. */
  async openPdf(id: string): Promise<void> {
    await this.links.open((await this.api.detail(id)).pdfUrl);
  }

  private advance(id: string, progress: Progress): void {
    this.progress.update((all) => ({ ...all, [id]: progress }));
  }

  private async markAwaited(id: string): Promise<void> {
    await this.awaited.update((ids) => [...new Set([...ids, id])]);
  }

  private async showOpen(payment: Payment): Promise<void> {
    if (payment.status !== 'open') return;
    const detail = this.bills.bill(payment.billId);
    await Promise.all([
      detail.update((bill) => ({
        ...bill,
        status: 'processing',
        payments: [payment, ...bill.payments.filter(({ id }) => id !== payment.id)],
      })),
      this.updateListed(payment.billId, { status: 'processing' }),
    ]);
  }

  /** Undefined unless the server answered. */
  private async reloadBill(id: string): Promise<BillDetail | undefined> {
    const detail = this.bills.bill(id);
    await detail.reload();
    const { snapshot, failure } = detail.state();
    if (!snapshot || failure) return undefined;
    const { status, amount, owed } = snapshot.value;
    await this.updateListed(id, { status, amount, owed });
    return snapshot.value;
  }

  private async updateListed(id: string, changes: Partial<Bill>): Promise<void> {
    const listed = untracked(this.bills.list.items).find((bill) => bill.id === id);
    if (!listed || Object.entries(changes).every(([name, value]) => listed[name as keyof Bill] === value))
      return;
    await this.bills.list.update((bills) =>
      bills.map((bill) => (bill.id === id ? { ...bill, ...changes } : bill)),
    );
  }
}
