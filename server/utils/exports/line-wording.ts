import { fold } from '../../../src/utils/fold';

/** What a row of a bill can be, as staff name it in `--means`. */
export const LINE_ROLES = ['charge', 'credit', 'carried', 'payment', 'paid', 'total', 'ignore'] as const;
export type LineRole = (typeof LINE_ROLES)[number];

/** A role, or a suspicion that the bill's other rows must settle. */
export type Wording =
  | LineRole
  /** Credit brought forward, which is written with either sign. */
  | 'carried-credit'
  /** "Summe Mobilfunk": a sum of other rows if it equals one, and otherwise a charge. */
  | 'subtotal'
  /** "Total TV": the same, but it may be a product that happens to cost as much as another. */
  | 'total-or-product'
  /** "Gutschrift", for a positive amount. */
  | 'unsigned-credit'
  | 'unclear';

/** Any of these patterns, as whole words. */
const words = (...patterns: string[]): string => `\\b(?:${patterns.join('|')})\\b`;
const anyOf = (...patterns: string[]): RegExp => new RegExp(patterns.join('|'));

const MONTH_OR_FILLER = new RegExp(
  words(
    'jan(uary?)?|feb(ruary?)?|mar(ch|z)?|apr(il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(ust)?|sep(t|tember)?',
    'o[ck]t(ober)?|nov(ember)?|de[cz](ember)?|eur|euro|chf|gbp|usd',
    'a|s|the|your|our|of|from|on|at|as|by|for|ihre?[nmrs]?|der|des|dem|den|aus|vo[mn]|am|zum|per|fur|no|nr',
  ),
  'g',
);

const EARLIER =
  '(previous|prev|prior|last|earlier|old|letzte\\w*|vorherige\\w*|vorige\\w*|alte\\w*|bisherige\\w*)';
const TAX = '(vat|tax|taxes|gst|mwst|ust|\\w*steuer)';

/** Something sold or charged for, whatever else the text mentions: "Late payment fee", "Data carried over". */
const REAL_CHARGE = anyOf(
  words('fees?|interest|surcharge|penalty|charge|discount|bonus|top ?ups?|instal+ments?|plan|rate|deposit'),
  words('protection|insurance|device|handset|equipment|data|minutes|texts|sms|gb|mb|down payment'),
  'gebuhr|zins|entgelt|pauschale|kosten|spesen|rabatt|nachlass|aufladung|raten|gerat|daten|minuten|volumen',
  'anzahlung|abschlag|kaution|goodwill|compensation|refund|kulanz|erstattung|entschadigung',
);

const CARRIED = anyOf(
  '^((balance|bal|amount|total|arrears|debt) )?(brought|carried) (forward|fwd|over)\\b',
  '\\b(balance|bal) (forward|fwd|b ?f|b fwd|c f|brought|carried)\\b|^(b f|carry ?(over|forward))$',
  `^(total |amount )?(${EARLIER}|opening|starting|beginning|outstanding|overdue|past due|unpaid)( \\w+){0,2} (balance|bal)\\b`,
  `^((total|amount|balance|due|outstanding|unpaid|owing|overdue|still|betrag|rechnungsbetrag|summe|saldo|offen) )*${EARLIER} (months? )?(bills?|invoices?|statement|amount due|(ab)?rechnung(en)?)( (total|amount|balance|[a-z]{1,3}))?$`,
  `^(balance|outstanding|unpaid|saldo|kontostand) (${EARLIER}|vor\\w+|alt)\\b`,
  '^(amount )?(arrears|past due|overdue|outstanding)( amount)?$',
  `saldovortrag|vorsaldo|altsaldo|anfangssaldo|altforderung|^${EARLIER} (saldo|kontostand)|^vorrechnung$`,
  '^(zahlungs)?ruckstand|^(saldo)?(vortrag|ubertrag)\\b|^(noch )?offene[rs]? (\\w*betrag|posten|\\w*forderung|saldo)',
  '^(rest|ausstehender )?(betrag|forderung) (vor|letzte)|^ausstehender betrag',
  // A payment that came back is owed again, but is no new charge.
  '^ruck(lastschrift|belastung)|^(returned|failed|bounced|reversed) (payment|direct debit)',
  '^(payment|direct debit) (returned|reversed|reversal|failed|unpaid)',
);

