import { MAX_PORT, type MobileSession } from '../../../src/shared/contract/usage';
import { findSessionNumber, saveSessions, type NewSessionRow } from '../../storage/usage/usage.queries';
import { toNetworkAddress } from '../../utils/ip-address';
import { canonicalLineNumber } from '../../utils/line-number';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../plumbing/context';

/** What can be believed about where a request came from. */
export interface NetworkCaller {
  address: string;
  /** Undefined behind a proxy that does not pass it on. */
  port: number | undefined;
  /** The line that the operator's gateway named. */
  gatewayNumber: string | undefined;
}

function toRow(context: Context, session: MobileSession): NewSessionRow {
  const address = toNetworkAddress(session.address);
  if (!address) {
    const text = `"${session.address}" is not an IPv4 address, an IPv6 address or an IPv6 /64 prefix.`;
    throw new Refusal('invalid', 'bad-address', text, { field: 'address' });
  }
  return {
    ...address,
    portFrom: session.portFrom ?? 0,
    portTo: session.portTo ?? MAX_PORT,
    number: canonicalLineNumber(session.number, context.operator.country),
    startedAt: session.startedAt === undefined ? null : new Date(session.startedAt),
    expiresAt: new Date(session.expiresAt),
  };
}

export async function recordSessions(
  context: Context,
  sessions: MobileSession[],
): Promise<{ recorded: number }> {
  const rows = sessions.map((session) => toRow(context, session));
  await saveSessions(context.db, rows);
  return { recorded: rows.length };
}

/** Undefined in any doubt: no source knows the caller, or the two sources disagree. */
export async function identifyLine(context: Context, caller: NetworkCaller): Promise<string | undefined> {
  const address = toNetworkAddress(caller.address);
  // Without the port, only a session that has every port of the address will do.
  const ports = { portFrom: caller.port ?? 0, portTo: caller.port ?? MAX_PORT };
  const bySession = address && (await findSessionNumber(context.db, { ...address, ...ports }, context.now()));
  if (!caller.gatewayNumber) return bySession;
  const byGateway = canonicalLineNumber(caller.gatewayNumber, context.operator.country);
  return bySession === undefined || bySession === byGateway ? byGateway : undefined;
}
