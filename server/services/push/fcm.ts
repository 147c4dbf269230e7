import { readFile } from 'node:fs/promises';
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
    .then((json) => ServiceAccount.parse(JSON.parse(json)))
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
  const response = await fetch(`${context.settings.FCM_API_URL}/v1/projects/${projectId}/${path}`, {
    method,
    headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const reply: unknown = await response.json().catch(() => undefined);
  if (response.ok) return;
  const error = ErrorReply.safeParse(reply).data?.error;
  const code = error?.details.find((detail) => detail.errorCode)?.errorCode ?? error?.status ?? 'UNKNOWN';
  throw new FcmError(
    response.status,
    code,
    error?.message ?? '',
    retryAfterMs(response.status, response.headers.get('retry-after')),
  );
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