const CARRIED_CREDIT = anyOf(
  `^(account )?credit (balance )?(brought|carried|b f|${EARLIER})\\b|^${EARLIER} credit\\b|overpayment`,
  '^(less )?credits? applied|^applied (credit|balance)|guthabenverrechnung|^(verrechnung|verrechnetes|abzuglich) (mit )?guthaben',
  'guthabenvortrag|^(rest)?guthaben (vor|letzte)|^(vortrag|ubertrag) guthaben|uberzahlung',
);

const PAYMENT_RECEIVED = anyOf(
  '\\bpayments? (received|recd|rcvd|made|thank)|\\b(thank you|thanks|received) payments?\\b|^less payments?\\b',
  '(zahlungs|geld)eingang|\\b(erhaltene|eingegangene|geleistete|dank|danke) zahlung|zahlung (erhalten|eingegangen|vielen|danke)',
);
const MONEY_MOVED = anyOf(
  words('payments?|pmt|pymt|paid|received|remittance|direct debit|bank transfer|cheque|thank you'),
  '^(cash|bank|bacs|paypal|card|transfer|receipt|bar|eingang|ausgleich|vielen dank|danke)( [a-z]{1,3})?$',
  '\\b(ein|teil|bar|karten)?zahlung|\\b(be|ge)zahlt|uberweisung|uberwiesen|lastschrift|bankeinzug|abbuchung',
);

const TOTAL_HEAD = words(
  '(sub ?)?totals?|sum|\\w*summen?|gesamt\\w*|insgesamt|netto|brutto|rechnungstotal|(\\w*end|rechnungs|zahl|zahlungs|netto|brutto|einzugs|abbuchungs)betrag',
  '(amount|balance|now) (due|payable)|(to|please) pay|(invoice|bill|net|gross) amount|(new|closing) balance',
  '^(net|gross)$|bitte (zahlen|uberweisen)( sie)?|wir buchen ab',
  'zu (zahlen\\w*|uberweisen\\w*)|neuer (saldo|kontostand)|(end|schluss)saldo|falliger betrag',
);
const TOTAL_QUALIFIER = words(
  'grand|net|gross|amount|due|payable|now|this|bill|invoice|month|current|new|charges|balance|to|be|paid|pay',
  `betrag|rechnung|dieser|aktuelle\\w*|(incl?|including|excl?|excluding|ex|before|after|inkl|exkl|zzgl|ohne|mit) ${TAX}`,
);
const HAS_TOTAL_HEAD = new RegExp(TOTAL_HEAD);
const TOTAL_PARTS = new RegExp(`${TOTAL_HEAD}|${TOTAL_QUALIFIER}`, 'g');
const NAMES_A_SUM = anyOf(words('sub ?total|sum|\\w*summe|(current|new) charges'));
const INCLUDED_TAX = new RegExp(
  `^(davon|darin|which|thereof|enthalten\\w*|in[ck]l\\w*)( enthalten\\w*)? ${TAX}\\b|^${TAX} (included|enthalten)`,
);

/** Words that name no product: "You pay", "Betrag", "Endpreis", or another invoice's number. */
const ONLY_MONEY_WORDS = new RegExp(
  `^(?:${words(
    'amount|bill|invoice|due|payable|pay|you|we|will|to|be|this|now|month|monthly|final|price|value|overall|altogether',
    'debited|collect(ed)?|\\w*betrag|(ab)?rechnung(swert)?|endpreis|fallig|zahlbar|zusammen|sie|zahlen|diese[nr]?|monat',
  )} ?)+$`,
);

