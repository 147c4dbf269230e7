/** Money is a decimal string on the wire ("16.10") and an integer of minor units (1610) in arithmetic. */

const decimalsByCurrency = new Map<string, number>();

export function currencyDecimals(currency: string): number {
  let decimals = decimalsByCurrency.get(currency);
  if (decimals === undefined) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    decimals = format.resolvedOptions().maximumFractionDigits ?? 2;
    decimalsByCurrency.set(currency, decimals);
  }
  return decimals;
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
  const format = formats.get(key) ?? new Intl.NumberFormat(locale, { style: 'currency', currency });
  formats.set(key, format);
  return format.format(decimal as `${number}`);
}
