import type { BillChange, BillDetail } from '../shared/contract/bills';
import type { Language } from '../shared/contract/common';
import { sumAmounts, unsigned } from './amount-sums';
import { BILL_WORDS, type ChangeName } from './bill-words';
import { formatDay } from './dates';
import { formatMoney } from './money';

export interface BillExplanation {
  /** Such as "€4.00 more than in October 2026". */
  summary: string;
  /** Their amounts add up to the difference. */
  rows: { sentence: string; connection: string | undefined; amount: string; saves: boolean }[];
}

const MOST_SHOWN = 15;

function nameOf({ cause, kind, before, after, amount }: BillChange): ChangeName {
  const direction = amount.startsWith('-') ? 'down' : 'up';
  if (kind === 'one-off') {
    const what = Number(before) < 0 || Number(after) < 0 ? 'credit' : 'one-off';
    return `${cause === 'new-charge' ? 'new' : 'ended'}-${what}`;
  }
  if (cause === 'usage') {
    if (Number(after) === 0) return 'ended-usage';
    return Number(before) === 0 ? 'new-usage' : `usage-${direction}`;
  }
  if (cause !== 'price-change') return cause;
  return `${kind === 'discount' ? 'discount' : 'price'}-${direction}`;
}

/** Why a bill is more or less than the one before. The customer's app and the staff app both show this. */
export function explainChanges(
  { previous, changes: all, currency }: BillDetail,
  language: Language,
  locale: string,
): BillExplanation | undefined {
  if (!previous) return undefined;
  // A carried balance is no new charge.
  const changes = all.filter(({ carried }) => !carried);
  const words = BILL_WORDS[language];
  const money = (amount: string): string => formatMoney(unsigned(amount), currency, locale);
  const rows = changes.slice(0, MOST_SHOWN).map((change) => ({
    amount: change.amount,
    connection: change.connection,
    sentence: words.changes(change.description, money(change.before), money(change.after))[nameOf(change)],
  }));
  const rest = changes.slice(MOST_SHOWN);
  if (rest.length > 0)
    rows.push({
      amount: sumAmounts(rest, currency),
      connection: undefined,
      sentence: words.rest(rest.length),
    });
  const difference = sumAmounts(changes, currency);
  const trend = Number(difference) > 0 ? 'more' : Number(difference) < 0 ? 'less' : 'same';
  return {
    summary: words.summaries(money(difference), formatDay(previous.period, locale, 'month'))[trend],
    rows: rows.map((row) => {
      const saves = row.amount.startsWith('-');
      return { ...row, saves, amount: (saves ? '−' : '+') + money(row.amount) };
    }),
  };
}