const GIVEN_BACK = 'discount|refund|rebate|\\w*(gutschrift|rabatt|nachlass|erstattung)';
const SAYS_CREDIT = anyOf(
  `^(credit|storno|kulanz|goodwill|compensation|entschadigung|less|abzgl|abzuglich|${GIVEN_BACK})\\b(?! (card|check))`,
  // "Mobile M with discount" is a price.
  `^(?!.*\\b(in[ck]l\\w*|with|mit|after|nach|less|abz\\w*|ohne|without)\\b).*\\b(${GIVEN_BACK})$`,
  '\\b(loyalty|goodwill|outage|service|promo\\w*|referral|welcome|account|bill) credit$',
);
/** An old debt is often named with the fees that it includes. */
const NAMES_A_DEBT = anyOf(
  '^(unpaid|outstanding|offene[rsn]?|unbezahlte[rsn]?|ruckstandige[rsn]?)\\b(?!.*\\bfee$)',
  '^ruck(lastschrift|belastung)\\b.*\\b(inkl\\w*|zzgl|mit|und)\\b',
);
const TOUCHES_THE_BALANCE = anyOf(
  words('balance|outstanding|unpaid|arrears|overdue|past due|(brought|carried) (forward|over)|owing|owed'),
  'saldo|vortrag|kontostand|ruckstand|vorrechnung|restbetrag|restforderung|\\boffene?[rsn]?\\b|unbezahlt',
  '^(payments?( (card|cash|cheque|bank transfer|direct debit))?|zahlung(en)?|einzahlung|uberweisung|lastschrift|guthaben)$',
  `^(${EARLIER} (charges|debt|month)|vormonat|open items?)$`,
  '\\b(not (yet )?paid|still (to pay|due)|nicht bezahlt\\w*|noch zu zahlen)\\b',
  words(
    'debts?|left to pay|(previously|already) (billed|invoiced)|rolled (over|forward)|rollover amount|bal [bc] ?[df]',
  ),
  'restschuld|au(ss|ß)enstand|sollstand|altlast|altschuld|hauptforderung|mahnbetrag|bereits (berechnet|fakturiert)',
  `^(rest|remainder|remaining( amount)?|forderung(en)?|vorperiode|vorjahr|b d|${EARLIER} (period|forderung(en)?))$`,
  '^(rest|remainder|remaining) (vor|previous|prior|last|letzte|invoice|bill|rechnung)',
  // Statements often write what was paid without a sign.
  '^((less|already|amount|bereits|abzgl|abzuglich) )*(paid|received|bezahlt|gezahlt|erhalten|uberwiesen)( (online|card|cash|bar|bank|transfer|direct|debit|uberweisung|lastschrift))*$',
  '^(direct debit|bank transfer|card payment|abbuchung|bankeinzug|teilzahlung|sepa lastschrift|zahlung (uberweisung|lastschrift))$',
);

const IS_A_FEE = /^ruck(lastschrift|belastung)|^(?!.*\b(incl\w*|with|and|plus)\b).*\bfee$/;

/** Without case, accents, figures, dates and small words, which vary from bill to bill. */
export function essenceOf(text: string): string {
  const letters = fold(text).replace(/\P{L}+/gu, ' ');
  return letters.replace(MONTH_OR_FILLER, '').replace(/ +/g, ' ').trim();
}

/** Whether a text says "total" and nothing else, in any usual way. */
export function namesTotal(essence: string): boolean {
  return HAS_TOTAL_HEAD.test(essence) && essence.replace(TOTAL_PARTS, '').trim() === '';
}

/** What a line is, by the essence of its description or category, in English or German. */
export function wordingOf(essence: string, isNegative: boolean): Wording {
  const isCarried = CARRIED.test(essence);
  const isReceived = PAYMENT_RECEIVED.test(essence);
  const plain = !isNegative && SAYS_CREDIT.test(essence) ? 'unsigned-credit' : 'charge';
  if (namesTotal(essence)) return 'total';
  if (INCLUDED_TAX.test(essence)) return 'ignore';
  if (!REAL_CHARGE.test(essence)) {
    if (CARRIED_CREDIT.test(essence)) return 'carried-credit';
    if (isCarried) return 'carried';
    if (isReceived || (isNegative && MONEY_MOVED.test(essence))) return 'payment';
    if (TOUCHES_THE_BALANCE.test(essence)) return 'unclear';
  } else if (isReceived || NAMES_A_DEBT.test(essence) || (isCarried && !IS_A_FEE.test(essence))) {
    return 'unclear';
  }
  if (NAMES_A_SUM.test(essence)) return 'subtotal';
  return HAS_TOTAL_HEAD.test(essence) || ONLY_MONEY_WORDS.test(essence) ? 'total-or-product' : plain;
}
