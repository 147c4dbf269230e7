import type { ValidatorFn } from '@angular/forms';
import { BRAND } from '../../shared/brand';
import type { ContentKind, ContentRecord } from '../../shared/records';
import { lengthWithin } from '../../shared/submission';
import { CONTENT, FAQ_CATEGORIES, type FIELDS, HINTS } from '../../shared/texts/content.texts';
import { LANGUAGES, LINE_KINDS } from '../../shared/texts/customer.texts';
import { EDITING } from '../../shared/texts/editing.texts';
import type { Choice } from '../../shared/ui/tabs';
import { readTypedAmount } from '../../../src/utils/typed-amount';
import { fromWallTime, toWallTime } from '../../utils/wall-time';

/** One field of a record's form. Every value is held as text. */
export interface RecordField {
  name: keyof typeof FIELDS;
  rules?: ValidatorFn[];
  type?: 'date' | 'datetime-local';
  rows?: number;
  choices?: Choice[];
  hint?: string;
  initial?: string;
  /** Shares its line with the next. */
  short?: boolean;
  /** Names the record, so it cannot change. */
  fixed?: boolean;
  show?: (stored: NonNullable<ContentRecord[string]>) => string;
  store?: (typed: string) => string;
}

const needed = (max = 200): ValidatorFn[] => [lengthWithin({ min: 1, max })];
const upTo = (max: number): ValidatorFn[] => [lengthWithin({ min: 0, max })];
const withPoint = (typed: string): string => typed.replace(',', '.');

/** An empty field passes. */
function rule(isValid: (typed: string) => boolean, message: () => string): ValidatorFn {
  return ({ value }) => {
    const typed = String(value).trim();
    return typed === '' || isValid(typed) ? null : { message: message() };
  };
}

export const webAddress = rule(
  (typed) => /^https?:\/\/\S+$/.test(typed),
  () => CONTENT.badUrl,
);

const amount = rule(
  (typed) => /^0+([.,]0+)?$/.test(typed) || readTypedAmount(typed, BRAND.currency) !== undefined,
  () => CONTENT.badAmount,
);

function between(min: number, max: number): ValidatorFn {
  return rule(
    (typed) => Number(withPoint(typed)) >= min && Number(withPoint(typed)) <= max,
    () => CONTENT.badNumber(min, max),
  );
}

function choicesOf(labels: Readonly<Record<string, string>>): Choice[] {
  return Object.getOwnPropertyNames(labels).map((value) => ({ value, label: labels[value] ?? value }));
}

const PLACE: RecordField[] = [
  { name: 'name', rules: needed(300) },
  { name: 'address', short: true },
  { name: 'city', rules: needed(), short: true },
  { name: 'lat', rules: [...needed(), between(-90, 90)], store: withPoint, short: true },
  { name: 'lng', rules: [...needed(), between(-180, 180)], store: withPoint, short: true },
];

/** Functions, so that labels are in the language of the moment. */
export const RECORD_FIELDS: Record<ContentKind, () => RecordField[]> = {
  faqs: () => [
    { name: 'question', rules: needed(300) },
    { name: 'answer', rules: needed(10_000), rows: 7, hint: HINTS.richText },
    {
      name: 'language',
      choices: choicesOf({ ...LANGUAGES, all: CONTENT.allLanguages }),
      initial: BRAND.languages[0],
      fixed: true,
      short: true,
    },
    { name: 'category', choices: choicesOf(FAQ_CATEGORIES), initial: 'internet', short: true },
    { name: 'link', hint: HINTS.screen, short: true },
    { name: 'linkLabel', rules: upTo(60), short: true },
    { name: 'position', rules: [between(0, 1_000_000)], short: true },
  ],
  shops: () => [
    ...PLACE,
    { name: 'phone', short: true },
    { name: 'region', short: true },
    { name: 'hours', rows: 1, hint: HINTS.hours },
    { name: 'exceptions', rows: 1, hint: HINTS.exceptions },
  ],
  hotspots: () => [
    ...PLACE,
    { name: 'ssid', rules: upTo(100), hint: HINTS.usual },
    { name: 'loginUrl', rules: [webAddress], hint: HINTS.usual },
  ],
  services: () => [
    { name: 'name', rules: needed() },
    { name: 'description', rules: needed(2000), rows: 3 },
    { name: 'code', rules: needed(64), fixed: true, short: true },
    { name: 'kind', choices: choicesOf(LINE_KINDS), initial: 'mobile', short: true },
    { name: 'monthlyPrice', rules: [...needed(), amount], store: withPoint, short: true },
    {
      name: 'onSale',
      choices: choicesOf({ yes: CONTENT.yes, no: CONTENT.no }),
      initial: 'yes',
      show: (isOnSale) => (isOnSale ? 'yes' : 'no'),
      short: true,
    },
  ],
  movies: () => [
    { name: 'title', rules: needed() },
    { name: 'synopsis', rules: upTo(5000), rows: 4 },
    { name: 'availableFrom', rules: needed(), type: 'date', short: true },
    { name: 'price', rules: [amount], store: withPoint, short: true },
    { name: 'posterUrl' },
    { name: 'watchUrl', rules: [webAddress] },
  ],
  contests: () => [
    { name: 'title', rules: needed() },
    { name: 'prize', rules: needed(300) },
    { name: 'rules', rules: needed(20_000), rows: 6 },
    {
      name: 'endsAt',
      rules: needed(),
      type: 'datetime-local',
      hint: EDITING.inZone(BRAND.timeZone),
      show: (instant) => toWallTime(String(instant), BRAND.timeZone),
      store: (wallTime) => fromWallTime(wallTime, BRAND.timeZone),
      short: true,
    },
    { name: 'winners', rules: [...needed(), between(1, 1000)], initial: '1', short: true },
  ],
};
