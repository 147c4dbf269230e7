import { z } from 'zod';
import type { AuditEntry } from '../../../src/shared/contract/admin';
import type { List, PageQuery } from '../../../src/shared/contract/common';
import { insertAuditEntry, selectAuditEntries, setAuditStatus } from '../../storage/staff/audit-log.queries';
import { readCursor, toPage } from '../../utils/paging';
import type { Context } from '../plumbing/context';
import type { Staff } from './admin-tokens';

/** Written before the work, so that nothing escapes the log. Gives the function that adds the outcome. */
export async function auditRequest(
  context: Context,
  staff: Staff,
  method: string,
  path: string,
): Promise<(status: number) => Promise<void>> {
  const id = await insertAuditEntry(context.db, { at: context.now(), tokenName: staff.name, method, path });
  return (status) => setAuditStatus(context.db, id, status);
}

export async function listAuditLog(
  context: Context,
  { cursor, limit }: PageQuery,
): Promise<List<AuditEntry>> {
  const rows = await selectAuditEntries(context.db, readCursor(cursor, z.int()), limit + 1);
  return toPage(
    rows,
    limit,
    (row) => row.id,
    (row) => ({ ...row, id: String(row.id), at: row.at.toISOString(), status: row.status ?? undefined }),
  );
}
