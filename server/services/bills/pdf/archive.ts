import { buffer } from 'node:stream/consumers';
import { SECOND } from '../../../utils/durations';
import { isPdf } from '../../../utils/invoices/pdf-attachments';
import { IMPORT_LIMITS } from '../../imports/limits';
import { limited } from '../../imports/readers/source';
import { perServer, type Context } from '../../plumbing/context';

const TIMEOUT_MS = 8 * SECOND;
/** An archive that hangs must not collect our requests, and their memory. */
const AT_ONCE = 50;

export type ArchiveKey = Record<'number' | 'username' | 'period' | 'year', string>;

const fetchesOf = perServer(() => ({ running: 0 }));

async function download(address: string, authorization: string | undefined): Promise<Buffer | undefined> {
  const response = await fetch(address, {
    headers: { accept: 'application/pdf', ...(authorization && { authorization }) },
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.status !== 200 || !response.body) {
    await response.body?.cancel();
    if (response.status === 404) return undefined;
    throw new Error(`It answered ${response.status}`);
  }
  const pdf = await buffer(
    limited<Uint8Array>(response.body, IMPORT_LIMITS.invoices.fileBytes, 'Its answer'),
  );
  if (!isPdf(pdf)) throw new Error('Its answer is no whole PDF');
  return pdf;
}

/** The bill from the operator's archive. Undefined when there is none, or it cannot be had now. */
export async function fetchArchived(context: Context, key: ArchiveKey): Promise<Buffer | undefined> {
  const { INVOICE_ARCHIVE_URL: template, INVOICE_ARCHIVE_AUTHORIZATION: authorization } = context.settings;
  // No escaping keeps an address from reading ".." as a step up.
  if (!template || Object.values(key).some((value) => /^\.+$/.test(value))) return undefined;
  const address = template.replace(/\{(\w+)\}/g, (_, name: keyof ArchiveKey) =>
    encodeURIComponent(key[name]),
  );
  const fetches = fetchesOf(context);
  try {
    if (++fetches.running > AT_ONCE) throw new Error(`${AT_ONCE} requests are waiting for it`);
    return await download(address, authorization);
  } catch (err) {
    context.log.warn({ err }, 'the invoice archive failed, so our own PDF is served');
    return undefined;
  } finally {
    fetches.running--;
  }
}
