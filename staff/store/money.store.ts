import { DestroyRef, inject, Injectable, signal } from '@angular/core';
import type { BillReview } from '../../src/shared/contract/balance';
import type { List } from '../../src/shared/contract/common';
import type { Finding } from '../../src/shared/contract/payments';
import { MAX_PAGE_SIZE } from '../../src/shared/limits';
import { csvLine } from '../../src/utils/csv';
import { PAYMENT_CSV_HEADER, paymentCsvLine } from '../../src/utils/payment-csv';
import { MoneyApi } from '../services/api/money.api';
import { downloadCsv } from '../services/csv-download';
import { download } from '../services/downloads';
import { PagedQuery } from '../shared/query';
import { SessionStore } from './session.store';

export interface DayRange {
  from: string;
  to: string;
}

const REFRESH = { everyMs: 15_000 };

@Injectable()
export class MoneyStore {
  private readonly api = inject(MoneyApi);
  private readonly session = inject(SessionStore);
  private readonly screen = inject(DestroyRef);

  readonly reviews = new PagedQuery((cursor) =>
    this.session.may('billing') ? this.nextReviews(cursor) : undefined,
  );
  readonly dismissReview = this.reviews.after(this.api.dismissReview);

  readonly stuckAfterMinutes = signal(15);
  readonly orders = new PagedQuery(
    (cursor) =>
      this.session.may('orders') ? this.api.pendingOrders(this.stuckAfterMinutes(), cursor) : undefined,
    REFRESH,
  );
  readonly remindOfOrder = this.orders.after(this.api.remindOfOrder);
  readonly settleOrder = this.orders.after(this.api.settleOrder);

  readonly events = new PagedQuery(
    (cursor) => (this.session.may('system') ? this.api.undeliveredEvents(cursor) : undefined),
    REFRESH,
  );
  readonly resendEvent = this.events.after(this.api.resendEvent);

  /** Set only once a comparison has run to its end, so that a part never passes for the whole. */
  readonly reconciliation = signal<(DayRange & { findings: Finding[] }) | undefined>(undefined);

  /** With a reason, it also brings our records in line with Mollie's. */
  async reconcile(range: DayRange, fixReason?: string): Promise<void> {
    const request = { from: range.from, to: range.to, fix: fixReason !== undefined };
    const found = await this.readAll((cursor) => this.api.reconcile({ ...request, cursor }, fixReason));
    if (!found) return;
    // A payment can turn up in several of Mollie's lists.
    const findings = [...new Map(found.map((finding) => [JSON.stringify(finding), finding])).values()];
    this.reconciliation.set({ ...range, findings });
    if (request.fix) await this.reviews.reload();
  }

  exportFindings({ from, to, findings }: DayRange & { findings: Finding[] }): void {
    downloadCsv(`reconciliation-${from}-${to}`, [
      csvLine(['kind', 'bill', 'providerPaymentId', 'fixed', 'detail']),
      ...findings.map(({ kind, bill, providerPaymentId, fixed, detail }) =>
        csvLine([kind, bill, providerPaymentId, String(fixed ?? false), detail]),
      ),
    ]);
  }

  /** This and the next give the number of rows, or undefined if the person has left the screen. */
  async exportReviews(): Promise<number | undefined> {
    const reviews = await this.readAll(this.api.reviews);
    if (!reviews) return undefined;
    downloadCsv('bills-for-review', [
      csvLine(['bill', 'username', 'reason', 'currency', 'amount', 'owed', 'detail']),
      ...reviews.map(({ bill, username, reason, currency, amount, owed, detail }) =>
        csvLine([bill, username, reason, currency, { amount }, { amount: owed }, detail]),
      ),
    ]);
    return reviews.length;
  }

  async exportPayments(
    query: DayRange & { all: boolean },
    format: 'csv' | 'json',
  ): Promise<number | undefined> {
    const payments = await this.readAll((cursor) =>
      this.api.payments({ ...query, cursor, limit: MAX_PAGE_SIZE }),
    );
    if (!payments) return undefined;
    const name = `payments-${query.from}-${query.to}`;
    if (format === 'csv') downloadCsv(name, [PAYMENT_CSV_HEADER, ...payments.map(paymentCsvLine)]);
    else download(`${name}.json`, new Blob([JSON.stringify(payments)], { type: 'application/json' }));
    return payments.length;
  }

  /** The server looks through so many accounts for a page, which may therefore be empty before the end. */
  private async nextReviews(cursor?: string): Promise<List<BillReview>> {
    const page = await this.api.reviews(cursor);
    return page.items.length === 0 && page.next ? this.nextReviews(page.next) : page;
  }

  /** Gives up when the screen is left. */
  private async readAll<Item>(
    readPage: (cursor?: string) => Promise<List<Item>>,
  ): Promise<Item[] | undefined> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
      const page = await readPage(cursor);
      if (this.screen.destroyed) return undefined;
      items.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return items;
  }
}
