import { once } from 'node:events';
import { connect } from 'node:net';
import type { Check } from '../../../src/shared/contract/admin';
import { SECOND } from '../../utils/durations';
import { isPwned } from '../sign-in/pwned-passwords';
import type { Context } from '../plumbing/context';
import { checkDatabase } from '../plumbing/health';
import { createImapClient } from '../mail/imap-client';
import { authoriseFcm } from '../push/fcm';
import { describeMissingSettings, type Settings } from '../plumbing/settings';
import { smtpTransport } from '../plumbing/smtp';
import { listExpiringAdminTokens } from '../staff/admin-tokens';

const TIMEOUT_MS = 10 * SECOND;

type Probe = (value: string, context: Context) => Promise<unknown>;

async function expectOk(url: string, headers: Record<string, string> = {}): Promise<void> {
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(TIMEOUT_MS) });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`It answered ${response.status} ${response.statusText}`);
}

/** A webhook's receiver acts on what it is sent, so it is only connected to. */
async function expectListener(url: string): Promise<void> {
  const { hostname, port, protocol } = new URL(url);
  const socket = connect(
    Number(port) || (protocol === 'https:' ? 443 : 80),
    hostname.replace(/^\[|\]$/g, ''),
  );
  await once(socket, 'connect', { signal: AbortSignal.timeout(TIMEOUT_MS) }).finally(() => socket.destroy());
}

/** With no password the client gets as far as the greeting and TLS, and then stops by itself. */
async function expectImap(url: string): Promise<void> {
  const client = createImapClient(url, { username: '', password: '', clientAddress: '127.0.0.1' });
  await client.connect().catch((error: unknown) => {
    if (!(error as { authenticationFailed?: boolean }).authenticationFailed) throw error;
  });
  client.close();
}

/** None of these sends a message or moves money. */
const PROBES: [keyof Settings, Probe][] = [
  ['TELECARE_PUBLIC_URL', (url) => expectOk(`${url}/healthz`)],
  [
    'MOLLIE_API_KEY',
    (key, { settings }) =>
      expectOk(`${settings.MOLLIE_API_URL}/v2/payments?limit=1`, { authorization: `Bearer ${key}` }),
  ],
  ['SMTP_URL', (url) => smtpTransport(url).verify()],
  ['TELECARE_WEBHOOK_URL', expectListener],
  ['FCM_CREDENTIALS_FILE', (_file, context) => authoriseFcm(context)],
  ['MAILBOX_IMAP_URL', expectImap],
  ['MAILBOX_SMTP_URL', (url) => smtpTransport(url).verify()],
  ['TELECARE_LISTINGS_URL', (url) => expectOk(url)],
  ['PWNED_PASSWORDS_URL', (url) => isPwned(url, 'password')],
];

async function check(name: string, probe: Promise<unknown>): Promise<Check> {
  try {
    await probe;
    return { name, result: 'ok' };
  } catch (error) {
    const { message, cause } = error as Error;
    return {
      name,
      result: 'failed',
      detail: cause instanceof Error ? `${message}: ${cause.message}` : message,
    };
  }
}

async function checkAdminTokens(context: Context): Promise<Check[]> {
  // The database's own check reports why they cannot be read.
  const expiring = await listExpiringAdminTokens(context).catch(() => []);
  return expiring.map(({ name, expiresAt }) => ({
    name: `admin token ${name}`,
    result: 'failed',
    detail: `It works until ${expiresAt?.slice(0, 10)}. Make a new one, and revoke this one`,
  }));
}

/** Tries each configured service from where the server runs, and names those that are not set up. */
export async function runChecks(context: Context): Promise<Check[]> {
  const { settings } = context;
  const probes = PROBES.filter(([name]) => settings[name]).map(([name, probe]) =>
    check(name, probe(String(settings[name]), context)),
  );
  return [
    ...(await Promise.all([check(`${context.engine.kind} database`, checkDatabase(context)), ...probes])),
    ...(await checkAdminTokens(context)),
    ...describeMissingSettings(settings).map(({ name, effect }): Check => ({
      name,
      result: 'not set',
      detail: effect,
    })),
  ];
}
