import { ImapFlow, type ImapFlowError, type ImapFlowOptions } from 'imapflow';
import type { Credentials } from '../../../src/shared/contract/session';
import { MAX_MAIL_MESSAGE_BYTES } from '../../../src/shared/limits';
import { MINUTE, SECOND } from '../../utils/durations';
import { isLoopback } from '../../utils/loopback';

export interface MailLogin extends Credentials {
  /** Where the customer's request came from. */
  readonly clientAddress?: string;
}

/** TLS is required off this machine. */
export function imapOptions(url: string, { username, password, clientAddress }: MailLogin): ImapFlowOptions {
  const { protocol, hostname, port } = new URL(url);
  const secure = protocol === 'imaps:';
  return {
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || (secure ? 993 : 143),
    secure,
    doSTARTTLS: secure ? undefined : !isLoopback(url),
    auth: { user: username, pass: password },
    // A Dovecot that trusts this server then logs and limits the customer's address, not the shared one.
    clientInfo: { name: 'telecare', 'x-originating-ip': clientAddress },
    logger: false,
    disableAutoIdle: true,
    disableCompression: true,
    connectionTimeout: 8 * SECOND,
    greetingTimeout: 8 * SECOND,
    socketTimeout: 10 * MINUTE,
    maxLiteralSize: 2 * MAX_MAIL_MESSAGE_BYTES,
  };
}

export function createImapClient(url: string, login: MailLogin): ImapFlow {
  const client = new ImapFlow(imapOptions(url, login));
  // A broken connection also fails the command in hand, which is where it is dealt with.
  client.on('error', () => undefined);
  return client;
}

/** RFC 5530's codes for a login that the server examined and turned down. */
const WRONG_LOGIN_CODES = ['AUTHENTICATIONFAILED', 'AUTHORIZATIONFAILED', 'EXPIRED'];
const SOUNDS_TEMPORARY = /too many|maximum|limit|temporar|later|unavailable|internal|busy/i;

/** A server that is full, or whose user database is down, also answers a login with NO. */
export function isWrongLogin(error: unknown): boolean {
  const { authenticationFailed, serverResponseCode, responseText = '' } = error as ImapFlowError;
  if (!authenticationFailed) return false;
  return serverResponseCode
    ? WRONG_LOGIN_CODES.includes(serverResponseCode)
    : !SOUNDS_TEMPORARY.test(responseText);
}
