import type { ContractRequest } from '../../../src/shared/contract/contract-requests';
import type { Db } from '../../storage/database';
import type { OrderRow } from '../../storage/orders/orders.queries';
import { displayLineNumber } from '../../utils/line-number';
import { notify } from '../notifications/notify';
import type { Context } from '../plumbing/context';
import { contractRequestConfirmed } from './contract-requests.notifications';

export function toContractRequest(row: OrderRow): ContractRequest {
  return {
    id: String(row.id),
    action: row.action as ContractRequest['action'],
    state: row.state as ContractRequest['state'],
    displayNumber: displayLineNumber(row.number),
    receivedAt: row.placedAt.toISOString(),
    wantedOn: row.wantedOn ?? undefined,
    newAddress: row.newAddress ?? undefined,
    effectiveOn: row.effectiveOn ?? undefined,
    reason: row.reason ?? undefined,
  };
}

/** Confirms in writing how a move or cancellation stands. */
export function tellOfRequest(context: Context, trx: Db, order: OrderRow): Promise<void> {
  const { id, state, accountId } = order;
  return notify(context, trx, contractRequestConfirmed, {
    to: { accountId },
    key: `${id}/${state}`,
    data: toContractRequest(order),
  });
}
