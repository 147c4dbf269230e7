const ATOM = /[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+/u.source;
const LABEL = /[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}-]{0,61}[\p{L}\p{M}\p{N}])?/u.source;
const LOCAL_PART = new RegExp(`^${ATOM}(?:\\.${ATOM})*$`, 'u');
const DOMAIN = new RegExp(`^(?:${LABEL}\\.)+(?!\\d+$)${LABEL}$`, 'u');
const MAX_ADDRESS_LENGTH = 254;
const MAX_LOCAL_PART_LENGTH = 64;

export function isLocalPart(text: string): boolean {
  return text.length <= MAX_LOCAL_PART_LENGTH && LOCAL_PART.test(text);
}

/** The addresses that people use: letters of any script, but no quoted names and no bare hosts. */
export function isMailAddress(text: string): boolean {
  if (text.length > MAX_ADDRESS_LENGTH) return false;
  const [local = '', domain = '', ...more] = text.split('@');
  return more.length === 0 && isLocalPart(local) && DOMAIN.test(domain);
}

export interface NamedAddress {
  name: string;
  address: string;
}

export function joinNameAndAddress({ name, address }: NamedAddress): string {
  return name ? `${name} <${address}>` : address;
}

/** The last brackets count, so that a name such as `Bank <care@bank.example>` cannot pose as the address. */
export function splitNameAndAddress(text: string): NamedAddress {
  const open = text.lastIndexOf('<');
  if (open < 0 || !text.endsWith('>')) return { name: '', address: text };
  return { name: text.slice(0, open).trim(), address: text.slice(open + 1, -1).trim() };
}

export function distinctAddresses(addresses: readonly string[]): string[] {
  const seen = new Set<string>();
  return addresses.filter((address) => seen.size < seen.add(address.toLowerCase()).size);
}

export interface Recipients {
  addresses: string[];
  /** The entries that are no address, as they were typed. */
  invalid: string[];
}

function addressesIn(entry: string): string[] {
  const { name, address } = splitNameAndAddress(entry);
  // Taking only the brackets of `a@x.example <b@x.example>` would silently lose a recipient.
  const isPlainName = !name.includes('@') || name === address || /^"[^"]*"$/.test(name);
  return isPlainName ? address.split(/ +/) : [];
}

/** Reads a list as typed or pasted: parted by commas, semicolons or spaces, with or without names. */
export function parseRecipients(text: string): Recipients {
  const addresses: string[] = [];
  const invalid: string[] = [];
  for (const [part] of text.matchAll(/(?:"[^"]{0,200}"|[^,;]){1,1000}/g)) {
    const entry = part.trim();
    if (!entry) continue;
    const found = /\p{Cc}/u.test(entry) ? [] : addressesIn(entry);
    if (found.length > 0 && found.every(isMailAddress)) addresses.push(...found);
    else invalid.push(entry);
  }
  return { addresses: distinctAddresses(addresses), invalid };
}
