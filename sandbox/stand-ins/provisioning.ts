import { AdminRefusal } from '../../server/cli/admin-client';
import type { Order, OrderResult } from '../../src/shared/contract/orders';
import type { Message, ReportUpdate, StaffReport } from '../../src/shared/contract/reports';
import { confirmationOf } from '../../src/utils/orders';
import type { BackOffice } from './back-office';
import type { StandIn, StandInOptions } from './stand-in';
import { addDays, dayOf } from '../../src/utils/dates';

/** The catalogue item whose activation always fails, to show that path. */
export const FAILING_SERVICE = 'FIBRE-1000';
const FAILURE = 'The line to your address cannot carry this speed yet. (The demo always fails this service.)';
const FINDING = 'The signal on the line is weak. (A made-up result from the demo.)';
const NOTICE_DAYS = 30;
const REPORT_REPLY = 'Thank you. We have looked into this and put it right. (A made-up reply from the demo.)';

export interface Provisioning extends StandIn {
  /** Every order taken, once each however often it arrived. */
  readonly orders: Map<string, Order>;
  /** How long an answer takes. */
  delayMs: number;
  /** The result to send, asked again at every reminder. Undefined sends none, as if it were lost. */
  decide: (order: Order) => OrderResult | undefined;
  /** The answer to a report, or to a customer's message in one. Undefined sends none. */
  answer: (report: StaffReport) => ReportUpdate | undefined;
}

export function usualResult({ action, code, wantedOn, placedAt }: Order): OrderResult {
  if (action === 'line-test') return { state: 'done', reason: FINDING };
  if (action === 'move' || action === 'cancel')
    return { state: 'done', effectiveOn: wantedOn ?? addDays(dayOf(placedAt, 'UTC'), NOTICE_DAYS) };
  const fails = action === 'activate' && code === FAILING_SERVICE;
  return fails ? { state: 'failed', reason: FAILURE } : { state: confirmationOf(action) };
}

/**
 * The operator's provisioning and support desk. They hear by webhook and answer through the admin API.
 * A demo without content leaves reports to whoever is trying the staff commands.
 */
export function startProvisioning({ admin, print, empty }: StandInOptions, office: BackOffice): Provisioning {
  const timers = new Set<NodeJS.Timeout>();
  let closed = false;

  function answerLater(
    path: string,
    body: OrderResult | ReportUpdate | undefined,
    delayMs: number,
    key?: string,
  ): void {
    if (!body || closed) return;
    const timer = setTimeout(() => {
      timers.delete(timer);
      admin()
        .fetch(path, {
          method: 'POST',
          body: JSON.stringify(body),
          headers: { 'content-type': 'application/json', ...(key && { 'idempotency-key': key }) },
        })
        .then((response) => response.body?.cancel())
        .catch((error: unknown) => {
          if (error instanceof AdminRefusal && error.problem.status < 500) print(`${path}: ${error.message}`);
          else answerLater(path, body, 1000, key);
        });
    }, delayMs);
    timers.add(timer);
  }

  for (const type of ['order.placed', 'order.reminder']) {
    office.on(type, ({ data }) => {
      const order = data as Order;
      if (!provisioning.orders.has(order.id)) provisioning.orders.set(order.id, order);
      answerLater(`/orders/${order.id}/result`, provisioning.decide(order), provisioning.delayMs);
    });
  }
  // An event may come twice, and the key makes that one answer.
  function answerReport(report: StaffReport, messageId: string): void {
    answerLater(
      `/reports/${report.id}/updates`,
      provisioning.answer(report),
      2 * provisioning.delayMs,
      `answer-${messageId}`,
    );
  }
  office.on('report.created', ({ data }) => answerReport(data as StaffReport, '0'));
  office.on('report.message', ({ data }) => {
    const { reportId, message } = data as { reportId: string; message: Message };
    if (message.from !== 'customer' || closed) return;
    admin()
      .get<StaffReport>(`/reports/${reportId}`)
      .then((report) => answerReport(report, message.id))
      .catch((error: unknown) => print(`Report ${reportId}: ${String(error)}`));
  });

  const provisioning: Provisioning = {
    orders: new Map(),
    delayMs: 2500,
    decide: usualResult,
    // What comes through "Write to us" or the guided check waits for whoever tries the staff app or books a visit.
    answer: ({ subject }) =>
      empty || subject.kind === 'other' || 'tried' in subject
        ? undefined
        : { state: 'resolved', reply: REPORT_REPLY },
    settings: {},
    close() {
      closed = true;
      timers.forEach(clearTimeout);
      return Promise.resolve();
    },
  };
  return provisioning;
}
