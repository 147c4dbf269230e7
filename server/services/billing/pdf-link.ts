import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Language } from '../../../src/shared/contract/common';
import { findBill, readLinkSecret, type BillRow } from '../../storage/billing/bills.queries';
import { MINUTE } from '../../utils/durations';
import { notFound, Refusal } from '../../utils/refusal';
import { sha256 } from '../../utils/tokens';
import { perServer, type Context } from '../context';

const LINK_LIFE_MS = 5 * MINUTE;

const keyOf = perServer((): { secret?: string } => ({}));

/** The customer is signed too, so a link dies if its bill turns out to be someone else's. */
async function sign(context: Context, bill: BillRow, expires: number): Promise<string> {
  const secret = (keyOf(context).secret ??= await readLinkSecret(context.db));
  const signature = createHmac('sha256', secret).update(`${bill.id} ${bill.customerId} ${expires}`);
  return `${expires}.${signature.digest('base64url')}`;
}

/** The in-app browser can send no header, so the address itself grants this one bill, briefly. */
export async function pdfLink(context: Context, bill: BillRow, language: Language): Promise<string> {
  const link = await sign(context, bill, context.now().getTime() + LINK_LIFE_MS);
  return `${context.publicUrl()}/v1/bills/${bill.id}/pdf?link=${link}&language=${language}`;
}

export async function billOfLink(context: Context, id: number, link: string): Promise<BillRow> {
  const bill = await findBill(context.db, id);
  if (!bill) throw notFound();
  const expires = Number.parseInt(link, 10);
  const digest = (text: string): Buffer => Buffer.from(sha256(text));
  if (!timingSafeEqual(digest(link), digest(await sign(context, bill, expires)))) throw notFound();
  if (expires < context.now().getTime()) {
    throw new Refusal('not-found', 'link-expired', {
      en: 'This link has expired. Please open the PDF from the app again.',
      de: 'Dieser Link ist abgelaufen. Bitte öffnen Sie das PDF erneut in der App.',
    });
  }
  return bill;
}
