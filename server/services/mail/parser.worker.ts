import { runInNewContext } from 'node:vm';
import type { MailMessage } from '../../../src/shared/contract/mail';
import { SECOND } from '../../utils/durations';
import { addressesOf, headingOf, type Heading } from './headers';
import { contentOf, parseMessage, type Content, type MailFile } from './parse-message';

/** Real HTML takes milliseconds. Contrived HTML can keep a sanitiser busy for hours. */
const HTML_TIME_MS = 4 * SECOND;

export interface Download {
  readonly source: Uint8Array;
  readonly cutShort: boolean;
}

export interface View {
  readonly heading: Heading;
  readonly content: Content & Pick<MailMessage, 'cc' | 'replyTo'>;
}

export async function view({ source, cutShort }: Download): Promise<View> {
  const parsed = await parseMessage(source, cutShort);
  const { email } = parsed;
  let content: Content;
  try {
    // Only for its timeout, which can stop synchronous code. The code that runs is this module's own.
    content = runInNewContext(
      'run()',
      { run: () => contentOf(parsed) },
      { timeout: HTML_TIME_MS },
    ) as Content;
  } catch {
    content = contentOf({ ...parsed, email: { ...email, html: undefined }, partial: true });
  }
  return {
    heading: headingOf(email),
    content: { ...content, cc: addressesOf(email.cc), replyTo: addressesOf(email.replyTo) },
  };
}

export async function files({ source, cutShort }: Download): Promise<MailFile[]> {
  return (await parseMessage(source, cutShort)).files;
}
