import { z } from 'zod';
import type { List, PageQuery } from '../../../src/shared/contract/common';
import type { ContractRequest, NewContractRequest } from '../../../src/shared/contract/contract-requests';
import { ContractAction } from '../../../src/shared/contract/orders';
import { daysBetween } from '../../../src/utils/dates';
import { lockConnection } from '../../storage/connections/connections.queries';
import {
  hasOrderFromWrite,
  selectContractOrders,
  selectLatestChanges,
  type OrderRow,
} from '../../storage/orders/orders.queries';
import { readCursor, toPage } from '../../utils/paging';
import { found, notFound, Refusal } from '../../utils/refusal';
import { CONTRACT_TEXTS } from '../../utils/texts/contract.texts';
import type { Caller } from '../accounts/caller';
import type { Context } from '../plumbing/context';
import { operatorDay } from '../services/quote';
import { tellOfRequest, toContractRequest } from './contract-confirmations';
import { conflict, FREE, recordOrder } from './ordering';

const MAX_DAYS_AHEAD = 3 * 366;
const FEATURES = { move: 'moving', cancel: 'cancelling' } as const;

/** They belong to the account, so they outlast the connection that they ended. */
export async function listContractRequests(
  { db }: Context,
  { accountId }: Caller,
  { cursor, limit }: PageQuery,
): Promise<List<ContractRequest>> {
  const rows = await selectContractOrders(
    db,
    accountId,
    ContractAction.options,
    readCursor(cursor, z.int()),
    limit + 1,
  );
  return toPage(rows, limit, (row) => row.id, toContractRequest);
}

function wishOf({ wantedOn, newAddress: to }: Pick<OrderRow, 'wantedOn' | 'newAddress'>): string {
  return JSON.stringify([wantedOn, to?.address, to?.postcode, to?.city]);
}

/** The request and its dated confirmation commit together. The same request again, while it is pending, adds nothing. */
export async function requestContractChange(
  context: Context,
  { accountId }: Caller,
  connectionId: number,
  request: NewContractRequest,
  writeId: string,
): Promise<void> {
  const { action } = request;
  if (!context.operator.features[FEATURES[action]]) throw notFound();
  const wish = {
    wantedOn: request.wantedOn ?? null,
    newAddress: action === 'move' ? request.newAddress : null,
  };
  await context.db.transaction().execute(async (trx) => {
    const { number } = found(await lockConnection(trx, accountId, connectionId));
    if (await hasOrderFromWrite(trx, writeId)) return;
    const ahead = wish.wantedOn ? daysBetween(operatorDay(context, context.now()), wish.wantedOn) : 0;
    if (ahead < 0 || ahead > MAX_DAYS_AHEAD)
      throw new Refusal('invalid', 'bad-day', CONTRACT_TEXTS.badDay, { field: 'wantedOn' });
    const latest = await selectLatestChanges(trx, accountId, connectionId);
    const pending = latest.find((order) => order.action === action && order.state === 'pending');
    if (pending && wishOf(pending) === wishOf(wish)) return;
    if (pending) throw conflict('order-in-progress');
    const order = { ...FREE, ...wish, writeId, accountId, connectionId, number, action, topic: action };
    await tellOfRequest(
      context,
      trx,
      await recordOrder(context, trx, order, { connectionId, topic: action }),
    );
  });
}
