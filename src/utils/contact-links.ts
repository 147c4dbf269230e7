/** The "(0)" in "+49 (0)30 …" is dialled only at home, and never after the country code. */
export function dialLink(phone: string): string {
  return `tel:${phone.replace(/^(\(?(?:\+|00)\d+\)?\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

/** A web address as people say it. */
export function shortAddress(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '').replace(/\/$/, '');
}
