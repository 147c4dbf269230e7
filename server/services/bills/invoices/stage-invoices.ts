import { createHash } from 'node:crypto';
import { pairOriginals, stageOriginals } from '../../../storage/bills/originals.queries';
import { settleRepeatedBills, stageStatedBills } from '../../../storage/bills/stated-bills.queries';
import { InvoiceFault } from '../../../utils/invoices/xml-tree';
import { IMPORT_LIMITS } from '../../imports/limits';
import { ImportRefused, Invalid, quote } from '../../imports/problems';
import { filesOf } from '../../imports/readers/archive';
import type { ImportRun } from '../../imports/run';
import { scriptWatch } from '../script-watch';
import { invoiceReader, type InvoiceFile } from './read-invoice';

/** Stages what each invoice of the upload says. A "row" is a file, counted from 1. */
export async function stageInvoices(run: ImportRun): Promise<void> {
  const { staging, options, context } = run;
  if (options.replace) {
    throw new ImportRefused(
      '--replace would remove every bill that is not among these invoices. Use it with telecare import bills.',
    );
  }
  const read = invoiceReader(run);
  const watchScripts = scriptWatch(run);
  const bills = await stageStatedBills(staging);
  const originals = await stageOriginals(staging);
  let row = 0;
  for await (const { name, content } of filesOf(run.source, options.fileName ?? 'The file')) {
    row++;
    let file: InvoiceFile;
    try {
      if (content instanceof Invalid) throw new InvoiceFault(content.reason);
      file = await read(content);
    } catch (error) {
      if (!(error instanceof InvoiceFault)) throw error;
      run.rejected.add(row, `${quote(name)} ${error.message}.`);
      continue;
    }
    const { bill, pdf } = file;
    const original = pdf && createHash('sha256').update(pdf).digest('hex');
    if (pdf && original) await originals.write({ row, name, hash: original, pdf, isLoose: !bill });
    if (!bill) continue;
    watchScripts(row, bill);
    await bills.write([{ row, problem: null, file: name, bill: { ...bill, original } }]);
  }
  await Promise.all([bills.close(), originals.close()]);
  run.rejected.addFirst(await pairOriginals(context.db, staging, IMPORT_LIMITS.listedRows));
  const repeats = await settleRepeatedBills(context.db, staging);
  if (repeats > 0) run.notes.push(`Repeated invoices, counted once: ${repeats}.`);
}
