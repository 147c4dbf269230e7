import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { Subject } from 'rxjs';
import { newIdempotencyKey } from '../../services/api/idempotency-key';
import { ReportsApi } from '../../services/api/reports.api';
import type { Conversation } from '../../shared/contract/reports';
import { toFailure } from '../../shared/failure';
import { Translator } from '../../shared/i18n/translator';
import { Toasts } from '../../shared/ui/toasts';
import { OUTBOX, type WaitingMessage, type WaitingReport } from '../../storage/keys/reports.keys';
import { Persistence } from '../cache/persistence';
import { WAKE_UPS } from '../cache/wake-ups';
import { SessionStore } from '../shell/session.store';
import { ReportAttachments } from './report-attachments';

type Waiting = WaitingReport | WaitingMessage;
type Content = Omit<WaitingReport, 'id' | 'writtenAt'> | Omit<WaitingMessage, 'id' | 'writtenAt'>;

/** A line that is down gives no sign when it is back: the Wi-Fi to its router never dropped. */
const RETRY_MS = 30_000;
const WORTH_ANOTHER_TRY = [408, 429];

const authorOf = (item: Waiting): string | undefined =>
  ('report' in item ? item.report : item.message).author;

/** The server's words, if it will never take the request. */
function finalRefusal(error: unknown): string | undefined {
  const { kind, problem } = toFailure(error);
  return kind === 'refused' && problem && !WORTH_ANOTHER_TRY.includes(problem.status)
    ? problem.detail
    : undefined;
}

/** Every report and message is saved first and sent from there, so there is one way to send and none is lost. */
@Injectable({ providedIn: 'root' })
export class Outbox {
  private readonly api = inject(ReportsApi);
  private readonly attachments = inject(ReportAttachments);
  private readonly session = inject(SessionStore);
  private readonly toasts = inject(Toasts);
  private readonly translator = inject(Translator);
  private readonly saved = inject(Persistence).value(OUTBOX, []);
  private readonly inFlight = signal<string | undefined>(undefined);
  private turn = Promise.resolve();
  private retry: ReturnType<typeof setTimeout> | undefined;

  /** Oldest first. */
  readonly waiting = computed(() => this.saved.value().filter(({ isWithdrawn }) => !isWithdrawn));
  /** The id of the one that is being sent. */
  readonly sending = this.inFlight.asReadonly();
  /** The conversation that the server has just added to. */
  readonly delivered = new Subject<Conversation>();
  readonly withdrawn = new Subject<{ reportId: string | undefined }>();

  constructor() {
    inject(WAKE_UPS).subscribe(() => void this.sendWaiting());
    effect(() => {
      this.session.epoch();
      if (this.session.signedIn()) untracked(() => void this.sendWaiting());
    });
  }

  /** False when the session ended first, and it was not taken. */
  async add(content: Content): Promise<boolean> {
    const id = newIdempotencyKey();
    await this.saved.update((all) => [...all, { ...content, id, writtenAt: Date.now() }]);
    const isTaken = this.waiting().some((item) => item.id === id);
    void this.sendWaiting();
    return isTaken;
  }

  /** An attempt may be under way, or have got through unanswered, so the server is told without waiting for it. */
  async discard(id: string): Promise<void> {
    const item = this.waiting().find((each) => each.id === id);
    if (!item) return;
    if (item.refusal !== undefined) return this.remove(item);
    await this.change(id, { isWithdrawn: true });
    if (!(await this.withdraw(item))) void this.sendWaiting();
  }

  /** One pass at a time. A call during a pass gets its own, since the connection may have changed. */
  sendWaiting(): Promise<void> {
    return (this.turn = this.turn.then(() => this.sendAll()));
  }

  private async sendAll(): Promise<void> {
    clearTimeout(this.retry);
    for (;;) {
      const next = (await this.saved.load()).find(
        (item) => item.refusal === undefined && authorOf(item) === this.session.userId(),
      );
      if (!next) return;
      if (!(await (next.isWithdrawn ? this.withdraw(next) : this.send(next)))) break;
    }
    this.retry = setTimeout(() => void this.sendWaiting(), RETRY_MS);
  }

  /** False when it should be tried again later. */
  private async send(item: Waiting): Promise<boolean> {
    const { id } = item;
    const isWanted = (): boolean => this.waiting().some((each) => each.id === id);
    this.inFlight.set(id);
    try {
      const attachments = await this.attachments.forSending(item.files);
      if (!isWanted()) return true;
      if (!attachments) {
        await this.translator.load('status');
        return await this.refuse(id, this.translator.t('status.files.lost'));
      }
      const conversation = await ('report' in item
        ? this.api.file({ ...item.report, attachments }, id)
        : this.api.write(item.reportId, { ...item.message, attachments }, id));
      if (!isWanted()) return true;
      this.delivered.next(conversation);
      await this.remove(item);
      if ('report' in item) this.toasts.show('status.reports.sent');
      else this.toasts.announce('status.thread.sent');
      return true;
    } catch (error) {
      const refusal = finalRefusal(error);
      return refusal !== undefined && (!isWanted() || (await this.refuse(id, refusal)));
    } finally {
      this.inFlight.set(undefined);
    }
  }

  private async refuse(id: string, refusal: string): Promise<true> {
    await this.change(id, { refusal });
    this.toasts.show('status.reports.refusedToast');
    return true;
  }

  private async withdraw(item: Waiting): Promise<boolean> {
    const reportId = 'reportId' in item ? item.reportId : undefined;
    try {
      await this.api.withdraw({ key: item.id, reportId });
    } catch (error) {
      if (finalRefusal(error) === undefined) return false;
      this.toasts.show(toFailure(error));
    }
    await this.remove(item);
    this.withdrawn.next({ reportId });
    return true;
  }

  private async change(id: string, change: Pick<Waiting, 'refusal' | 'isWithdrawn'>): Promise<void> {
    await this.saved.update((all) => all.map((item) => (item.id === id ? { ...item, ...change } : item)));
  }

  private async remove({ id, files }: Waiting): Promise<void> {
    await this.saved.update((all) => all.filter((item) => item.id !== id));
    await this.attachments.drop(files);
  }
}
