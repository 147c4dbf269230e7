import type { FastifyRequest } from 'fastify';
import type { Context } from '../../services/plumbing/context';
import type { AuditSubject } from '../../services/staff/audit-log';
import { canonicalLineNumber } from '../../utils/line-number';
import { normaliseUsername } from '../../utils/username';

const ROWS = new Map<string, 'bill' | 'payment' | 'order' | 'report'>([
  ['bill-reviews', 'bill'],
  ['payments', 'payment'],
  ['orders', 'order'],
  ['reports', 'report'],
]);
const LINE_KINDS = new Set(['connections', 'subscriptions', 'usage']);

function subjectOfRecord({ operator }: Context, kind: string, key: string): AuditSubject | undefined {
  if (kind === 'customers') return { username: normaliseUsername(key) };
  if (kind === 'bills') return { named: 'billNumber', key: key.trim() };
  if (kind === 'payments') return { named: 'importedPayment', key: key.trim() };
  if (!LINE_KINDS.has(kind)) return undefined;
  return { named: 'line', key: canonicalLineNumber(key.replace(/,.*/s, ''), operator.country) };
}

/** The customer whom a request concerns. It reads what the handler will, since an address has many spellings. */
export function subjectOf(context: Context, request: FastifyRequest): AuditSubject | undefined {
  const params = request.params as Partial<Record<'username' | 'kind' | 'key' | 'id', string>>;
  const { username = (request.query as { username?: string }).username, kind, key, id } = params;
  if (username !== undefined) return { username: normaliseUsername(username) };
  if (kind !== undefined && key !== undefined) return subjectOfRecord(context, kind, key);
  const named = ROWS.get(request.routeOptions.url?.split('/')[3] ?? '');
  if (!named || id === undefined) return undefined;
  if (named === 'payment' && id.startsWith('tr_')) return { named: 'molliePayment', key: id };
  return /^\d{1,15}$/.test(id) ? { named, key: id } : undefined;
}
