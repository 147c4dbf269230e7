import type { Language } from '../../../../src/shared/contract/common';
import { readBillHolder, type BillRow } from '../../../storage/bills/bills.queries';
import { readOriginal } from '../../../storage/bills/originals.queries';
import { MINUTE } from '../../../utils/durations';
import { busy } from '../../../utils/refusal';
import type { Context } from '../../plumbing/context';
import { threadsOf } from '../../plumbing/threads';
import { spend, type Throttle } from '../../plumbing/throttle';
import { readBillSums } from '../bills';
import { fetchArchived } from './archive';
import type { Drawing } from './draw.worker';

const PDFS: Throttle = { name: 'bill-pdf', limit: 60, windowMs: 5 * MINUTE };
const MAX_WAITING = 200;

// One thread draws about a hundred a second, and leaves the other cores to other requests.
const threads = threadsOf('bill-pdf', 1);

async function drawOurs(
  context: Context,
  bill: BillRow,
  holder: string,
  language: Language,
): Promise<Buffer> {
  const pool = threads(context);
  if (pool.queueSize >= MAX_WAITING) throw busy();
  const sums = await readBillSums(context, bill);
  const drawing: Drawing = { operator: context.operator, bill, sums, holder, language, now: context.now() };
  const { buffer, byteOffset, byteLength } = (await pool.run(drawing)) as Uint8Array;
  return Buffer.from(buffer, byteOffset, byteLength);
}

/** The operator's original, from its electronic invoice or its archive, and otherwise our own. */
export async function pdfOf(context: Context, bill: BillRow, language: Language): Promise<Buffer> {
  await spend(context, PDFS, bill.accountId);
  const stored = bill.original === null ? undefined : await readOriginal(context.db, bill.original);
  if (stored) return stored;
  const { name, username } = await readBillHolder(context.db, bill.accountId);
  const { number, period, issueDate } = bill;
  const archived = await fetchArchived(context, {
    number,
    username,
    period,
    year: (issueDate ?? period).slice(0, 4),
  });
  return archived ?? drawOurs(context, bill, name, language);
}
