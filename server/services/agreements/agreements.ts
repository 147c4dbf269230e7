import type {
  Agreement,
  MoreTime,
  MoreTimeAnswer,
  NewAgreement,
} from '../../../src/shared/contract/agreements';
import type { Language } from '../../../src/shared/contract/common';
import { MAX_INSTALMENTS, MAX_MORE_DAYS } from '../../../src/shared/limits';
import { addDays } from '../../../src/utils/dates';
import {
  isWithinPolicy,
  latestDateOf,
  scheduleOf,
  splitIntoInstalments,
  type Debt,
  type Policy,
  type Wish,
} from '../../../src/utils/instalments';
import { sumBy } from '../../../src/utils/ledger/ledger';
import { parseMinor, toDecimal, toMinor } from '../../../src/utils/money';
import {
  insertAgreement,
  selectAgreements,
  type AgreementRow,
} from '../../storage/agreements/agreements.queries';
import type { Db } from '../../storage/database';
import { after, DAY } from '../../utils/durations';
import { formatsFor } from '../../utils/formats';
import { found, Refusal } from '../../utils/refusal';
import { AGREEMENT_TEXTS } from '../../utils/texts/agreement.texts';
import type { Caller } from '../accounts/caller';
import { replan } from '../autopay/planning';
import { emitEvent } from '../events/events';
import { readBooks, withLockedLedger, type Books } from '../ledger/ledger';
import { todayOf } from '../ledger/today';
import { notify } from '../notifications/notify';
import * as refuse from '../payments/checkout-refusals';
import type { Context } from '../plumbing/context';
import { fileReport } from '../reports/reports';
import { agreementMade } from './agreements.notifications';
import { endAgreement } from './following';
import { instalmentsOf, stateOf, toAgreement, toEvent } from './views';

interface Situation {
  today: string;
  books: Books;
  /** Newest first. */
  agreements: AgreementRow[];
  debts: Debt[];
  total: number;
  policy: Policy | undefined;
  earliestDate: string;
  latestDate: string | undefined;
}

interface Request extends NewAgreement {
  accountId: number;
  writeId: string;
}

/** An agreement covers the open bills in the operator's currency, but for those whose payment is being confirmed. */
async function readSituation(context: Context, db: Db, accountId: number): Promise<Situation> {
  const { currency, moreTime, features } = context.operator;
  const today = todayOf(context);
  const books = await readBooks(context, db, accountId);
  const agreements = await selectAgreements(db, accountId);
  const debts = (books.balances.find((each) => each.currency === currency)?.bills ?? [])
    .filter(({ bill: { checkout }, owed }) => owed > 0 && (!checkout?.isPending || checkout.isDebit))
    .map(({ bill, owed }) => ({ billId: bill.id, dueDate: bill.dueDate, amount: owed }));
  const policy =
    features.moreTime && moreTime ? { ...moreTime, upTo: toMinor(moreTime.upTo, currency) } : undefined;
  const history = {
    count: agreements.filter(({ createdAt }) => createdAt > after(context.now(), -365 * DAY)).length,
    isRunning: agreements.some((row) => stateOf(row, books) === 'running'),
  };
  const firstDue = debts[0]?.dueDate ?? today;
  return {
    ...{ today, books, agreements, debts, policy, total: sumBy(debts, ({ amount }) => amount) },
    earliestDate: addDays(firstDue > today ? firstDue : today, 1),
    latestDate: latestDateOf(debts, policy, history, today),
  };
}

export async function readMoreTime(context: Context, accountId: number, isStaff = false): Promise<MoreTime> {
  const { currency } = context.operator;
  const situation = await readSituation(context, context.db, accountId);
  const { today, books, debts, total, policy, earliestDate, latestDate } = situation;
  const [row] = situation.agreements;
  const counts = Array.from({ length: Math.min(MAX_INSTALMENTS, total) }, (_, index) => index + 1).slice(1);
  return {
    agreement: row && {
      ...toAgreement(row, books, today),
      grantedBy: (isStaff ? row.grantedBy : null) ?? undefined,
    },
    amount: toDecimal(total, currency),
    currency,
    earliestDate: total > 0 ? earliestDate : undefined,
    latestDate,
    plans: counts.map((instalments) => ({
      instalments: splitIntoInstalments(debts, instalments, today).map(({ dueDate, amount }) => ({
        dueDate,
        amount: toDecimal(amount, currency),
      })),
      isGranted: isWithinPolicy({ instalments }, policy, latestDate),
    })),
  };
}

