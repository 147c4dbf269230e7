import { LINE_ROLES, type LineRole } from '../../../utils/exports/line-wording';
import { boolean, currency, day, identifier, money, month, oneOf, refined, text } from '../../imports/cells';
import type { CellType } from '../../imports/cells/cell-type';
import { customerField, numberField } from '../../imports/common-fields';
import type { Field } from '../../imports/fields';
import { Invalid } from '../../imports/problems';
import { COLLECTION_WORDS, SIDE_WORDS, STATUS_WORDS, TYPE_WORDS } from './bill-words';

/** `aliases` are other headers, best first. */
function optional<T>(type: CellType<T>, aliases = ''): Field<T> & { optional: true } {
  return { type, optional: true, aliases: aliases.split(/,\s*/).filter(Boolean) };
}

const amount = money();
const status = oneOf(STATUS_WORDS);

/** "Paid" is an amount in some exports, and yes or no in others. */
const paid: CellType<number | 'yes' | 'no'> = {
  ...amount,
  parse(cell, context) {
    const value = amount.parse(cell, context);
    const answer = value instanceof Invalid ? boolean.parse(cell, context) : undefined;
    if (typeof answer !== 'boolean') return value;
    return answer ? 'yes' : 'no';
  },
};

export const billField = {
  type: identifier(64),
  aliases:
    `bill number, bill no, invoice number, invoice no, invoice nr, invoice num, invoice, rechnungsnummer,
    rechnungsnr, rechnung nr, re-nr, rg-nr, rechnung, credit note number, document number, document no, doc number,
    belegnummer, belegnr, beleg, belegfeld 1, bill id, invoice id`.split(/,\s*/),
};

export const sideField = optional(
  oneOf(SIDE_WORDS),
  `soll/haben, soll/haben-kennzeichen, soll-haben-kz, s/h, s/h-kennzeichen, d/c, dr/cr, cr/dr, credit/debit,
  debit/credit indicator, debit/credit ind, shkzg`,
);

