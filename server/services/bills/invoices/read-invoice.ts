import { setImmediate as nextTurn } from 'node:timers/promises';
import { TextDecoder } from 'node:util';
import { MAX_LINES } from '../../../utils/exports/assemble-bill';
import type { StatedBill } from '../../../utils/exports/stated-bill';
import { amountsOf } from '../../../utils/invoices/invoice-bill';
import { termsOf, type InvoiceTerms } from '../../../utils/invoices/invoice-terms';
import { attachedInvoice, isPdf } from '../../../utils/invoices/pdf-attachments';
import { buildTree, InvoiceFault } from '../../../utils/invoices/xml-tree';
import { lineNamesIn } from '../../../utils/texts/bill.texts';
import { currency, day, month, text } from '../../imports/cells';
import type { CellType } from '../../imports/cells/cell-type';
import { byField, type Reading } from '../../imports/columns';
import { customerField } from '../../imports/common-fields';
import { IMPORT_LIMITS } from '../../imports/limits';
import { meaningsOf } from '../../imports/options';
import { Invalid, quote } from '../../imports/problems';
import { isZip } from '../../imports/readers/archive';
import { billField } from '../exports/bill-fields';

/** A PDF without an invoice in it has no `bill`. It may be the original of an XML file beside it. */
export interface InvoiceFile {
  bill?: StatedBill;
  pdf?: Buffer;
}

const PIECE = 262_144;
const DESCRIPTION_LENGTH = 500;
const description = text(DESCRIPTION_LENGTH);
/** What `--set` can give an invoice that lacks it. */
const SETTABLE = { username: customerField, dueDate: { type: day }, period: { type: month } };

function decode(xml: Buffer, chosen: string | undefined): string {
  const encoding =
    chosen ?? /^[^>]*<\?xml[^>]*encoding=["']([\w-]+)/.exec(xml.toString('latin1', 0, 200))?.[1] ?? 'UTF-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(xml);
  } catch (cause) {
    throw new InvoiceFault(`is not ${encoding} text. Export it again, or name its encoding with --encoding`, {
      cause,
    });
  }
}

async function parse(xml: string): Promise<InvoiceTerms> {
  const tree = buildTree(IMPORT_LIMITS.invoices);
  for (let start = 0; start < xml.length; start += PIECE) {
    if (start > 0) await nextTurn();
    tree.write(xml.slice(start, start + PIECE));
  }
  return termsOf(tree.finish());
}

/** Gives the function that reads one file. That throws `InvoiceFault`. */
export function invoiceReader({ options, operator }: Reading): (content: Buffer) => Promise<InvoiceFile> {
  const given = byField(options.set, SETTABLE, '--set');
  const meanings = meaningsOf(options, (code) => code.trim());
  const names = lineNamesIn(operator.languages[0]);
  const context = { operator, timeZone: operator.timeZone, row: {} };

  function optional<T>(term: string, type: CellType<T>, written: string | undefined): T | null {
    const value = written === undefined ? null : type.parse(written, context);
    if (value instanceof Invalid)
      throw new InvoiceFault(`has ${quote(written ?? '')} as its ${term}, which ${value.reason}`);
    return value;
  }

  function required<T>(term: string, type: CellType<T>, written: string | undefined, remedy = ''): T {
    const value = optional(term, type, written);
    if (value === null) throw new InvoiceFault(`has no ${term}${remedy}`);
    return value;
  }

  function toBill(terms: InvoiceTerms): StatedBill {
    // XML Schema lets a date end with a time zone.
    const dateOnly = (written: string | undefined): string | undefined =>
      written?.replace(/(?<=^\d{4}-\d\d-\d\d)(Z|[+-]\d\d:\d\d)$/, '');
    const code = required('currency (BT-5)', currency, terms.currency);
    const { lines, ...amounts } = amountsOf(terms, code, names, meanings.get(terms.typeCode ?? ''));
    if (lines.length > MAX_LINES) throw new InvoiceFault(`has over ${MAX_LINES} lines. Sum up single calls`);
    return {
      ...amounts,
      number: required('number (BT-1)', billField.type, terms.number),
      username: required(
        'buyer id (BT-46)',
        customerField.type,
        terms.buyerId ?? given.get('username'),
        '. Name the customer with --set username=NAME',
      ),
      issueDate: required('issue date (BT-2)', day, dateOnly(terms.issueDate)),
      dueDate: optional('due date (BT-9)', day, dateOnly(terms.dueDate) ?? given.get('dueDate')),
      period: optional('period (BT-73)', month, dateOnly(terms.periodStart) ?? given.get('period')),
      currency: code,
      lines: lines.map((line) => ({
        ...line,
        description: required('line', description, line.description.slice(0, DESCRIPTION_LENGTH)),
      })),
    };
  }

  return async (content) => {
    if (isZip(content)) throw new InvoiceFault('is a ZIP file inside another. Unpack it');
    const isWrapped = content.toString('latin1', 0, 1024).trimStart().startsWith('%PDF-');
    if (isWrapped && !isPdf(content)) throw new InvoiceFault('is a PDF that was cut off. Export it again');
    const xml = isWrapped ? attachedInvoice(content, IMPORT_LIMITS.invoices.fileBytes) : content;
    if (!xml) return { pdf: content };
    const terms = await parse(decode(xml, options.encoding));
    // An attachment's label is not believed. Of several PDFs, none is known to be the invoice itself.
    const attached = terms.attachments.map((base64) => Buffer.from(base64, 'base64')).filter(isPdf);
    return {
      bill: toBill(terms),
      pdf: isWrapped ? content : attached.length === 1 ? attached[0] : undefined,
    };
  };
}
