import { effect, inject, Injectable, signal, untracked } from '@angular/core';
import { newIdempotencyKey } from '../../services/api/idempotency-key';
import { StatusApi } from '../../services/api/status.api';
import type { NewReport, Report, ReportSubject } from '../../shared/contract/reports';
import { toFailure } from '../../shared/failure';
import { Toasts } from '../../shared/ui/toasts';
import { REPORT_DRAFT, REPORTS, WAITING_REPORTS, type WaitingReport } from '../../storage/keys/status.keys';
import { memberKey } from '../../storage/storage-key';
import { Cache } from '../cache/cache';
import { PagedList } from '../cache/paged-list';
import { Persistence, type Persisted } from '../cache/persistence';
import { Poller } from '../cache/poller';
import { SessionStore } from '../shell/session.store';
import { WAKE_UPS } from '../cache/wake-ups';

export type { WaitingReport };

/** A line that is down gives no sign when it is back: the Wi-Fi to its router never dropped. */
const RETRY_MS = 30_000;
const WORTH_ANOTHER_TRY = [408, 429];

/** Every report is saved first and sent from there, so there is one way to send and none is lost. */
@Injectable({ providedIn: 'root' })
export class ReportsStore {
  private readonly api = inject(StatusApi);
  private readonly session = inject(SessionStore);
  private readonly persistence = inject(Persistence);
  private readonly poller = inject(Poller);
  private readonly toasts = inject(Toasts);
  private readonly outbox = this.persistence.value(WAITING_REPORTS, []);
  private readonly inFlight = signal<string | undefined>(undefined);
  private turn = Promise.resolve();
  private retry: ReturnType<typeof setTimeout> | undefined;

  readonly sent = new PagedList<Report>(inject(Cache), REPORTS, (cursor) => this.api.reports(cursor));
  /** Oldest first. */
  readonly waiting = this.outbox.value;
  /** The id of the waiting report that is being sent. */
  readonly sending = this.inFlight.asReadonly();

  constructor() {
    inject(WAKE_UPS).subscribe(() => void this.sendWaiting());
    effect(() => {
      if (this.session.signedIn()) untracked(() => void this.sendWaiting());
    });
  }

  draft(topic: string): Persisted<string> {
    return this.persistence.value(memberKey(REPORT_DRAFT, topic), '');
  }

  /** False when the session ended first, and the report was not taken. */
  async submit(report: NewReport, subject: ReportSubject): Promise<boolean> {
    const id = newIdempotencyKey();
    const signed = { ...report, author: this.session.userId() };
    await this.outbox.update((all) => [...all, { id, report: signed, subject, writtenAt: Date.now() }]);
    void this.sendWaiting();
    return this.waiting().some((waiting) => waiting.id === id);
  }

  async discard(id: string): Promise<void> {
    await this.outbox.update((all) => all.filter((waiting) => waiting.id !== id));
  }

  /** One pass at a time. A call during a pass gets its own, since the connection may have changed. */
  sendWaiting(): Promise<void> {
    return (this.turn = this.turn.then(() => this.sendAll()));
  }

  private async sendAll(): Promise<void> {
    clearTimeout(this.retry);
    for (;;) {
      const next = (await this.outbox.load()).find(
        ({ refusal, report }) => refusal === undefined && report.author === this.session.userId(),
      );
      if (!next) return;
      if (!(await this.send(next))) break;
    }
    this.retry = setTimeout(() => void this.sendWaiting(), RETRY_MS);
  }

  /** A ticket system often answers within the minute, while the customer still looks at the report. */
  private awaitAnswer({ id }: Report): void {
    void this.poller.run('report', async () => {
      if (this.sent.isWatched) await this.sent.refresh();
      return this.sent.items().some((report) => report.id === id && report.state !== 'received');
    });
  }

  /** False when it should be tried again later. */
  private async send({ id, report }: WaitingReport): Promise<boolean> {
    this.inFlight.set(id);
    try {
      const filed = await this.api.send(report, id);
      await Promise.all([
        this.sent.update((all) => [filed, ...all.filter((each) => each.id !== filed.id)]),
        this.discard(id),
      ]);
      this.awaitAnswer(filed);
      this.toasts.show('status.reports.sent');
      return true;
    } catch (error) {
      const { kind, problem } = toFailure(error);
      if (kind !== 'refused' || !problem || WORTH_ANOTHER_TRY.includes(problem.status)) return false;
      await this.outbox.update((all) =>
        all.map((each) => (each.id === id ? { ...each, refusal: problem.detail } : each)),
      );
      this.toasts.show('status.reports.refusedToast');
      return true;
    } finally {
      this.inFlight.set(undefined);
    }
  }
}
