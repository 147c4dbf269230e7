import { unescape } from 'node:querystring';
import { compile } from 'html-to-text';
import PostalMime, { type Attachment, type Email } from 'postal-mime';
import type { MailAttachment, MailMessage } from '../../../src/shared/contract/mail';
import { MEGABYTE } from '../../../src/shared/limits';
import { oneLine, parseHeaders } from './headers';
import { sanitiseHtml } from './sanitise-html';
import { mendWindows1252 } from './windows-1252';

const MAX_TEXT_LENGTH = 500_000;
const MAX_HTML_LENGTH = 2_000_000;
/** For all of a message's inline images, counted at each use. The rest are listed as attachments. */
const MAX_INLINE_BYTES = 5 * MEGABYTE;
const PARSER_OPTIONS = { forceRfc822Attachments: true, maxNestingDepth: 50, maxPartCount: 1000 };
const IMAGE_TYPE = /^image\/(png|jpe?g|gif|webp|bmp|avif)$/;
const EXTENSIONS: Partial<Record<string, string>> = {
  'message/rfc822': 'eml',
  'message/delivery-status': 'txt',
  'message/disposition-notification': 'txt',
  'text/rfc822-headers': 'txt',
  'text/calendar': 'ics',
  'text/plain': 'txt',
  'application/octet-stream': 'bin',
};

export interface MailFile {
  readonly name: string;
  readonly type: string;
  readonly content: Uint8Array;
  readonly contentId?: string | undefined;
}

interface ParsedMessage {
  readonly email: Email;
  readonly files: MailFile[];
  readonly partial: boolean;
}

export function safeMediaType(type = ''): string {
  return /^[\w.+-]{1,100}\/[\w.+-]{1,150}$/.test(type) ? type.toLowerCase() : 'application/octet-stream';
}

/** A name that is no path, on any system. */
export function safeFileName(name: string): string {
  return oneLine(name)
    .replace(/[/\\:*?"<>|]/g, '_')
    .replace(/^[. ]+/, '')
    .slice(-120)
    .replace(/\p{Surrogate}/gu, '');
}

/** Some programs declare every file, inline images too, as mere bytes. */
function typeOf({ mimeType, filename }: Attachment): string {
  const declared = safeMediaType(mimeType);
  const named = `image/${filename?.split('.').at(-1)?.toLowerCase().replace('jpg', 'jpeg')}`;
  return declared === safeMediaType() && IMAGE_TYPE.test(named) ? named : declared;
}

function toFile(attachment: Attachment, index: number): MailFile {
  const { filename, content, contentId } = attachment;
  const type = typeOf(attachment);
  const extension = EXTENSIONS[type] ?? /\/([a-z\d]{1,5})$/.exec(type)?.[1] ?? 'bin';
  return {
    name: safeFileName(filename ?? '') || `attachment-${index + 1}.${extension}`,
    type,
    content: new Uint8Array(content as ArrayBuffer),
    contentId: contentId?.replace(/^<|>$/g, ''),
  };
}

/** Of a message that was cut short, or that the parser refuses, this keeps what can be trusted. */
export async function parseMessage(source: Uint8Array, cutShort: boolean): Promise<ParsedMessage> {
  const email = await PostalMime.parse(source, PARSER_OPTIONS).catch(() => undefined);
  if (!email) return { email: await parseHeaders(source), files: [], partial: true };
  return { email, files: cutShort ? [] : email.attachments.map(toFile), partial: cutShort };
}

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    ...['tr', 'td', 'th'].map((selector) => ({ selector, format: 'block' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

export type Content = Pick<
  MailMessage,
  'body' | 'html' | 'hasRemoteImages' | 'attachments' | 'hasAttachments' | 'partial'
>;

export function contentOf({ email, files, partial }: ParsedMessage): Content {
  const { text = '', html: source = '' } = email;
  const byContentId = new Map(files.map((file) => [file.contentId, file]));
  const shown = new Set<MailFile>();
  let room = MAX_INLINE_BYTES;
  function inlineImage(contentId: string): string | undefined {
    // RFC 2392 has the reference percent-encoded, which not every mail program does.
    const file = byContentId.get(contentId) ?? byContentId.get(unescape(contentId));
    if (!file || !IMAGE_TYPE.test(file.type) || file.content.length > room) return undefined;
    room -= file.content.length;
    shown.add(file);
    return `data:${file.type};base64,${Buffer.from(file.content).toString('base64')}`;
  }

  const { html, hasRemoteImages } = sanitiseHtml(
    mendWindows1252(source.slice(0, MAX_HTML_LENGTH)),
    inlineImage,
  );
  const body = text.trim() ? mendWindows1252(text) : htmlToText(html);
  const attachments = files.map((file, index): MailAttachment => {
    const { name, type, content } = file;
    return { id: String(index + 1), name, type, size: content.length, inline: shown.has(file) };
  });
  return {
    body: body.slice(0, MAX_TEXT_LENGTH).trimEnd(),
    html: html || undefined,
    hasRemoteImages,
    attachments,
    hasAttachments: attachments.some(({ inline }) => !inline),
    partial: partial || source.length > MAX_HTML_LENGTH || (!html && body.length > MAX_TEXT_LENGTH),
  };
}
