import { inject, Injectable, linkedSignal, untracked } from '@angular/core';
import { BillsApi } from '../../services/api/bills.api';
import { PaymentsApi } from '../../services/api/payments.api';
import { Lifecycle } from '../../services/device/lifecycle';
import { Links } from '../../services/device/links';
import type { Balance } from '../../shared/contract/balance';
import type { Bill, BillDetail } from '../../shared/contract/bills';
import type { Payment } from '../../shared/contract/payments';
import { toFailure, type Failure } from '../../shared/failure';
import { Translator } from '../../shared/i18n/translator';
import { Toasts } from '../../shared/ui/toasts';
import { AWAITED_BILLS, RECEIPT } from '../../storage/keys/bills.keys';
import { openPaymentOf } from '../../utils/checkouts';
import { Cache } from '../cache/cache';
import { Persistence } from '../cache/persistence';
import { Poller } from '../cache/poller';
import { WAKE_UPS } from '../cache/wake-ups';
import { SessionStore } from '../shell/session.store';
import { BalanceStore } from './balance.store';
import { BillsStore } from './bills.store';

/** Where a payment has got to on this device. Whether it is paid, only the server says. */
export interface Progress {
  phase?: 'starting' | 'at-checkout' | 'confirming' | 'slow';
  failure?: Failure;
}

/** Stands for everything that is due, where a bill's id stands for one bill. */
const ALL_DUE = 'all';

const RETURN_PATH = /^\/account(\/bills\/\d+|\/autopay)?\/?(\?|$)/;
/** A screen's own first load may end just after the failure, and says nothing of its cause. */
const FAILURE_STANDS_MS = 2000;

/** A receipt saved by 1.0.0 names only its one bill. */
function withBills(saved: Omit<Payment, 'bills'>): Payment {
  const { billId: id, billNumber: number, period, amount } = saved;
  return { bills: [{ id, number, period, amount }], ...saved };
}

@Injectable({ providedIn: 'root' })
export class PaymentsStore {
  private readonly api = inject(PaymentsApi);
  private readonly billsApi = inject(BillsApi);
  private readonly bills = inject(BillsStore);
  private readonly balance = inject(BalanceStore).balance;
  private readonly links = inject(Links);
  private readonly lifecycle = inject(Lifecycle);
  private readonly wakeUps = inject(WAKE_UPS);
  private readonly poller = inject(Poller);
  private readonly toasts = inject(Toasts);
  private readonly translator = inject(Translator);
  private readonly epoch = inject(SessionStore).epoch;
  private readonly awaited = inject(Persistence).value(AWAITED_BILLS, []);
  private readonly progress = linkedSignal<number, Partial<Record<string, Progress & { at: number }>>>({
    source: this.epoch,
    computation: () => ({}),
  });

  readonly receipt = inject(Cache).family(RECEIPT, (id) => this.api.payment(id), {
    fromSaved: withBills,
  });

  /** Reads signals. A failure lasts until what it was about has been loaded anew. */
  progressOf(subject: string): Progress {
    const progress = this.progress()[subject];
    if (!progress?.failure) return progress ?? {};
    const { snapshot } = (subject === ALL_DUE ? this.balance : this.bills.bill(subject)).state();
    return snapshot && snapshot.fetchedAt > progress.at + FAILURE_STANDS_MS ? {} : progress;
  }

  progressOfAll(): Progress {
    return this.progressOf(ALL_DUE);
  }

  /** Opens a checkout for one bill, if `owed` is still what the server says. */
  pay({ id, owed }: Pick<Bill, 'id' | 'owed'>): Promise<void> {
    return this.checkOut(id, () => this.api.payBill(id, { amount: owed, returnTo: this.links.returnsTo }));
  }

  /** Opens one checkout for all that is due, or for the next instalment, if that is still what the server says. */
  payAll({ due, currency }: Balance, instalment?: string): Promise<void> {
    return this.checkOut(ALL_DUE, () =>
      this.api.payAll({
        amount: instalment ?? due,
        ...(instalment && { instalment: true }),
        currency,
        returnTo: this.links.returnsTo,
      }),
    );
  }

  /** Reopens a checkout from the screen of one of its bills. */
  continue(billId: string, paymentId: string): Promise<void> {
    return this.checkOut(billId, () => this.api.continue(paymentId, { returnTo: this.links.returnsTo }));
  }

