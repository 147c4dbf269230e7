import type { RowType } from '../../../utils/exports/bill-row';
import type { StatedStatus } from '../../../utils/exports/stated-bill';

// What billing systems write in their columns of words, in English and German. A word that could mean two
// things, such as "refunded", "card" or "written off", is left out, so that staff settle it with --means.

const list = (words: string): string[] => words.split(/,\s*/);

export const STATUS_WORDS: Record<StatedStatus, string[]> = {
  draft:
    list(`entwurf, pro forma, awaiting approval, pending approval, submitted, preview, vorschau, vorläufig,
    in bearbeitung, parked, vorerfasst`),
  void: list(`voided, cancelled, canceled, cancel, deleted, annulled, storniert, storno, gelöscht, annulliert,
    ungültig`),
  issued:
    list(`posted, sent, viewed, final, finalized, finalised, approved, authorised, authorized, billed, invoiced,
    gebucht, versendet, gesendet, verschickt, festgeschrieben, freigegeben, gestellt, fakturiert`),
  open: list(`unpaid, not paid, due, overdue, past due, outstanding, pending, awaiting payment, payment due,
    not due, late, offen,
    unbezahlt, nicht bezahlt, fällig, überfällig, faellig, ueberfaellig, ausstehend, gemahnt, angemahnt, in mahnung`),
  'part-paid': list(`partially paid, partly paid, partial, partial payment, teilbezahlt, teilweise bezahlt,
    teilzahlung, teilgezahlt, teilausgeglichen`),
  paid: list(`paid in full, fully paid, paid off, settled, cleared, closed, in payment, deposited, applied, bezahlt,
    gezahlt, vollständig bezahlt, beglichen, ausgeglichen, erledigt, verrechnet`),
  returned:
    list(`debit returned, returned debit, direct debit returned, direct debit failed, payment failed, bounced,
    chargeback, charged back, rücklastschrift, ruecklastschrift, zurückgebucht, rückläufer, rückbelastung`),
};

export const COLLECTION_WORDS = {
  debit:
    list(`direct debit, dd, sdd, sepa dd, sepa debit, sepa direct debit, bacs direct debit, ach debit, auto debit,
    autopay, automatic, charge automatically, gocardless, lastschrift, sepa-lastschrift, sepa-basislastschrift,
    sepa-firmenlastschrift, basislastschrift, firmenlastschrift, lastschrifteinzug, lastschriftverfahren,
    per lastschrift, bankeinzug, sepa-einzug, einzug, einzugsermächtigung, abbuchung, elv`),
  customer:
    list(`transfer, bank transfer, credit transfer, sepa credit transfer, sepa transfer, wire, wire transfer,
    standing order, invoice, send invoice, manual, cash, cheque, check, none, app, überweisung, ueberweisung,
    sepa-überweisung, banküberweisung, dauerauftrag, rechnung, auf rechnung, per rechnung, selbstzahler, bar,
    barzahlung, vorkasse, scheck, keine, keine lastschrift`),
};

export const SIDE_WORDS = {
  debit: list('d, dr, db, s, soll'),
  credit: list('c, cr, h, haben'),
};

export const TYPE_WORDS: Record<RowType, string[]> = {
  invoice:
    list(`inv, bill, tax invoice, sales invoice, customer invoice, out invoice, accrec, debit note, rechnung, re,
    ausgangsrechnung, abschlagsrechnung, schlussrechnung, rv, dr`),
  'credit-note':
    list(`credit memo, creditnote, cn, sales credit note, customer credit note, out refund, accreccredit,
    gutschrift, gs, gu, dg, rechnungskorrektur`),
  cancellation: list('storno, stornorechnung, cancellation invoice, reversal'),
  charge:
    list(`recurring, monthly, subscription, plan, rental, usage, roaming, calls, data, one-off, one time, fee, item,
    product, service, line, tax, vat, discount, adjustment, mrc, nrc, otc, grundgebühr, verbrauch, einmalig, monatlich,
    position, mwst, ust, rabatt`),
  credit: [],
  carried: list(
    'previous balance, balance forward, balance fwd, brought forward, balance brought forward, saldovortrag, vortrag',
  ),
  payment: list('payment received, zahlung, zahlungseingang, dz'),
  paid: [],
  total: list('subtotal, sum, summe, zwischensumme, gesamt'),
  ignore: [],
};
