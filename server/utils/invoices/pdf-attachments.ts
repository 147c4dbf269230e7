import { inflateSync } from 'node:zlib';
import { InvoiceFault } from './xml-tree';

const HEADER_WITHIN = 1024;
const MAX_DICTIONARY = 2048;
const INVOICE_ROOT = /<(?:[\w.-]+:)?(?:CrossIndustry(?:Invoice|Document)|Invoice|CreditNote)[\s>]/;

export function isPdf(bytes: Buffer): boolean {
  return (
    bytes.subarray(0, HEADER_WITHIN).includes('%PDF-') && bytes.subarray(-HEADER_WITHIN).includes('%%EOF')
  );
}

function inflate(packed: Buffer, limit: number): Buffer {
  try {
    return inflateSync(packed, { maxOutputLength: Math.max(limit, 1) });
  } catch (cause) {
    throw new InvoiceFault('has an attachment that is damaged, encrypted or too large', { cause });
  }
}

/**
 * The invoice that a ZUGFeRD or Factur-X PDF has attached. PDF/A-3 keeps an attachment as a plain,
 * unencrypted stream that names its type, so it can be found without the document's structure. The PDF
 * libraries unpack whatever a file asks for, where this unpacks at most `limit` bytes.
 */
export function attachedInvoice(pdf: Buffer, limit: number): Buffer | undefined {
  let found: Buffer | undefined;
  let [position, left] = [0, limit];
  for (;;) {
    const keyword = pdf.indexOf('stream', position);
    const end = keyword < 0 ? -1 : pdf.indexOf('endstream', keyword);
    if (end < 0) return found;
    const before = pdf.toString('latin1', Math.max(position, keyword - MAX_DICTIONARY), keyword);
    const isStream = />>\s*$/.test(before);
    position = isStream ? end + 'endstream'.length : keyword + 1;
    const dictionary = before.slice(before.search(/\bobj\b(?![^]*\bobj\b)/));
    if (!isStream || !/\/EmbeddedFile\b|\/(?:text|application)#2[fF]xml/.test(dictionary)) continue;

    const start = pdf.indexOf('\n', keyword) + 1;
    const stored = pdf.subarray(start, end);
    const content = dictionary.includes('/FlateDecode') ? inflate(stored, left) : stored;
    left -= content.length;
    const opening = content.toString('latin1', 0, 65_536).replace(/<!--[^]*?-->|<\?[^]*?\?>/g, '');
    if (!INVOICE_ROOT.test(/<[^>]*>?/.exec(opening)?.[0] ?? '')) continue;
    // A PDF that was edited keeps its old streams, and nothing here could tell which one counts.
    if (found && !found.equals(content))
      throw new InvoiceFault('has two different invoices attached. Import the right one as XML');
    found = content;
  }
}
