import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import type { EventQuery, OperatorEvent } from '../../../src/shared/contract/admin';
import type { List } from '../../../src/shared/contract/common';
import type { Db } from '../../storage/database';
import {
  findEvent,
  insertEvent,
  recordDelivery,
  selectEvents,
  type EventRow,
} from '../../storage/events/events.queries';
import { SECOND } from '../../utils/durations';
import { readCursor, toPage } from '../../utils/paging';
import { found, notConfigured } from '../../utils/refusal';
import type { Context, Job } from '../plumbing/context';
import type { EventData } from './event-types';

const DELIVERY_TIMEOUT_MS = 15 * SECOND;

async function post(url: string, secret: string, event: EventRow): Promise<void> {
  const body = JSON.stringify({
    type: event.type,
    timestamp: event.createdAt.toISOString(),
    data: event.data,
  });
  // The receiver checks this against its own clock.
  const sentAt = new Date();
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': event.messageId,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND)),
      'webhook-signature': new Webhook(secret).sign(event.messageId, sentAt, body),
    },
    body,
    redirect: 'manual',
    signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The webhook answered ${response.status}`);
}

export const deliverEvent: Job<{ eventId: number }> = {
  name: 'deliver-event',
  // About three days in all.
  retry: { limit: 80, delaySeconds: 2, maxDelaySeconds: 3600 },
  async run(context, { eventId }) {
    const { TELECARE_WEBHOOK_URL: url, TELECARE_WEBHOOK_SECRET: secret } = context.settings;
    const event = await findEvent(context.db, eventId);
    if (!event || !url || !secret) return;
    try {
      await post(url, secret, event);
    } catch (error) {
      const { message, cause } = error as Error;
      await recordDelivery(context.db, eventId, {
        lastError: cause instanceof Error ? cause.message : message,
      });
      throw error;
    }
    await recordDelivery(context.db, eventId, { deliveredAt: context.now(), lastError: null });
  },
};

/** Tells the operator's systems, at least once, if and only if the transaction commits. */
export async function emitEvent<Type extends keyof EventData>(
  context: Context,
  trx: Db,
  type: Type,
  data: EventData[Type],
): Promise<void> {
  const eventId = await insertEvent(trx, {
    messageId: randomUUID(),
    type,
    data: { ...data },
    createdAt: context.now(),
  });
  if (context.settings.TELECARE_WEBHOOK_URL) await context.jobs.enqueue(trx, deliverEvent, { eventId });
}

export async function redeliverEvent(context: Context, eventId: number): Promise<void> {
  if (!context.settings.TELECARE_WEBHOOK_URL) throw notConfigured('TELECARE_WEBHOOK_URL');
  found(await findEvent(context.db, eventId));
  await context.jobs.enqueue(context.db, deliverEvent, { eventId });
}

export async function listEvents(context: Context, query: EventQuery): Promise<List<OperatorEvent>> {
  const { cursor, limit, undelivered } = query;
  const rows = await selectEvents(context.db, {
    beforeId: readCursor(cursor, z.int()),
    undelivered,
    limit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    (row) => row.id,
    (row) => ({
      id: String(row.id),
      type: row.type,
      timestamp: row.createdAt.toISOString(),
      data: row.data,
      deliveredAt: row.deliveredAt?.toISOString(),
      lastError: row.lastError ?? undefined,
    }),
  );
}
