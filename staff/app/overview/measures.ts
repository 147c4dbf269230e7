import type { Overview } from '../../../src/shared/contract/overview';
import { currencyDecimals } from '../../../src/utils/money';
import { count, duration, percent } from '../../shared/figures';
import { OVERVIEW as t } from '../../shared/texts/overview.texts';
import type { Series } from '../../shared/ui/chart';
import { money } from '../../shared/ui/pipes';

/** One figure for the whole period, and its chart by day. */
export interface Measure {
  name: string;
  figure: string;
  note: string;
  type: 'bar' | 'line';
  series: Series[];
  format: (value: number) => string;
}

const NO_FIGURE = '–';

function accountsInUse({ days, accounts }: Overview): Measure {
  const { inUse = 0, total = 0 } = accounts.at(-1) ?? {};
  const values = days.map((day) => accounts.find((each) => each.day === day)?.inUse ?? null);
  return {
    name: t.accounts,
    figure: count(inUse),
    note: t.accountsNote(percent(total && inUse / total), count(total)),
    type: 'line',
    series: [{ name: t.accounts, values }],
    format: count,
  };
}

function moneyCollected({ money: currencies = [] }: Overview): Measure[] {
  return currencies.map(({ currency, collected, returned, payments, daily }) => ({
    name: currencies.length > 1 ? `${t.money} (${currency})` : t.money,
    figure: money(collected, currency),
    note: t.moneyNote(count(payments), money(returned, currency)),
    type: 'bar',
    series: [
      { name: t.collected, values: daily.map((day) => Number(day.collected)) },
      { name: t.returned, values: daily.map((day) => 0 - Number(day.returned)), tone: 'waiting' },
    ],
    format: (value) => money(value.toFixed(currencyDecimals(currency)), currency),
  }));
}

function answers({ conversations }: Overview): Measure[] {
  if (!conversations) return [];
  const { begun, answered, firstAnswerMinutes, helped, notHelped, daily } = conversations;
  const rated = helped + notHelped;
  return [
    {
      name: t.firstAnswer,
      figure: firstAnswerMinutes === null ? NO_FIGURE : duration(firstAnswerMinutes),
      note: t.firstAnswerNote(count(answered), count(begun)),
      type: 'bar',
      series: [{ name: t.median, values: daily.map((day) => day.firstAnswerMinutes) }],
      format: (minutes) => duration(minutes, 'minute'),
    },
    {
      name: t.satisfaction,
      figure: rated === 0 ? NO_FIGURE : percent(helped / rated),
      note: t.satisfactionNote(count(helped), count(rated)),
      type: 'bar',
      series: [
        { name: t.helped, values: daily.map((day) => day.helped), tone: 'good' },
        { name: t.notHelped, values: daily.map((day) => day.notHelped), tone: 'bad' },
      ],
      format: count,
    },
  ];
}

/** The server leaves out what the person's role may not see. */
export function measuresOf(overview: Overview): Measure[] {
  return [accountsInUse(overview), ...moneyCollected(overview), ...answers(overview)];
}