/** The columns of a billing export. The currency comes before every amount, whose decimals it decides. */
export const BILL_FIELDS = {
  // Its column must be there, but a row that continues a bill may leave it empty.
  bill: {
    ...billField,
    optional: true,
    needsColumn: true,
    aliases: [...billField.aliases, 'number', 'num', 'nummer', 'nr', 'no'],
  },
  username: {
    ...customerField,
    optional: true,
    aliases: [...customerField.aliases, 'kunde', 'kunden-nr', 'konto'],
  },
  email: optional(
    refined(text(254), (address) => address.toLowerCase()),
    'email address, customer email, contact email, e-mail-adresse',
  ),
  period: optional(
    month,
    `month, billing period, billing month, bill period, zeitraum, monat, abrechnungszeitraum, abrechnungsmonat,
    leistungszeitraum, period start, billing period start, period start (utc)`,
  ),
  issueDate: optional(
    day,
    `invoice date, bill date, invoice/bill date, issued, issued on, date of issue, document date, credit note date,
    statement date, rechnungsdatum, belegdatum, re-datum, ausstellungsdatum, date, datum, date (utc)`,
  ),
  dueDate: optional(
    day,
    `pay by, payment due date, payment due, net due date, due on, due date (utc), date due, fällig am, fälligkeit,
    fälligkeitsdatum, faelligkeit, faellig am, nettofälligkeit, zahlbar bis, due, fällig, zahlungsziel`,
  ),
  currency: optional(
    currency,
    'currency code, document currency, ccy, curr, whg, währung, waehrung, wkz, wkz umsatz',
  ),
  description: optional(
    text(500),
    `item, item name, line description, charge description, item description, details, narrative, product, beschreibung, leistung, bezeichnung, buchungstext, belegtext, posten,
    positionstext, product/service, invoice lines/label, memo/description, text, artikel`,
  ),
  // "Line" alone is as likely to count a bill's lines.
  connection: optional(numberField.type, 'connection number, msisdn, phone number, rufnummer, anschluss'),
  category: optional(text(80), 'charge type, kategorie'),
  type: optional(
    oneOf(TYPE_WORDS),
    'document type, doc type, transaction type, invoice type, line type, move type, belegart, belegtyp, rechnungsart, typ, art',
  ),
  role: optional(
    oneOf(Object.fromEntries(LINE_ROLES.map((role) => [role, []])) as unknown as Record<LineRole, string[]>),
  ),
  debitCredit: sideField,
  amount: optional(
    amount,
    `line amount, item total, line total, item amount, charge amount, total price, betrag, positionsbetrag, gesamtpreis, umsatz,
    umsatz (ohne soll/haben-kz), amount in doc. curr., current charges, new charges`,
  ),
  net: optional(amount, 'net amount, line net, netto, nettobetrag, betrag netto, invoice lines/subtotal'),
  gross: optional(
    amount,
    `gross amount, amount including vat,
    amount incl. vat, amount incl. tax, line gross, brutto, bruttobetrag, betrag brutto`,
  ),
  debit: optional(amount, 'debit amount, soll, betrag soll, umsatz soll'),
  credit: optional(amount, 'credit amount, haben, betrag haben, umsatz haben'),
  tax: optional(
    amount,
    `tax amount, item tax amount, line tax, vat amount, steuerbetrag, mwst-betrag, ust-betrag, vat, mwst, ust,
    umsatzsteuer, mehrwertsteuer, steuer`,
  ),
  taxTotal: optional(amount, 'total tax, vat total, total vat, steuer gesamt, mwst gesamt'),
  adjustment: optional(amount),
  shipping: optional(amount, 'shipping charge, versandkosten'),
  billDiscount: optional(amount, 'entity discount amount, invoice discount'),
  previousBalance: optional(
    amount,
    'balance brought forward, balance forward, prior balance, saldovortrag, vorsaldo, alter saldo',
  ),
  paymentsReceived: optional(
    amount,
    'payments, payment received, zahlungseingang, zahlungseingänge, zahlungen',
  ),
  total: optional(
    amount,
    `bill total, invoice total, total in currency signed, total signed, grand total, total amount, invoice amount,
    bill amount, original amount, total due, total amount due, total incl. vat, gesamtbetrag, rechnungsbetrag,
    gesamtbetrag brutto, gesamt brutto, rechnungssumme, endbetrag, gesamt, summe`,
  ),
  paid: optional(
    paid,
    `amount paid, paid amount, invoice amount paid, total paid, bezahlter betrag, gezahlter betrag, betrag bezahlt,
    bereits bezahlt, bereits gezahlt, bezahlt, gezahlt, is paid`,
  ),
  paidOn: optional(
    day,
    'paid at, paid at (utc), paid date, date paid, fully paid on date, clearing date, bezahlt am, ausgleichsdatum',
  ),
  balance: optional(
    amount,
    `amount remaining, open balance, open amount, balance due, outstanding, outstanding amount, amount outstanding,
    outstanding balance, remaining amount, remaining balance, remaining credit, invoice amount due, amount due signed,
    amount residual, amount due, offener betrag, offen, noch offen, restbetrag, op-betrag, op-saldo, offener saldo, saldo`,
  ),
  paidElsewhere: optional(money({ negative: false }), 'anderweitig bezahlt'),
  status: optional(
    status,
    'invoice status, bill status, document status, credit note status, rechnungsstatus, belegstatus',
  ),
  paymentStatus: optional(status, 'payment state, zahlungsstatus, zahlstatus, bezahlstatus'),
  void: optional(boolean, 'voided, is void, cancelled, canceled, storniert, storno'),
  collection: optional(
    oneOf(COLLECTION_WORDS),
    'collection method, payment method, payment mode, payment type, zahlart, zahlungsart, zahlungsweise, zahlweise, zahlungsmethode, zahlweg',
  ),
  directDebit: optional(boolean, 'autopay, lastschrift, sepa-lastschrift, bankeinzug'),
} as const;
