import type { FetchMessageObject } from 'imapflow';
import PostalMime, { type Address, type Email } from 'postal-mime';
import type { MailSummary } from '../../../src/shared/contract/mail';
import { distinctAddresses, joinNameAndAddress, type NamedAddress } from '../../../src/utils/mail-address';
import { idOf, type MessagePlace } from './message-id';
import { mendWindows1252 } from './windows-1252';

export const SUMMARY_HEADERS = ['from', 'to', 'subject', 'date', 'content-type'];
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_LINE_LENGTH = 1000;
const MAX_LISTED_ADDRESSES = 200;

/** One line, without the control and direction characters that can disguise a name or a file's type. */
export function oneLine(text: string): string {
  return mendWindows1252(text.slice(0, MAX_LINE_LENGTH))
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

function instantOf(value: string | Date | undefined): string | undefined {
  const date = new Date(value ?? NaN);
  return date.getUTCFullYear() > 0 && date.getUTCFullYear() < 10_000 ? date.toISOString() : undefined;
}

/** Reads only the headers. Headers past all reason are cut, so that their message still lists. */
export function parseHeaders(source: Uint8Array = Buffer.alloc(0)): Promise<Email> {
  const start = Buffer.from(source.subarray(0, MAX_HEADER_BYTES));
  const end = start.indexOf('\r\n\r\n');
  return PostalMime.parse(end < 0 ? start : start.subarray(0, end + 4));
}

/** What a message's headers say of it. This never changes. */
export interface Heading extends Pick<MailSummary, 'from' | 'to' | 'subject' | 'hasAttachments'> {
  date: string | undefined;
}

export function headingOf(email: Email): Heading {
  const type = email.headers.find(({ key }) => key === 'content-type')?.value ?? '';
  return {
    from: senderOf(email),
    to: addressesOf(email.to),
    subject: oneLine(email.subject ?? ''),
    date: instantOf(email.date),
    // Judged from the outermost type alone, which spares the mail server opening every listed message.
    hasAttachments: /^(multipart\/mixed|application\/|image\/)/i.test(type),
  };
}

export function summarise(place: MessagePlace, heading: Heading, fetched: FetchMessageObject): MailSummary {
  return {
    ...heading,
    id: idOf(place),
    folder: place.folder,
    date: heading.date ?? instantOf(fetched.internalDate) ?? new Date(0).toISOString(),
    seen: fetched.flags?.has('\\Seen') ?? false,
  };
}
