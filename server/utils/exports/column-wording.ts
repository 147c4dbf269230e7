import { fold } from '../../../src/utils/fold';

/** What a column that no field reads may have a say in. */
export type Concern =
  /** A part of the bill's amount, such as a discount or a fee. */
  | 'part'
  | 'tax'
  /** What has been paid or is left. */
  | 'settlement'
  | 'status'
  | 'collection'
  /** Whether the amount is for or against the customer. */
  | 'sign'
  /** An amount of money under a name that we do not know. */
  | 'amount';

/** The first match wins. Null marks a column that only describes, whatever other words its name has. */
const HEADERS: [Concern | null, RegExp][] = [
  [
    null,
    /\b(tax|vat|ust|steuer) ?(id\w*|no|nr|number|nummer|reg\w*|code|name|type|treatment|exempt\w*|country)\b|steuernummer/,
  ],
  [
    null,
    /\b(enthalten\w*|davon|included)\b|\b(terms?|ziel|limit|reference|referenz|link|url|iban|bic)\b|zahlungs(ziel|bedingung|frist|referenz)/,
  ],
  [null, /\b(name|address|adresse|e ?mail|phone|notes?|memo|comment|city|street|country|zip|post\w*)$/],
  [
    'collection',
    /lastschrift|direct ?debit|mandat|sepa|auto ?pay|collected|einzug|abbuchung|abgebucht|debited|debit date|zahl(ungs)?(art|weise|weg|methode)|(pay|payment|collection) (method|mode|type)/,
  ],
  [
    'status',
    /status|^(state|zustand|stand|stage|erledigt|done)$|(invoice|bill|document) state|storn|\b(void\w*|cancel\w*|draft|entwurf|deleted|geloscht|reversed|reversal|closed|forgiven|disputed)\b/,
  ],
  ['sign', /\b(soll|haben|s h|d c|dr cr|cr dr|debit credit|sign|vorzeichen)\b/],
  [
    'settlement',
    /(net|still) (due|payable)|\b(to pay|zu zahlen|op|abzug)\b|forderung|saldo|bezahlt|gezahlt|zahlung|zahldatum|offen|restbetrag|ausgleich|ausgeglichen|ausgebucht|erstatt|guthaben|gutschrift|beglichen|verrechn|^(geld)?eingang|erhalten|uberwiesen/,
  ],
  [
    'settlement',
    /\b(balance|paid|prepaid|payments?|outstanding|unpaid|remaining|residual|owing|owed|open|rest|credits?|credited|refund\w*|writt?e\w* ?off|settled|clear\w+|received|applied|deposit|arrears|forward)\b/,
  ],
  ['tax', /\b(tax\w*|vat|gst|mwst|ust)\b|steuer/],
  [
    'part',
    /\b(discount|fees?|surcharge|shipping|freight|adjustments?|round\w*|interest|penalty)\b|rabatt|skonto|gebuhr|versand|zuschlag|nachlass|rundung|zinsen|korrektur/,
  ],
  [
    null,
    /\b(qty|quantity|units?|price|rate|sub ?total|net|untaxed|duration|minutes|seconds|volume|usage|[kmg]b|weight|lat|lng|version|pos|position)\b|menge|anzahl|preis|netto|zwischensumme|dauer|minuten|volumen|verbrauch|kurs/,
  ],
  [null, /\b(id|no|nr|number|code|date|datum|period|month|monat|zeitraum)$|nummer$/],
  [
    'amount',
    /\b(amount|amt|total|sum|charges?|cost|value|due|gross)\b|betrag|summe|brutto|umsatz|kosten|wert\b/,
  ],
];

/** Undefined for a name that says nothing, so that only the column's values can tell. */
export function concernOfHeader(header: string): Concern | null | undefined {
  const spaced = fold(header.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  return HEADERS.find(([, pattern]) => pattern.test(spaced))?.[0];
}

const SAYS_NOTHING =
  /^([-–—/]|n\/?a|no|nein|false|falsch|none|keine?|n|[^\p{L}1-9]*0[^\p{L}1-9]*(\p{L}{3})?)$/iu;

/** Zero, "no" and a dash change nothing, whatever their column is called. */
export function saysNothing(value: string): boolean {
  return SAYS_NOTHING.test(value);
}

const AMOUNT = /^[-(+]?\s?([€$£]|[A-Z]{3})?\s?-?\d[\d.,' ]*[.,]\d\d\s?([€$£]|[A-Z]{2,3})?[-)]?$/;
const DATE = /^\d\d?\.\d\d?\.\d\d$/;

export function looksLikeAmount(value: string): boolean {
  return value.length < 30 && AMOUNT.test(value) && !DATE.test(value);
}

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

export function isCurrency(value: string): boolean {
  return CURRENCIES.has(value) || /^[€$£]$/.test(value);
}

/** The currency at the end of a header such as "Amount (USD)". */
export function currencyInHeader(header: string): string | undefined {
  const code = /[ _([]([A-Z]{3})[)\]]?$/.exec(header)?.[1];
  return code && CURRENCIES.has(code) ? code : undefined;
}

export function namesMinorUnits(header: string): boolean {
  return /(^|[^a-z])(cents?|ct|pence|rappen|minor)($|[^a-z])/i.test(
    header.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'),
  );
}
