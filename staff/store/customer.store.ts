import { computed, inject, Injectable, linkedSignal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { ActivatedRoute } from '@angular/router';
import type { Agreement, NewAgreement } from '../../src/shared/contract/agreements';
import type { List } from '../../src/shared/contract/common';
import type { ReceivedPayment } from '../../src/shared/contract/customers';
import type { Correction, CustomerDetails } from '../../src/shared/contract/details';
import type { NewRefund, Refund } from '../../src/shared/contract/payments';
import type { NewVerification } from '../../src/shared/contract/verifications';
import { CustomersApi } from '../services/api/customers.api';
import { download } from '../services/downloads';
import { BRAND } from '../shared/brand';
import { PagedQuery, Query } from '../shared/query';
import type { Versioned } from '../shared/versioned';
import { SessionStore } from './session.store';

export type MoneyView = 'bills' | 'payments' | 'statement';

/** The customer may pay, write or lose their line during the call. */
const LIVE = { everyMs: 15_000 };
const WHILE_VERIFYING = { everyMs: 1500 };

/** The customer whom the address names. */
@Injectable()
export class CustomerStore {
  private readonly api = inject(CustomersApi);
  private readonly session = inject(SessionStore);
  private readonly parameters = toSignal(inject(ActivatedRoute).paramMap, { requireSync: true });

  readonly username = computed(() => this.parameters().get('username') ?? '');
  readonly view = linkedSignal<string, MoneyView>({ source: this.username, computation: () => 'bills' });
  readonly chosenBillId = linkedSignal<string, string | undefined>({
    source: this.username,
    computation: () => undefined,
  });

  readonly summary = new Query(() => this.api.summary(this.username()), LIVE);
  readonly timeline = new PagedQuery((cursor) => this.api.timeline(this.username(), cursor), LIVE);
  readonly lines = new PagedQuery((cursor) => this.api.lines(this.username(), cursor), LIVE);
  readonly autopay = new Query(
    () => (BRAND.features.autopay ? this.api.autopay(this.username()) : undefined),
    LIVE,
  );
  readonly moreTime = new Query(() => this.api.moreTime(this.username()), LIVE);
  readonly bills = this.whileShown('bills', this.api.bills);
  readonly payments = this.whileShown('payments', this.api.payments);
  readonly statement = this.whileShown('statement', this.api.statement);
  readonly chosenBill = new Query(() => {
    const id = this.chosenBillId();
    return id === undefined ? undefined : this.api.bill(this.username(), id);
  }, LIVE);

  readonly verification = computed(() => this.summary.value()?.verification);
  /** Whether the server will let this person change an e-mail address or clear the second step. */
  readonly mayChangeSignIn = computed(
    () => this.session.may('customers') || this.verification()?.state === 'confirmed',
  );
  private readonly isVerifying = computed(() => this.verification()?.state === 'waiting');

  readonly readPayment = this.api.payment;

  constructor() {
    // Only the check itself is asked for so often. The page follows once it has ended.
    new Query(() => {
      if (!this.isVerifying()) return undefined;
      return this.api
        .verification(this.username())
        .then(({ state }) => (state === 'waiting' ? undefined : this.reload()));
    }, WHILE_VERIFYING);
  }

  readDetails(username: string): Promise<Versioned<CustomerDetails>> {
    return this.api.details(username);
  }

  correct(details: Versioned<CustomerDetails>, changes: Correction, reason: string): Promise<void> {
    return this.write(this.api.correct(details, changes, reason));
  }

  refund(paymentId: string, refund: NewRefund): Promise<Refund> {
    return this.write(this.api.refund(paymentId, refund));
  }

  recordPayment(username: string, payment: ReceivedPayment, reason: string): Promise<void> {
    return this.write(this.api.recordPayment(username, payment, reason));
  }

  grantMoreTime(username: string, wish: NewAgreement, reason: string): Promise<Agreement> {
    return this.write(this.api.grantMoreTime(username, wish, reason));
  }

  /** It takes the username that the dialog showed, since the browser's Back may change the page under it. */
  act(action: 'invite' | 'endSessions' | 'clearSecondStep', username: string, reason: string): Promise<void> {
    return this.write(this.api[action](username, reason));
  }

  async export(username: string, reason: string): Promise<void> {
    const json = JSON.stringify(await this.write(this.api.export(username, reason)), undefined, 2);
    download(`${username}.json`, new Blob([json], { type: 'application/json' }));
  }

  erase(username: string, reason: string): Promise<{ keptAs: string }> {
    return this.api.erase(username, reason);
  }

  async verify(method: NewVerification['method']): Promise<void> {
    await this.write(this.api.verify(this.username(), { method }));
  }

  async enterCode(code: string): Promise<void> {
    await this.write(this.api.enterCode(this.username(), code));
  }

  private whileShown<T>(
    view: MoneyView,
    load: (username: string, cursor?: string) => Promise<List<T>>,
  ): PagedQuery<T> {
    return new PagedQuery(
      (cursor) => (this.view() === view ? load(this.username(), cursor) : undefined),
      LIVE,
    );
  }

  private write<T>(work: Promise<T>): Promise<T> {
    return work.finally(() => this.reload());
  }

  private async reload(): Promise<void> {
    const queries = [
      this.summary,
      this.timeline,
      this[this.view()],
      this.chosenBill,
      this.autopay,
      this.moreTime,
    ];
    await Promise.all(queries.map((query) => query.reload()));
  }
}
