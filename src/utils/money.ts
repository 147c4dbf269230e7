/** Money is a decimal string on the wire ("16.10") and an integer of minor units (1610) in arithmetic. */

// ISO 4217's minor units, which Mollie follows. Intl gives the decimals that people usually show, and
// those differ between runtimes and their versions: stored forints would grow a hundredfold on an update.
const WITHOUT_DECIMALS = /^(BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF)$/;
const WITH_THREE_DECIMALS = /^(BHD|IQD|JOD|KWD|LYD|OMR|TND)$/;

export function currencyDecimals(currency: string): number {
  if (WITHOUT_DECIMALS.test(currency)) return 0;
  return WITH_THREE_DECIMALS.test(currency) ? 3 : 2;
}

export function toDecimal(minor: number, currency: string): string {
  const decimals = currencyDecimals(currency);
  const digits = String(Math.abs(minor)).padStart(decimals + 1, '0');
  const unsigned = decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
  return minor < 0 ? `-${unsigned}` : unsigned;
}

/** Undefined when the text is not an exact amount of the currency: nothing is ever rounded. */
export function parseMinor(decimal: string, currency: string): number | undefined {
  const [, sign, whole, fraction = ''] = /^(-?)(\d+)(?:\.(\d+))?$/.exec(decimal) ?? [];
  const decimals = currencyDecimals(currency);
  if (whole === undefined || /[^0]/.test(fraction.slice(decimals))) return undefined;
  const minor = Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  if (!Number.isSafeInteger(minor)) return undefined;
  return sign && minor !== 0 ? -minor : minor;
}

/** For amounts that the contract has already vouched for. */
export function toMinor(decimal: string, currency: string): number {
  const minor = parseMinor(decimal, currency);
  if (minor === undefined) throw new RangeError(`"${decimal}" is not an amount in ${currency}`);
  return minor;
}

const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(decimal: string, currency: string, locale: string): string {
  const key = `${locale} ${currency}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: currencyDecimals(currency),
    });
  formats.set(key, format);
  return format.format(decimal as `${number}`);
}
