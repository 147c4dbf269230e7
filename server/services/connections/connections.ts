import { z } from 'zod';
import type { List, PageQuery } from '../../../src/shared/contract/common';
import type { Connection } from '../../../src/shared/contract/services';
import { selectConnections, type ConnectionScope } from '../../storage/connections/connections.queries';
import { displayLineNumber } from '../../utils/line-number';
import { readCursor, toPage } from '../../utils/paging';
import type { Context } from '../plumbing/context';
import { usageByNumber } from '../usage/usage';

export async function listConnections(
  context: Context,
  scope: ConnectionScope,
  { cursor, limit }: PageQuery,
): Promise<List<Connection>> {
  const rows = await selectConnections(context.db, scope, readCursor(cursor, z.int()) ?? 0, limit + 1);
  const usage = await usageByNumber(
    context,
    rows.map(({ number }) => number),
  );
  return toPage(
    rows,
    limit,
    (row) => row.id,
    ({ id, number, kind, plan }) => ({
      id: String(id),
      number,
      displayNumber: displayLineNumber(number),
      kind,
      plan,
      usage: usage.get(number),
    }),
  );
}
