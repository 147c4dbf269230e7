import type { AdminScope } from '../../../src/shared/contract/admin';
import type { MoneySums, Overview, OverviewQuery } from '../../../src/shared/contract/overview';
import { addDays, startOfDay } from '../../../src/utils/dates';
import { toDecimal } from '../../../src/utils/money';
import {
  saveAccountCount,
  selectAccountCounts,
  sumConversations,
  sumMoney,
  type MoneyRow,
  type Span,
} from '../../storage/overview/overview.queries';
import { after, DAY } from '../../utils/durations';
import { found } from '../../utils/refusal';
import type { Context, Job } from '../plumbing/context';
import { firstOfLast } from '../searches/tallies';

const IN_USE_FOR_MS = 30 * DAY;

function countAccounts(context: Context): Promise<void> {
  return saveAccountCount(context.db, firstOfLast(context, 1), after(context.now(), -IN_USE_FOR_MS));
}

export const countAccountsInUse: Job = { name: 'count-accounts', cron: '2 * * * *', run: countAccounts };

function spanOf({ operator: { timeZone } }: Context, first: string, last = first): Span {
  const start = (day: string): Date => new Date(startOfDay(day, timeZone));
  return { name: first, from: start(first), until: start(addDays(last, 1)) };
}

async function readAccounts(context: Context, first: string, today: string): Promise<Overview['accounts']> {
  const counts = await selectAccountCounts(context.db, first, today);
  if (counts.at(-1)?.day === today) return counts;
  await countAccounts(context);
  return selectAccountCounts(context.db, first, today);
}

function totalOf(rows: MoneyRow[], currency: string): MoneySums {
  const sum = (figure: keyof MoneySums): number => rows.reduce((total, row) => total + row[figure], 0);
  const money = (minor: number): string => toDecimal(minor, currency);
  return { payments: sum('payments'), collected: money(sum('collected')), returned: money(sum('returned')) };
}

async function readMoney({ db, operator }: Context, days: Span[]): Promise<Overview['money']> {
  const rows = await sumMoney(db, days);
  return [...new Set([operator.currency, ...rows.map(({ currency }) => currency).sort()])].map((currency) => {
    const own = rows.filter((row) => row.currency === currency);
    const on = (day: Span): MoneyRow[] => own.filter(({ name }) => name === day.name);
    return { currency, ...totalOf(own, currency), daily: days.map((day) => totalOf(on(day), currency)) };
  });
}

/** A median cannot be made from the days' medians, so the whole span is read too. */
async function readConversations(
  { db }: Context,
  days: Span[],
  whole: Span,
): Promise<Overview['conversations']> {
  const [total] = await sumConversations(db, [whole]);
  return { ...found(total), daily: await sumConversations(db, days) };
}

export async function readOverview(
  context: Context,
  scopes: readonly AdminScope[],
  query: OverviewQuery,
): Promise<Overview> {
  const first = firstOfLast(context, query.days);
  const today = addDays(first, query.days - 1);
  const days = Array.from({ length: query.days }, (_, index) => addDays(first, index));
  const spans = days.map((day) => spanOf(context, day));
  const [accounts, money, conversations] = await Promise.all([
    readAccounts(context, first, today),
    scopes.includes('billing') ? readMoney(context, spans) : undefined,
    scopes.includes('support') ? readConversations(context, spans, spanOf(context, first, today)) : undefined,
  ]);
  return { days, accounts, money, conversations };
}
