import { Info } from 'luxon';

const MONTHS = Info.months('short', { locale: 'en-US' });
const DAYS_OF_MONTH = new RegExp(`(?:\\[|\\b(?:${MONTHS.join('|')}) )\\d\\d?-\\d\\d?`, 'g');
/** French, Spanish and Italian. The library would take `Di` and `Do` for German, and `Mar` for March. */
const ROMANCE_DAYS = Object.entries({
  Mo: 'lu|lun|lundi|lunes|luned[iì]',
  Tu: 'ma|mar|mardi|martes|marted[iì]',
  We: 'me|mer|mercredi|mi|mi[eé]|mi[eé]rcoles|mercoled[iì]',
  Th: 'je|jeu|jeudi|ju|jue|jueves|gi|gio|gioved[iì]',
  Fr: 've|ven|vendredi|vi|vie|viernes|venerd[iì]',
  Sa: 'sam|samedi|s[aá]b|s[aá]bados?|sabato',
  Su: 'di|dim|dimanche|do|dom|domingos?|domenica',
}).map(([day, names]) => [day, new RegExp(`(?<!\\p{L})(?:${names})(?!\\p{L})\\.?`, 'giu')] as const);
const IS_ROMANCE =
  /\b(?:lun?|lun(?:di|es|ed[iì])|mar(?:di|tes|ted[iì])|ven|vie)(?!\p{L})|\bmar\.? ?- ?s[aá][mb]/iu;

function respellTimes(text: string): string {
  return (
    text
      .replace(/\b(?:12 ?)?noon\b/gi, '12:00')
      // In "10-7pm", ten at night would come after the close.
      .replace(
        /(?<![\d:.])(\d\d?)([:.]\d\d)?(?= ?(?:-|to) ?(\d\d?)(?:[:.]\d\d)? ?p\.?m\b)/gi,
        (open, hour: string, _: unknown, close: string) =>
          Number(hour) < 12 && Number(hour) >= Number(close) ? `${open}am` : open,
      )
      .replace(
        /\b(\d\d?)(?:[:.](\d\d))? ?([ap])\.?m\b\.?/gi,
        (_, hour: string, minute: string | undefined, half: string) =>
          `${String((Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0)).padStart(2, '0')}:${minute ?? '00'}`,
      )
      .replace(/(?<![\d:.h])(\d\d?)(?= ?- ?\d\d?h)/g, '$1h')
      .replace(
        /(?<![\d:.h])([01]?\d|2[0-3])h([0-5]\d)?\b/g,
        (_, hour: string, minute: string | undefined) => `${hour.padStart(2, '0')}:${minute ?? '00'}`,
      )
      .replace(/\b([01]\d)([0-5]\d) ?- ?([0-2]\d)([0-5]\d)\b/g, '$1:$2-$3:$4')
      .replace(/(\d\d?:\d\d):00\b/g, '$1')
  );
}

function respellDays(text: string): string {
  const ranges = text.replace(/ (?:thru|through) /gi, '-').replace(/\bL ?(?:-|a) ?V\b/gi, 'Mo-Fr');
  if (!IS_ROMANCE.test(ranges)) return ranges;
  return ROMANCE_DAYS.reduce((rules, [day, spellings]) => rules.replace(spellings, day), ranges)
    .replace(/ (?:a|à|au) /g, '-')
    .replace(/ (?:y|et|e) /g, ',');
}

/** After a semicolon, OpenStreetMap's syntax would let the afternoon replace the morning, or hold on every day. */
function joinSplitDays(text: string): string {
  return text
    .replace(/(?<=:\d\d) ?[;/] ?(?=\d\d?:\d\d ?-)/g, ',')
    .replace(
      /(?<=^|; ?)([A-Za-z][A-Za-z,-]{1,30}) (\d\d:\d\d-(\d\d:\d\d)); ?\1 (?=(\d\d:\d\d))/g,
      (rules, days: string, first: string, close: string, reopen: string) =>
        close <= reopen ? `${days} ${first},` : rules,
    );
}

/** Rewrites the common spellings that the library refuses or misreads. */
export function respell(written: string): string {
  const text = written
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/ ?\|\| ?"[^"]*"(?=$|;)/, '')
    .replace(/\s*(?:\n|(?<!\|)\|(?!\|))\s*/g, '; ')
    .replace(
      /\b(\d{4})-(0[1-9]|1[0-2])-(\d\d)\b/g,
      (_, year: string, month: string, day: string) => `${year} ${MONTHS[Number(month) - 1] ?? ''} ${day}`,
    );
  return joinSplitDays(respellDays(respellTimes(text)));
}

/** "9-5", "9:00-9:00", "8-10" and "1:00-5:00" may be on a twelve-hour clock. Days of a month are no times. */
function mayBeTwelveHour(rules: string): boolean {
  const spans = rules
    .replace(DAYS_OF_MONTH, '')
    .matchAll(/(?<![\d:.])(\d\d?)([:.]\d\d)? ?(?:-|to|bis) ?([1-9]|1[01])(?!\d)([:.]\d\d| ?Uhr)?/g);
  return [...spans].some(([, open, minutes, close, suffix]) => {
    const [from, to] = [Number(open), Number(close)];
    const isBare = minutes === undefined && suffix === undefined;
    return from <= 12 && (isBare || (to < 10 && (to <= from || from < 4)));
  });
}

/** Whether respelt rules have two readings, or depend on the sun. A lone `T`, `S` or `L` may be several days. */
export function isUncertain(rules: string): boolean {
  return mayBeTwelveHour(rules) || /sunrise|sunset|dawn|dusk|(?<![\p{L}\d])[djlstvx](?!\p{L})/iu.test(rules);
}
