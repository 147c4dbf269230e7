import type { ConnectionDetail, NewChange } from '../../../src/shared/contract/connections';
import type { ChangeAction, ChangeTopic, CheckAction } from '../../../src/shared/contract/orders';
import type { Feature } from '../../../src/shared/contract/operator';
import { parseMinor, toDecimal, toMinor } from '../../../src/utils/money';
import { lockConnection, type ConnectionRow } from '../../storage/connections/connections.queries';
import type { Db } from '../../storage/database';
import { hasOrderFromWrite, selectLatestChanges } from '../../storage/orders/orders.queries';
import { found, notFound, Refusal } from '../../utils/refusal';
import { ORDER_TEXTS } from '../../utils/texts/order.texts';
import { seesConnection, type Caller } from '../accounts/caller';
import { conflict, FREE, recordOrder, type NewOrder } from '../orders/ordering';
import { confirmPassword } from '../people/people';
import type { Context } from '../plumbing/context';
import { readConnection } from './connection-detail';
import { offersFor } from './offers';
import { checksFor } from '../../../src/utils/repair';

export type Change =
  NewChange | { action: CheckAction } | { action: 'block' } | { action: 'unblock'; password: string };
type Terms = Pick<NewOrder, 'serviceId' | 'code' | 'name' | 'monthlyPrice' | 'partMonth' | 'amount'>;

const MAX_CAP = '10000';

const RULES: Record<ChangeAction, { topic: ChangeTopic; feature: Feature; mobileOnly?: true }> = {
  block: { topic: 'sim', feature: 'simBlock', mobileOnly: true },
  unblock: { topic: 'sim', feature: 'simBlock', mobileOnly: true },
  'line-test': { topic: 'line-test', feature: 'lineTest' },
  'restart-router': { topic: 'restart-router', feature: 'routerRestart' },
  'buy-pack': { topic: 'pack', feature: 'dataPacks' },
  'change-plan': { topic: 'plan', feature: 'planChange' },
  'set-cap': { topic: 'cap', feature: 'spendingCap', mobileOnly: true },
  'roaming-on': { topic: 'roaming', feature: 'roamingSwitch', mobileOnly: true },
  'roaming-off': { topic: 'roaming', feature: 'roamingSwitch', mobileOnly: true },
};

function capOf({ operator: { currency } }: Context, amount: string | null): number | null {
  const minor = amount === null ? null : parseMinor(amount, currency);
  if (minor === null || (minor !== undefined && minor >= 0 && minor <= toMinor(MAX_CAP, currency)))
    return minor;
  throw new Refusal('invalid', 'bad-cap', ORDER_TEXTS.badCap, { field: 'amount' });
}

/** What the order says, if it is still on sale at the price that the customer saw. */
async function termsOf(context: Context, trx: Db, connection: ConnectionRow, change: Change): Promise<Terms> {
  if (change.action === 'set-cap') return { ...FREE, amount: capOf(context, change.amount) };
  if (change.action !== 'buy-pack' && change.action !== 'change-plan') return FREE;
  const { currency } = context.operator;
  const { packs, plans, price } = await offersFor(context, trx, connection);
  const plan = change.action === 'change-plan' ? plans.find(({ code }) => code === change.code) : undefined;
  const item = change.action === 'buy-pack' ? packs.find(({ code }) => code === change.code) : plan;
  if (!item) throw conflict('not-on-sale');
  const { id: serviceId, code, name, monthlyPrice } = item;
  const shownPart = change.action === 'change-plan' ? change.partMonth : undefined;
  if (
    parseMinor(change.price, currency) !== monthlyPrice ||
    (shownPart && parseMinor(shownPart, currency) !== plan?.partMonth)
  )
    throw conflict('price-changed', { price: toDecimal(monthlyPrice, currency) });
  return plan
    ? { serviceId, code, name, monthlyPrice, partMonth: plan.partMonth, amount: price }
    : { ...FREE, serviceId, code, name, amount: monthlyPrice };
}

/** Only what is known to be so needs no order. */
function isSoAlready(
  { blocked, roaming, spendingCap }: ConnectionRow,
  action: ChangeAction,
  { amount }: Terms,
): boolean {
  const states: Partial<Record<ChangeAction, boolean>> = {
    block: blocked === true,
    unblock: blocked === false,
    'roaming-on': roaming === true,
    'roaming-off': roaming === false,
    'set-cap': amount !== null && amount === spendingCap,
  };
  return states[action] ?? false;
}

/** Orders a change to the connection itself. Asking for what is pending, or is so already, orders nothing. */
export async function orderChange(
  context: Context,
  caller: Caller,
  id: number,
  change: Change,
  writeId: string,
): Promise<ConnectionDetail> {
  const { accountId } = caller;
  const { action } = change;
  const { topic, feature, mobileOnly } = RULES[action];
  if (!context.operator.features[feature] || !seesConnection(caller, id)) throw notFound();
  if (change.action === 'unblock') {
    found(await lockConnection(context.db, accountId, id));
    await confirmPassword(context, caller.personId, change.password);
  }
  await context.db.transaction().execute(async (trx) => {
    const connection = found(await lockConnection(trx, accountId, id));
    if (mobileOnly && connection.kind !== 'mobile') throw conflict('not-on-sale');
    if (
      (action === 'line-test' || action === 'restart-router') &&
      !checksFor(connection.kind).includes(action)
    )
      throw conflict('not-on-sale');
    if (await hasOrderFromWrite(trx, writeId)) return;
    const terms = await termsOf(context, trx, connection, change);
    const pending = (await selectLatestChanges(trx, accountId, id)).find(
      (order) => order.topic === topic && order.state === 'pending',
    );
    if (pending) {
      if (pending.action === action && pending.code === terms.code && pending.amount === terms.amount) return;
      throw conflict('order-in-progress');
    }
    if (isSoAlready(connection, action, terms)) return;
    const order = {
      ...terms,
      writeId,
      accountId,
      connectionId: id,
      number: connection.number,
      action,
      topic,
    };
    // No limit may stand between a customer and blocking a lost phone.
    await recordOrder(context, trx, order, action === 'block' ? undefined : { connectionId: id, topic });
  });
  return readConnection(context, caller, id);
}
