import type { FetchMessageObject } from 'imapflow';
import PostalMime, { type Address, type Email } from 'postal-mime';
import type { MailSummary } from '../../../src/shared/contract/mail';
import { distinctAddresses, joinNameAndAddress, type NamedAddress } from '../../../src/utils/mail-address';
import { idOf, type MessagePlace } from './folders';

export const SUMMARY_HEADERS = ['from', 'to', 'subject', 'date', 'content-type'];
const MAX_HEADER_BYTES = 256 * 1024;
const MAX_LINE_LENGTH = 1000;
const MAX_LISTED_ADDRESSES = 200;

/** One line, without the control and direction characters that can disguise a name or a file's type. */
export function oneLine(text: string): string {
  return text
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
    .trim();
}

function membersOf(addresses: Address[]): NamedAddress[] {
  return addresses.flatMap((entry) => entry.group ?? [entry]);
}

export function addressesOf(addresses: Address[] = []): string[] {
  const all = membersOf(addresses).map(({ address }) => oneLine(address));
  return distinctAddresses(all.filter(Boolean)).slice(0, MAX_LISTED_ADDRESSES);
}

function senderOf({ from }: Email): string {
  if (!from) return '';
  const { name, address } = membersOf([from])[0] ?? { name: from.name, address: '' };
  return joinNameAndAddress({ name: oneLine(name), address: oneLine(address) });
}

/** The date that the message states, else that of its arrival. */
function dateOf(email: Email, { internalDate }: FetchMessageObject): string {
  const dates = [email.date, internalDate].map((value) => new Date(value ?? NaN));
  const date = dates.find(
    (candidate) => candidate.getUTCFullYear() > 0 && candidate.getUTCFullYear() < 10_000,
  );
  return (date ?? new Date(0)).toISOString();
}

/** Reads only the headers. Headers past all reason are cut, so that their message still lists. */
export function parseHeaders(source: Buffer = Buffer.alloc(0)): Promise<Email> {
  const start = source.subarray(0, MAX_HEADER_BYTES);
  const end = start.indexOf('\r\n\r\n');
  return PostalMime.parse(end < 0 ? start : start.subarray(0, end + 4));
}

export function summarise(place: MessagePlace, email: Email, fetched: FetchMessageObject): MailSummary {
  const type = email.headers.find(({ key }) => key === 'content-type')?.value ?? '';
  return {
    id: idOf(place),
    folder: place.folder,
    from: senderOf(email),
    to: addressesOf(email.to),
    subject: oneLine(email.subject ?? ''),
    date: dateOf(email, fetched),
    seen: fetched.flags?.has('\\Seen') ?? false,
    // Judged from the outermost type alone, which spares the mail server opening every listed message.
    hasAttachments: /^(multipart\/mixed|application\/|image\/)/i.test(type),
  };
}
