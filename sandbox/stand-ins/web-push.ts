import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  hkdfSync,
  randomBytes,
  randomUUID,
  verify,
  type ECDH,
} from 'node:crypto';
import Fastify from 'fastify';
import type { WebPushSubscription } from '../../src/shared/contract/push';
import type { StandIn, StandInOptions } from './stand-in';

interface Browser {
  ecdh: ECDH;
  auth: Buffer;
  serverKey: string;
}

export interface WebPush extends StandIn {
  /** What browsers were handed, decrypted. */
  readonly received: { endpoint: string; topic: unknown; payload: unknown }[];
  /** Each coming call is answered with the first of these statuses, until none is left. */
  readonly faults: number[];
  /** As `pushManager.subscribe({ applicationServerKey })` does. */
  subscribe(serverKey: string): WebPushSubscription;
}

/** RFC 8292: a token for this service, signed by the key that the browser subscribed with. */
function isAuthorised(header: string, serverKey: string, origin: string): boolean {
  const [, head = '', claims = '', signature = '', key] =
    /^vapid t=(.+)\.(.+)\.(.+), ?k=(.+)$/.exec(header) ?? [];
  if (key !== serverKey) return false;
  const point = Buffer.from(key, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString('base64url'));
  const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const signer = { key: publicKey, dsaEncoding: 'ieee-p1363' } as const;
  if (!verify('sha256', Buffer.from(`${head}.${claims}`), signer, Buffer.from(signature, 'base64url')))
    return false;
  const { aud, exp } = JSON.parse(Buffer.from(claims, 'base64url').toString()) as {
    aud: string;
    exp: number;
  };
  return aud === origin && exp * 1000 > Date.now();
}

/** RFC 8291: a header of salt, record size and the sender's key, then one padded record. */
function decrypt(body: Buffer, { ecdh, auth }: Browser): string {
  const salt = body.subarray(0, 16);
  const senderKey = body.subarray(21, 21 + body.readUInt8(20));
  const record = body.subarray(21 + senderKey.length);
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), ecdh.getPublicKey(), senderKey]);
  const material = Buffer.from(hkdfSync('sha256', ecdh.computeSecret(senderKey), auth, info, 32));
  const derive = (name: string, bytes: number): Buffer =>
    Buffer.from(hkdfSync('sha256', material, salt, `Content-Encoding: ${name}\0`, bytes));
  const cipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12));
  cipher.setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([cipher.update(record.subarray(0, -16)), cipher.final()]);
  return padded.subarray(0, padded.lastIndexOf(2)).toString();
}

/** A browser maker's push service (RFC 8030), and the browsers behind it. */
export async function startWebPush({ print }: StandInOptions): Promise<WebPush> {
  const browsers = new Map<string, Browser>();
  const received: WebPush['received'] = [];
  const faults: number[] = [];
  const server = Fastify({ forceCloseConnections: true, bodyLimit: 4096 });
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  server.post<{ Body: Buffer }>('/push/:id', ({ url, headers, body }, reply) => {
    const endpoint = origin + url;
    const browser = browsers.get(endpoint);
    const fault = faults.shift();
    if (fault !== undefined || !browser) return reply.code(fault ?? 404).send();
    if (!isAuthorised(headers.authorization ?? '', browser.serverKey, origin)) return reply.code(403).send();
    const { ttl = '', topic = '' } = headers;
    const isWellFormed =
      /^\d+$/.test(String(ttl)) &&
      /^[\w-]{0,32}$/.test(String(topic)) &&
      headers['content-encoding'] === 'aes128gcm';
    if (!isWellFormed) return reply.code(400).send();
    received.push({ endpoint, topic, payload: JSON.parse(decrypt(body, browser)) });
    print('Push to one browser');
    return reply.code(201).send();
  });
  const origin: string = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    received,
    faults,
    subscribe(serverKey) {
      const browser = { ecdh: createECDH('prime256v1'), auth: randomBytes(16), serverKey };
      const endpoint = `${origin}/push/${randomUUID()}`;
      browsers.set(endpoint, browser);
      return {
        endpoint,
        keys: { p256dh: browser.ecdh.generateKeys('base64url'), auth: browser.auth.toString('base64url') },
      };
    },
    settings: { WEB_PUSH_URL: origin },
    close: () => server.close(),
  };
}
