import { importRecords } from '../../server/cli/import-client';
import { sumOf, type Charge } from '../../src/utils/charges';
import { addDays, addMonths, dayOf } from '../../src/utils/dates';
import { toDecimal } from '../../src/utils/money';
import { hasRecord, type Seed } from './seed';

const MONTHS = 13;

/** Amounts are in minor units, so that they suit any operator's currency. */
type Line = [description: string, amount: number, category?: string];

function on(connection: string | undefined, ...lines: (Line | false)[]): Charge[] {
  return lines
    .filter((line) => line !== false)
    .map(([description, amount, category = 'recurring']) => ({ description, amount, category, connection }))
    .filter(({ amount }) => amount !== 0);
}

// Each list has one figure a month, the latest first.
const MINUTES_ABROAD = [42, 9, 14, 0, 21, 63, 12, 0, 7, 18, 0, 26, 11];
const MINUTES_TO_MOBILES = [12, 12, 25, 9, 0, 14, 6, 31, 17, 8, 22, 13, 19];
const FILMS = [0, 0, 1, 0, 0, 0, 0, 2, 0, 0, 1, 0, 2];
const EXTRA_TEXTS = [3, 0, 5, 0, 0, 12, 4, 0, 0, 7, 0, 2, 0];

/** `age` is in months. The latest bill differs from the one before by every cause. */
function household(age: number): Charge[] {
  const abroad = MINUTES_ABROAD[age] ?? 0;
  const toMobiles = MINUTES_TO_MOBILES[age] ?? 0;
  return [
    ...on(
      '+491713920001',
      ['Mobile M, 20 GB', 2499],
      age > 0 && age < 8 && ['Handset insurance', 499],
      [`Calls abroad, ${abroad} min`, abroad * 22, 'usage'],
      age === 5 && ['Roaming outside the EU, 1.4 GB', 2780, 'usage'],
    ),
    ...on(
      '+493023125101',
      ['Home phone', 999],
      [`Calls to mobiles, ${toMobiles} min`, toMobiles * 19, 'usage'],
    ),
    ...on(
      'NET-204817',
      ['Fibre 300', 3999],
      age > 0 && ['Welcome discount', -1000, 'discount'],
      age === MONTHS - 1 && ['Installation', 2900, 'one-off'],
    ),
    ...on('TV-204817', ['TV Family', age === 0 ? 1499 : 1299], age === 0 && ['Sports pack', 999], [
      'Film rental',
      (FILMS[age] ?? 0) * 399,
      'one-off',
    ]),
    ...on(undefined, age === 8 && ['Credit for an outage', -750, 'one-off']),
  ];
}

function student(age: number): Charge[] {
  const texts = EXTRA_TEXTS[age] ?? 0;
  return on(
    '+491713920002',
    ['Mobile Unlimited', 3499],
    ['Student discount', -1000, 'discount'],
    [`Texts abroad, ${texts}`, texts * 19, 'usage'],
  );
}

const ACCOUNTS = [
  { username: 'demo', account: '204817', linesAt: household, dueInDays: 9 },
  { username: 'demo2', account: '310562', linesAt: student, dueInDays: -3 },
];

export const seedBilling: Seed = async ({ admin, operator, now }) => {
  const { currency } = operator;
  const today = dayOf(now.getTime(), operator.timeZone);
  const rows: object[] = [];
  for (const { username, account, linesAt, dueInDays } of ACCOUNTS) {
    const latestDue = addDays(today, dueInDays);
    for (let age = 0; age < MONTHS; age++) {
      const period = addMonths(dueInDays < 0 ? latestDue : today, -1 - age);
      const bill = `R-${period.replace('-', '')}-${account}`;
      // A bill from an earlier start may have been paid since, so it stays as it is.
      if (await hasRecord(admin, 'bills', bill)) break;
      const lines = linesAt(age);
      const dueDate = age === 0 ? latestDue : `${addMonths(period, 1)}-15`;
      const paidElsewhere = toDecimal(age === 0 ? 0 : sumOf(lines), currency);
      const head = { bill, username, period, dueDate, currency, paidElsewhere };
      rows.push(...lines.map((line) => ({ ...head, ...line, amount: toDecimal(line.amount, currency) })));
    }
  }
  if (rows.length > 0) await importRecords(admin, 'bills', rows);
};
