import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import type { JWT } from 'google-auth-library';
import { z } from 'zod';
import { SECOND } from '../../utils/durations';
import { retryAfterMs } from '../../utils/retry-after';
import { perServer, type Context } from '../plumbing/context';

const TIMEOUT_MS = 10 * SECOND;
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const ServiceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

const ErrorReply = z.object({
  error: z.object({
    status: z.string(),
    message: z.string().default(''),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

/** FCM answered, with a refusal. A network failure or a timeout is thrown as it comes. */
export class FcmError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    /** How long FCM asks us to wait. */
    readonly waitMs: number | undefined,
  ) {
    super(`FCM answered ${status} ${code} ${detail}`.trim());
  }
}

interface Credentials {
  projectId: string;
  client: JWT;
}

async function loadCredentials(file: string): Promise<Credentials> {
  // A syntax error would quote the file, and with it the key.
  const account = await readFile(file, 'utf8')
    .then((text) => ServiceAccount.parse(JSON.parse(text)))
    .catch(() => Promise.reject(new Error('FCM_CREDENTIALS_FILE is not a readable service account file')));
  const { JWT } = await import('google-auth-library');
  const client = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: [SCOPE],
    // The library ignores the file's `token_uri`, and has no timeout of its own.
    transporterOptions: {
      fetchImplementation: (_url, init) =>
        fetch(account.token_uri, { ...init, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) }),
    },
  });
  return { projectId: account.project_id, client };
}

const loaded = perServer((): { credentials?: Credentials } => ({}));

/** Signs in to Google with the service account. Tokens are reused until they expire. */
export async function authoriseFcm(context: Context): Promise<{ projectId: string; token: string }> {
  const file = context.settings.FCM_CREDENTIALS_FILE ?? '';
  const { projectId, client } = (loaded(context).credentials ??= await loadCredentials(file));
  return { projectId, token: (await client.getAccessToken()).token ?? '' };
}

async function call(context: Context, method: string, path: string, body?: object): Promise<void> {
  const { projectId, token } = await authoriseFcm(context);
  const url = `${context.settings.FCM_API_URL}/v1/projects/${projectId}/${path}`;
  const headers = { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) };
  // Bill day sends a million of these, and `fetch` costs several times as much for each.
  const sent = (url.startsWith('https:') ? https : http).request(url, { method, headers });
  const timer = setTimeout(() => sent.destroy(new Error('FCM did not answer in time')), TIMEOUT_MS);
  try {
    const [response] = (await once(sent.end(body && JSON.stringify(body)), 'response')) as [
      http.IncomingMessage,
    ];
    // From here on, a failure surfaces as the reply is read.
    sent.on('error', () => undefined);
    const { statusCode: status = 0 } = response;
    if (status < 300) return await finished(response.resume());
    const error = ErrorReply.safeParse(await json(response).catch(() => undefined)).data?.error;
    const code = error?.details.find((detail) => detail.errorCode)?.errorCode ?? error?.status ?? 'UNKNOWN';
    throw new FcmError(
      status,
      code,
      error?.message ?? '',
      retryAfterMs(status, response.headers['retry-after']),
    );
  } finally {
    clearTimeout(timer);
  }
}

export function sendMessage(context: Context, message: object): Promise<void> {
  return call(context, 'POST', 'messages:send', { message });
}

/** Safe to repeat, in both directions. */
export async function setSubscription(
  context: Context,
  token: string,
  topic: string,
  wanted: boolean,
): Promise<void> {
  const subscriptions = `registrations/${encodeURIComponent(token)}/topicSubscriptions`;
  if (!wanted) return call(context, 'DELETE', `${subscriptions}/${topic}?allow_missing=true`);
  try {
    await call(context, 'POST', `${subscriptions}?topic_name=${topic}`, {});
  } catch (error) {
    if (!(error instanceof FcmError && error.status === 409)) throw error;
  }
}