function wishOf({ operator }: Context, request: Request, { total, today, earliestDate }: Situation): Wish {
  const { amount, dueDate, instalments = 0 } = request;
  if (total === 0) throw refuse.nothingDue();
  if (amount !== undefined && parseMinor(amount, operator.currency) !== total)
    throw refuse.amountChanged(toDecimal(total, operator.currency));
  if (dueDate === undefined) return { instalments };
  const last = addDays(today, MAX_MORE_DAYS);
  if (dueDate >= earliestDate && dueDate <= last) return { dueDate };
  const text = (language: Language): string => {
    const formats = formatsFor(language, operator);
    return AGREEMENT_TEXTS.badDate(formats.day(earliestDate), formats.day(last))[language];
  };
  throw new Refusal('invalid', 'bad-date', { en: text('en'), de: text('de') }, { field: 'dueDate' });
}

/** Replaces any running agreement, and moves autopay's collections with it. */
async function agree(
  context: Context,
  trx: Db,
  { accountId, writeId }: Request,
  { agreements: [last], books, debts, today }: Situation,
  { wish, grantedBy }: { wish: Wish; grantedBy: string | null },
): Promise<Agreement> {
  if (last?.state === 'running')
    await endAgreement(context, trx, last, stateOf(last, books) === 'kept' ? 'kept' : 'replaced');
  const { currency } = context.operator;
  const kind = 'dueDate' in wish ? 'later-date' : 'instalments';
  const values = {
    accountId,
    writeId,
    kind,
    currency,
    grantedBy,
    state: 'running',
    createdAt: context.now(),
  } as const;
  await insertAgreement(trx, values, scheduleOf(debts, wish, today));

  const row = found((await selectAgreements(trx, accountId))[0]);
  const instalments = instalmentsOf(row, books, today);
  await emitEvent(context, trx, 'agreement.made', await toEvent(trx, row));
  await notify(context, trx, agreementMade, {
    to: { accountId },
    key: writeId,
    data: {
      ...{ agreementId: row.id, currency, amount: sumBy(instalments, ({ amount }) => amount) },
      ...{ count: instalments.length, dueDate: instalments[0]?.dueDate ?? today },
    },
  });
  await replan(context, trx, accountId);
  return toAgreement(row, await readBooks(context, trx, accountId), today);
}

/** Gives the agreement, or the wish that only staff can grant. */
function decide(
  context: Context,
  request: Request,
  grantedBy: string | null,
): Promise<Agreement | { wish: Wish; total: number }> {
  return withLockedLedger(context, request.accountId, async (trx) => {
    const situation = await readSituation(context, trx, request.accountId);
    const earlier = situation.agreements.find(({ writeId }) => writeId === request.writeId);
    if (earlier) return toAgreement(earlier, situation.books, situation.today);
    const wish = wishOf(context, request, situation);
    return grantedBy !== null || isWithinPolicy(wish, situation.policy, situation.latestDate)
      ? agree(context, trx, request, situation, { wish, grantedBy })
      : { wish, total: situation.total };
  });
}

export async function askForMoreTime(
  context: Context,
  caller: Caller,
  request: Omit<Request, 'accountId'>,
  language: Language,
): Promise<MoreTimeAnswer> {
  const answer = await decide(context, { ...request, accountId: caller.accountId }, null);
  if (!('wish' in answer)) return { agreement: answer };
  const { wish, total } = answer;
  const formats = formatsFor(language, context.operator);
  const amount = formats.money(total, context.operator.currency);
  const words =
    'dueDate' in wish
      ? AGREEMENT_TEXTS.askDate(amount, formats.day(wish.dueDate))
      : AGREEMENT_TEXTS.askInstalments(amount, wish.instalments);
  const report = {
    kind: 'other',
    topic: AGREEMENT_TEXTS.topic[language],
    description: words[language],
  } as const;
  return { conversationId: (await fileReport(context, caller, request.writeId, report)).id };
}

/** The policy does not bind staff. */
export async function grantMoreTime(
  context: Context,
  request: Request,
  grantedBy: string,
): Promise<Agreement> {
  const answer = await decide(context, request, grantedBy);
  return { ...found('wish' in answer ? undefined : answer), grantedBy };
}
