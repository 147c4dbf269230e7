import { createHmac, timingSafeEqual } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Language } from '../../../../src/shared/contract/common';
import {
  findBill,
  readLinkSecret,
  updateLinkSecret,
  type BillRow,
} from '../../../storage/bills/bills.queries';
import { MINUTE, SECOND } from '../../../utils/durations';
import { notFound, Refusal } from '../../../utils/refusal';
import { newToken, sha256 } from '../../../utils/tokens';
import { BILL_TEXTS } from '../../../utils/texts/bill.texts';
import { perServer, type Context } from '../../plumbing/context';

const LINK_LIFE_MS = 5 * MINUTE;

/** Saves a query for each bill that is opened. A process signs with a replaced key for at most this long. */
const KEY_KEPT_MS = SECOND;

const keysOf = perServer(
  ({ db }) =>
    new LRUCache<'current', string>({
      max: 1,
      ttl: KEY_KEPT_MS,
      ignoreFetchAbort: true,
      fetchMethod: () => readLinkSecret(db),
    }),
);

/** The customer is signed too, so a link dies if its bill turns out to be someone else's. */
function sign(secret: string, bill: BillRow, expires: number): string {
  const signature = createHmac('sha256', secret).update(`${bill.id} ${bill.accountId} ${expires}`);
  return `${expires}.${signature.digest('base64url')}`;
}

/** The in-app browser can send no header, so the address itself grants this one bill, briefly. */
export async function pdfLink(context: Context, bill: BillRow, language: Language): Promise<string> {
  const secret = await keysOf(context).forceFetch('current');
  const link = sign(secret, bill, context.now().getTime() + LINK_LIFE_MS);
  return `${context.publicUrl()}/v1/bills/${bill.id}/pdf?link=${link}&language=${language}`;
}

export async function billOfLink(context: Context, id: number, link: string): Promise<BillRow> {
  const bill = await findBill(context.db, id);
  if (!bill) throw notFound();
  const expires = Number.parseInt(link, 10);
  const digest = (text: string): Buffer => Buffer.from(sha256(text));
  const expected = sign(await readLinkSecret(context.db), bill, expires);
  if (!timingSafeEqual(digest(link), digest(expected))) throw notFound();
  if (expires < context.now().getTime()) {
    throw new Refusal('not-found', 'link-expired', BILL_TEXTS.linkExpired);
  }
  return bill;
}

/** Every link made so far stops working, on all processes at once. */
export async function replaceLinkKey(context: Context): Promise<void> {
  const secret = newToken('tck');
  await updateLinkSecret(context.db, secret);
  keysOf(context).set('current', secret);
}