  /** Asks about the bill until its payment has ended, or for a minute. */
  async follow(id: string): Promise<void> {
    this.advance(id, { phase: 'confirming' });
    const saved = this.markAwaited(id);
    const outcome = await this.poller.run(`bill ${id}`, async () => {
      const bill = await this.reloadBill(id);
      return bill ? !openPaymentOf(bill) : this.bills.bill(id).state().failure?.kind === 'refused';
    });
    if (outcome === 'stopped') return;
    this.advance(id, outcome === 'timed-out' ? { phase: 'slow' } : {});
    if (outcome === 'timed-out') return;
    await saved;
    await this.awaited.update((ids) => ids.filter((each) => each !== id));
    const { isWatched, value } = this.bills.bill(id);
    const status = value()?.payments[0]?.status;
    if (isWatched || !status) return;
    await this.translator.load('bills');
    this.toasts.show(status === 'paid' ? 'bills.received' : `bills.notice.${status}`);
  }

  /** No return from a checkout says how it went, and some never come: so ask at every chance. */
  followReturns(): void {
    const followAll = async (): Promise<void> => {
      for (const id of await this.awaited.load()) void this.follow(id);
    };
    this.wakeUps.subscribe(() => void followAll());
    this.links.closed.subscribe(() => void followAll());
    this.lifecycle.linkOpened.subscribe((path) => {
      if (!RETURN_PATH.test(path)) return;
      void this.links.close();
      void followAll();
    });
    void followAll();
  }

  /** A link lasts only minutes, so the one in a saved copy is of no use. */
  async openPdf(id: string): Promise<void> {
    await this.links.open((await this.billsApi.detail(id)).pdfUrl);
  }

  private async checkOut(subject: string, start: () => Promise<Payment>): Promise<void> {
    if (this.progressOf(subject).phase === 'starting') return;
    const epoch = this.epoch();
    this.poller.stop(`bill ${subject}`);
    this.advance(subject, { phase: 'starting' });
    try {
      const payment = await start();
      const billId = subject === ALL_DUE ? payment.billId : subject;
      // All is saved first: a phone may end the app behind its browser, and a browser leaves the page.
      await Promise.all([this.markAwaited(billId), this.showOpen(payment)]);
      if (epoch !== this.epoch()) return;
      if (payment.checkoutUrl) await this.links.visit(payment.checkoutUrl);
      if (this.progressOf(subject).phase === 'starting') this.advance(subject, { phase: 'at-checkout' });
      if (!payment.checkoutUrl) void this.follow(billId);
    } catch (error) {
      const failure = toFailure(error);
      // The new amount must be on screen before Pay can be tapped again.
      if (failure.kind === 'refused')
        await (subject === ALL_DUE ? this.reloadAccount() : this.reloadBill(subject));
      if (epoch === this.epoch())
        this.advance(subject, failure.problem?.code === 'nothing-owed' ? {} : { failure });
    }
  }

  private advance(subject: string, progress: Progress): void {
    this.progress.update((all) => ({ ...all, [subject]: { ...progress, at: Date.now() } }));
  }

  private async markAwaited(id: string): Promise<void> {
    await this.awaited.update((ids) => [...new Set([...ids, id])]);
  }

  private async showOpen(payment: Payment): Promise<void> {
    const { id: paymentId, status, amount, currency, checkout: state = 'unfinished' } = payment;
    if (status !== 'open') return;
    const billIds = payment.bills.map(({ id }) => id);
    const underWay = { status: 'processing', checkout: state } as const;
    const withCheckout = ({ checkouts, ...balance }: Balance): Balance => ({
      ...balance,
      checkouts: [
        { paymentId, state, amount, billIds },
        ...checkouts.filter((each) => each.paymentId !== paymentId),
      ],
    });
    await Promise.all([
      ...billIds.map((id) =>
        this.bills.bill(id).update((bill) => ({
          ...bill,
          ...underWay,
          payments: [payment, ...bill.payments.filter((each) => each.id !== paymentId)],
        })),
      ),
      this.bills.list.update((bills) =>
        bills.map((bill) => (billIds.includes(bill.id) ? { ...bill, ...underWay } : bill)),
      ),
      this.balance.update(({ items }) => ({
        items: items.map((item) => (item.currency === currency ? withCheckout(item) : item)),
      })),
    ]);
  }

  /** Undefined unless the server answered. A change to one bill may move credit between others. */
  private async reloadBill(id: string): Promise<BillDetail | undefined> {
    const detail = this.bills.bill(id);
    await detail.reload();
    const { snapshot, failure } = detail.state();
    if (!snapshot || failure) return undefined;
    const bill = snapshot.value;
    const listed = untracked(this.bills.list.items).find((each) => each.id === id);
    const differs = (['status', 'owed', 'checkout'] as const).some((name) => listed?.[name] !== bill[name]);
    if (differs && (listed || !bill.checkout)) await this.reloadAccount();
    return bill;
  }

  private async reloadAccount(): Promise<void> {
    await Promise.all([this.balance.reload(), this.bills.list.reload()]);
  }
}
