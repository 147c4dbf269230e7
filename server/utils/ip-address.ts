import ipaddr from 'ipaddr.js';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

/** Only the usual spellings: the library alone would also read "1" or "010.1" as an address. */
function parseAddress(text: string): Address | undefined {
  const usual = ipaddr.IPv4.isValidFourPartDecimal(text) || ipaddr.IPv6.isValid(text);
  return usual ? ipaddr.process(text) : undefined;
}

/** A range is an address, or one with a prefix length. */
export function isInRanges(text: string, ranges: readonly string[]): boolean {
  const address = parseAddress(text);
  return ranges.some((range) => {
    const [base, bits] = range.includes('/') ? ipaddr.parseCIDR(range) : [ipaddr.process(range)];
    return address?.kind() === base.kind() && address.match(base, bits ?? base.toByteArray().length * 8);
  });
}

export interface NetworkAddress {
  /** An IPv4 address, or the /64 of an IPv6 one: what a mobile network hands to one phone. */
  network: string;
  /** The IPv6 address within that network. */
  host: string | null;
}

/** One spelling for an address or an IPv6 /64 prefix. Undefined for anything else. */
export function toNetworkAddress(text: string): NetworkAddress | undefined {
  const isPrefix = text.endsWith('/64');
  const address = parseAddress(isPrefix ? text.slice(0, -3) : text);
  if (address instanceof ipaddr.IPv6) {
    const groups = address.parts.map((part) => part.toString(16));
    return { network: `${groups.slice(0, 4).join(':')}::/64`, host: isPrefix ? null : groups.join(':') };
  }
  return address && !isPrefix ? { network: address.toString(), host: null } : undefined;
}
