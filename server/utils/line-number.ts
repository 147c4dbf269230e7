import { getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

const DIALLED = /^\(?\+?[\d\s()/.\-‐-―]+$/;

/**
 * The one form in which a line's number is stored and compared: E.164 for a telephone number however
 * it was written, and the text in capitals for anything else, such as a contract number.
 */
export function canonicalLineNumber(written: string, country: string): string {
  const text = written.normalize('NFKC').trim();
  if (!DIALLED.test(text)) return text.toUpperCase().replace(/\s+/g, ' ');

  const digits = text.replace('(0)', '').replace(/[^\d+]/g, '');
  // The library takes some 50 µs a number, which a bill file of millions of rows would feel.
  if (digits.startsWith('+')) return digits;

  const home = isSupportedCountry(country) ? country : undefined;
  // Networks write a mobile number with its country code and without the plus.
  if (home && digits.startsWith(getCountryCallingCode(home))) {
    const international = parsePhoneNumberFromString(`+${digits}`);
    if (international?.getType() === 'MOBILE') return international.number;
  }

  const phone = parsePhoneNumberFromString(digits, home);
  if (!phone?.isValid()) return digits;
  // Bare digits may be a contract number that only resembles a landline without its trunk prefix.
  const isPhone =
    digits !== phone.nationalNumber ||
    phone.getType() === 'MOBILE' ||
    digits === phone.formatNational().replace(/\D/g, '');
  return isPhone ? phone.number : digits;
}

/** A canonical number in groups, as people write it. */
export function displayLineNumber(number: string): string {
  const phone = /^\+\d+$/.test(number) ? parsePhoneNumberFromString(number) : undefined;
  return phone?.number === number ? phone.formatInternational() : number;
}
