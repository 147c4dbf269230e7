import { generateKeyPair, randomUUID, verify } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import formbody from '@fastify/formbody';
import Fastify, { type FastifyReply } from 'fastify';
import { z } from 'zod';
import type { StandIn, StandInOptions } from './stand-in';

const PROJECT = 'made-up-project';
const TOPIC_MESSAGE_BYTES = 2048;
const TOKEN_MESSAGE_BYTES = 4096;
/** A benchmark sends a million. */
const MESSAGES_KEPT = 10_000;
const STATUS_NAMES: Record<number, string> = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  404: 'NOT_FOUND',
  409: 'ALREADY_EXISTS',
  429: 'RESOURCE_EXHAUSTED',
  500: 'INTERNAL',
  503: 'UNAVAILABLE',
};
const FCM_CODES: Record<number, string> = { 404: 'UNREGISTERED', 429: 'QUOTA_EXCEEDED' };

const Message = z
  .strictObject({
    topic: z
      .string()
      .regex(/^[\w.~%-]+$/)
      .optional(),
    token: z.string().min(1).optional(),
    notification: z.strictObject({ title: z.string(), body: z.string() }).optional(),
    data: z.record(z.string().regex(/^(?!from$|message_type$|google|gcm)/), z.string()).optional(),
    android: z
      .looseObject({
        ttl: z
          .string()
          .regex(/^\d+(\.\d+)?s$/)
          .optional(),
        notification: z.looseObject({ tag: z.string().optional() }).optional(),
      })
      .optional(),
    apns: z.looseObject({ headers: z.record(z.string(), z.string()).optional() }).optional(),
  })
  .refine(
    ({ topic, token }) => (topic === undefined) !== (token === undefined),
    'Name one topic or one token.',
  );

export interface Fcm extends StandIn {
  /** The first messages that were accepted. */
  readonly sent: z.infer<typeof Message>[];
  /** How many were accepted in all. */
  count(): number;
  /** Each registration token's topics. */
  readonly subscriptions: Map<string, Set<string>>;
  /** Tokens of apps that were uninstalled. */
  readonly unregistered: Set<string>;
  /** Each coming call takes the first of these, until none is left. */
  readonly faults: ({ status: number; retryAfter?: number } | 'hang')[];
}

function refuse(reply: FastifyReply, code: number, message: string): FastifyReply {
  const errorCode = FCM_CODES[code] ?? STATUS_NAMES[code];
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return reply.code(code).send({ error: { code, message, status: STATUS_NAMES[code], details } });
}

/** FCM HTTP v1, and the OAuth endpoint that trades a service account's signed assertion for a token. */
export async function startFcm({ print }: StandInOptions): Promise<Fcm> {
  const { publicKey, privateKey } = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  let accepted = 0;
  const state: Omit<Fcm, keyof StandIn> = {
    sent: [],
    count: () => accepted,
    subscriptions: new Map(),
    unregistered: new Set(),
    faults: [],
  };
  const server = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 4096 } });
  await server.register(formbody);

  server.post<{ Body: { grant_type?: string; assertion?: string } }>('/token', ({ body }, reply) => {
    const [header = '', claims = '', signature = ''] = (body.assertion ?? '').split('.');
    const valid =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      verify('sha256', Buffer.from(`${header}.${claims}`), publicKey, Buffer.from(signature, 'base64url')) &&
      /auth\/(firebase\.messaging|cloud-platform)/.test(Buffer.from(claims, 'base64url').toString());
    if (!valid) return reply.code(400).send({ error: 'invalid_grant', error_description: 'Invalid JWT.' });
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 };
  });

  server.addHook<{ Params: { token?: string } }>('preHandler', async (request, reply) => {
    if (request.url === '/token') return undefined;
    if (request.headers.authorization !== `Bearer ${accessToken}`)
      return refuse(reply, 401, 'Invalid credentials.');
    const fault = state.faults.shift();
    if (fault === 'hang') return reply.hijack();
    if (fault?.retryAfter !== undefined) reply.header('retry-after', fault.retryAfter);
    if (fault) return refuse(reply, fault.status, 'A fault that was asked for.');
    if (state.unregistered.has(request.params.token ?? ''))
      return refuse(reply, 404, 'Entity was not found.');
    return undefined;
  });

  server.post<{ Body: { message?: unknown } }>(
    `/v1/projects/${PROJECT}/messages::send`,
    ({ body }, reply) => {
      const { data: message, error } = Message.safeParse(body.message);
      if (!message) return refuse(reply, 400, z.prettifyError(error));
      if (state.unregistered.has(message.token ?? '')) return refuse(reply, 404, 'Entity was not found.');
      if (
        Buffer.byteLength(JSON.stringify(message)) >
        (message.topic ? TOPIC_MESSAGE_BYTES : TOKEN_MESSAGE_BYTES)
      )
        return refuse(reply, 400, 'Message is too big.');
      if (++accepted <= MESSAGES_KEPT) state.sent.push(message);
      print(`Push to ${message.topic ?? 'one phone'}: ${message.notification?.title ?? ''}`);
      return { name: `projects/${PROJECT}/messages/${accepted}` };
    },
  );

  const subscriptions = `/v1/projects/${PROJECT}/registrations/:token/topicSubscriptions`;
  server.post<{ Params: { token: string }; Querystring: { topic_name: string } }>(
    subscriptions,
    ({ params, query }, reply) => {
      const topics = state.subscriptions.get(params.token) ?? new Set();
      if (topics.has(query.topic_name)) return refuse(reply, 409, 'The subscription exists.');
      state.subscriptions.set(params.token, topics.add(query.topic_name));
      return {};
    },
  );
  server.delete<{ Params: { token: string; topic: string }; Querystring: { allow_missing?: string } }>(
    `${subscriptions}/:topic`,
    ({ params, query }, reply) => {
      const existed = state.subscriptions.get(params.token)?.delete(params.topic);
      return existed || query.allow_missing === 'true' ? {} : refuse(reply, 404, 'No such subscription.');
    },
  );

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const folder = await mkdtemp(join(tmpdir(), 'telecare-fcm-'));
  const credentialsFile = join(folder, 'service-account.json');
  const account = {
    type: 'service_account',
    project_id: PROJECT,
    client_email: 'push@made-up-project.example',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  await writeFile(credentialsFile, JSON.stringify(account));
  return {
    ...state,
    settings: { FCM_API_URL: url, FCM_CREDENTIALS_FILE: credentialsFile },
    async close() {
      await server.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
