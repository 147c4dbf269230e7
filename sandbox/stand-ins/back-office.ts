import { randomBytes } from 'node:crypto';
import Fastify from 'fastify';
import { Webhook } from 'standardwebhooks';
import type { StandIn, StandInOptions } from './stand-in';

export interface ReceivedEvent {
  id: string;
  type: string;
  timestamp: string;
  data: Record<string, unknown>;
}

export interface BackOffice extends StandIn {
  /** Every delivery that was accepted, repeats included. */
  readonly received: ReceivedEvent[];
  /** While this gives a status, deliveries are refused with it. */
  refuse: () => number | undefined | Promise<number | undefined>;
  /** A listener that throws makes the delivery fail, so that it is sent again. */
  on(type: string, listener: (event: ReceivedEvent) => unknown): void;
}

/** The operator's own systems: they take signed webhooks, checked by the Standard Webhooks library. */
export async function startBackOffice({ print }: StandInOptions): Promise<BackOffice> {
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  const listeners: { type: string; listener: (event: ReceivedEvent) => unknown }[] = [];
  const server = Fastify({ forceCloseConnections: true });
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );
  server.post<{ Body: string }>('/webhook', async (request, reply) => {
    const headers = request.headers as Record<string, string>;
    const refusal = await office.refuse();
    if (refusal) return reply.code(refusal).send();
    const message = new Webhook(secret).verify(request.body, headers) as Omit<ReceivedEvent, 'id'>;
    const event = { ...message, id: headers['webhook-id'] ?? '' };
    for (const { type, listener } of listeners) if (type === event.type) await listener(event);
    office.received.push(event);
    print(`Webhook ${event.type}: ${JSON.stringify(event.data)}`);
    return reply.code(204).send();
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const office: BackOffice = {
    received: [],
    refuse: () => undefined,
    on: (type, listener) => void listeners.push({ type, listener }),
    settings: { TELECARE_WEBHOOK_URL: `${url}/webhook`, TELECARE_WEBHOOK_SECRET: secret },
    close: () => server.close(),
  };
  return office;
}
