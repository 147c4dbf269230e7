import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { AuditEntry, AuditQuery } from '../../../src/shared/contract/admin';
import type { List } from '../../../src/shared/contract/common';
import {
  insertAuditEntry,
  selectAuditEntries,
  setAuditStatus,
  type AuditRow,
  type AuditSubject,
} from '../../storage/staff/audit-log.queries';
import { MINUTE } from '../../utils/durations';
import { rowId } from '../../utils/ids';
import { readCursor, toPage } from '../../utils/paging';
import { normaliseUsername } from '../../utils/username';
import { perServer, type Context } from '../plumbing/context';
import type { Staff } from './staff';

export type { AuditSubject };

export interface AuditedRequest {
  method: string;
  path: string;
  subject: AuditSubject | undefined;
  reason?: string | undefined;
}

/** A screen that stays open asks again every few seconds, which is still one look. */
const SAME_LOOK_MS = 5 * MINUTE;
const looksOf = perServer(() => new LRUCache<string, number>({ max: 10_000 }));

/** Written before the work, so that nothing escapes the log. Gives the function that adds the outcome. */
export async function auditRequest(
  context: Context,
  staff: Staff,
  { subject, ...request }: AuditedRequest,
): Promise<(status: number) => Promise<void>> {
  const at = context.now();
  const look =
    staff.member && request.method === 'GET'
      ? JSON.stringify([staff.member.id, request.path, subject])
      : undefined;
  const lookedAt = look && looksOf(context).get(look);
  if (lookedAt && at.getTime() - lookedAt < SAME_LOOK_MS) return () => Promise.resolve();
  const entry = { ...request, at, tokenName: staff.name, memberId: staff.member?.id };
  const id = await insertAuditEntry(context.db, entry, subject);
  return (status) => {
    if (look && status === 200) looksOf(context).set(look, at.getTime());
    return setAuditStatus(context.db, id, status);
  };
}

function toAuditEntry(row: AuditRow): AuditEntry {
  return {
    id: String(row.id),
    at: row.at.toISOString(),
    tokenName: row.tokenName,
    memberId: row.memberId?.toString(),
    username: row.username ?? undefined,
    method: row.method,
    path: row.path,
    reason: row.reason ?? undefined,
    status: row.status ?? undefined,
  };
}

export async function listAuditLog(context: Context, query: AuditQuery): Promise<List<AuditEntry>> {
  const { cursor, limit, memberId, username, writesOnly } = query;
  const filter = {
    memberId: memberId === undefined ? undefined : rowId(memberId),
    username: username && normaliseUsername(username),
    writesOnly,
    beforeId: readCursor(cursor, z.int()),
  };
  return toPage(
    await selectAuditEntries(context.db, filter, limit + 1),
    limit,
    (row) => row.id,
    toAuditEntry,
  );
}
