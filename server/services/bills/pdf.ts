import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import PdfDocument from 'pdfkit';
import drawSvg from 'svg-to-pdfkit';
import type { Language } from '../../../src/shared/contract/common';
import type { Operator } from '../../../src/shared/contract/operator';
import { byConnection, sumOf } from '../../../src/utils/charges';
import { formatDay, formatInstant } from '../../../src/utils/dates';
import { localeFor } from '../../../src/utils/locale';
import { formatMoney, toDecimal } from '../../../src/utils/money';
import { readBillHolder, type BillRow } from '../../storage/bills/bills.queries';
import { readBillSums, type BillSums } from './bills';
import { MINUTE } from '../../utils/durations';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { PDF_WORDS, type PdfWords } from '../../utils/texts/pdf.texts';

const PDFS: Throttle = { name: 'bill-pdf', limit: 60, windowMs: 5 * MINUTE };
/** DejaVu has Latin, Greek, Cyrillic, Armenian and Georgian; PDF's own fonts stop at Western Europe. */
const FONTS = { text: 'DejaVuSans', bold: 'DejaVuSans-Bold', figure: 'DejaVuSansMono' };
const INK = {
  text: '#11161c',
  quiet: '#515d6b',
  rule: '#d5dbe2',
  onPanel: '#edf1f5',
  quietOnPanel: '#9ba7b4',
};
// In points, on A4.
const LEFT = 56;
const WIDTH = 483;
const AMOUNT_WIDTH = 120;
const BOTTOM = 762;

interface Sheet {
  doc: PDFKit.PDFDocument;
  operator: Operator;
  words: PdfWords;
  locale: string;
  money: (minor: number) => string;
}

function pen({ doc }: Sheet, font: keyof typeof FONTS, size: number, colour = INK.text): PDFKit.PDFDocument {
  return doc.font(font).fontSize(size).fillColor(colour);
}

function label(sheet: Sheet, text: string, x: number, y: number, colour = INK.quiet): void {
  pen(sheet, 'bold', 7, colour).text(text.toUpperCase(), x, y, {
    characterSpacing: 0.8,
    width: LEFT + WIDTH - x,
  });
}

function drawHead(sheet: Sheet, bill: BillRow, holder: string): void {
  const { doc, operator, words, locale } = sheet;
  doc.roundedRect(LEFT, 52, 40, 40, 8).fill(INK.text);
  drawSvg(doc, operator.logo, LEFT + 6, 58, { width: 28, height: 28, imageCallback: () => '' });
  pen(sheet, 'bold', 16).text(operator.name, LEFT + 52, 62, { width: 240, height: 40, ellipsis: true });
  pen(sheet, 'text', 8, INK.quiet).text(operator.postalAddress.join('\n'), LEFT + 300, 52, {
    width: WIDTH - 300,
    height: 70,
    align: 'right',
    lineGap: 1.5,
  });
  pen(sheet, 'bold', 20).text(`${words.title} ${formatDay(bill.period, locale, 'month')}`, LEFT, 132);

  const facts = [
    [words.billedTo, holder, 0, 190],
    [words.number, bill.number, 205, 150],
    [words.dueDate, formatDay(bill.dueDate, locale), 370, 113],
  ] as const;
  let bottom = 0;
  for (const [name, value, offset, width] of facts) {
    label(sheet, name, LEFT + offset, 176);
    pen(sheet, 'text', 10).text(value, LEFT + offset, 189, { width });
    bottom = Math.max(bottom, doc.y);
  }
  doc.y = bottom + 20;
}

function drawPanel(sheet: Sheet, { balance }: BillSums, now: Date): void {
  const { doc, operator, words, locale } = sheet;
  const top = doc.y;
  doc.roundedRect(LEFT, top, WIDTH, 92, 10).fill(INK.text);
  doc.save().roundedRect(LEFT, top, WIDTH, 92, 10).clip().lineWidth(0.7);
  for (let ring = 1; ring <= 5; ring++) {
    doc
      .circle(LEFT + WIDTH - 12, top + 4, ring * 28)
      .strokeOpacity(0.8 - ring * 0.14)
      .stroke(operator.colours.brand);
  }
  doc.restore();
  const heading = balance > 0 ? words.owed : balance < 0 ? words.credit : words.settled;
  label(sheet, heading, LEFT + 18, top + 16, INK.quietOnPanel);
  pen(sheet, 'figure', 26, INK.onPanel).text(sheet.money(Math.abs(balance)), LEFT + 18, top + 30);
  const asOf = formatInstant(now.getTime(), locale, 'long', operator.timeZone);
  pen(sheet, 'text', 8, INK.quietOnPanel).text(`${words.asOf} ${asOf}`, LEFT + 18, top + 68);
  doc.y = top + 100;
}

function makeRoom({ doc }: Sheet, height: number): number {
  if (doc.y + height > BOTTOM) doc.addPage();
  return doc.y;
}

function drawRow(
  sheet: Sheet,
  text: string,
  minor: number,
  font: 'text' | 'bold' = 'text',
  colour = INK.text,
): void {
  const width = WIDTH - AMOUNT_WIDTH;
  const height = pen(sheet, font, 9.5).heightOfString(text, { width }) + 10;
  const top = makeRoom(sheet, height);
  sheet.doc
    .moveTo(LEFT, top)
    .lineTo(LEFT + WIDTH, top)
    .lineWidth(0.5)
    .stroke(font === 'bold' ? INK.text : INK.rule);
  pen(sheet, font, 9.5, colour).text(text, LEFT, top + 5, { width });
  pen(sheet, font === 'bold' ? 'bold' : 'figure', 9.5, colour).text(
    sheet.money(minor),
    LEFT + width,
    top + 5,
    {
      width: AMOUNT_WIDTH,
      align: 'right',
    },
  );
  sheet.doc.y = top + height;
}

async function drawLines(sheet: Sheet, bill: BillRow, sums: BillSums): Promise<void> {
  const { doc, words } = sheet;
  const groups = byConnection(bill.lines);
  for (const { connection, items } of groups) {
    label(sheet, connection ?? words.account, LEFT, makeRoom(sheet, 60) + 12);
    doc.y += 5;
    for (const { description, amount } of items) {
      drawRow(sheet, description, amount);
      // A bill of thousands of lines must not keep other requests waiting.
      await nextTurn();
    }
    if (groups.length > 1 && items.length > 1)
      drawRow(sheet, words.subtotal, sumOf(items), 'text', INK.quiet);
  }
  doc.y = makeRoom(sheet, 100) + 12;
  drawRow(sheet, words.total, bill.total, 'bold');
  if (sums.paidElsewhere) drawRow(sheet, words.paidElsewhere, -sums.paidElsewhere);
  if (sums.paidInApp) drawRow(sheet, words.paidInApp, -sums.paidInApp);
}

function drawFooters(sheet: Sheet, bill: BillRow): void {
  const { doc, operator, words } = sheet;
  const { phone, email, website } = operator.contacts;
  const { count } = doc.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    doc.switchToPage(page);
    // With a height, text below the margin starts no new page.
    const box = { width: WIDTH, height: 10, ellipsis: true };
    pen(sheet, 'text', 7.5, INK.quiet)
      .text([operator.name, phone, email, website].join('  ·  '), LEFT, 788, box)
      .text(`${words.number} ${bill.number}  ·  ${words.page(page + 1, count)}`, LEFT, 800, box);
  }
}

export async function renderBill(context: Context, bill: BillRow, language: Language): Promise<Buffer> {
  await spend(context, PDFS, bill.accountId);
  const { operator } = context;
  const sums = await readBillSums(context, bill);
  const { name } = await readBillHolder(context.db, bill.accountId);
  const words = PDF_WORDS[language];
  const locale = localeFor(language, operator.country);
  const doc = new PdfDocument({
    size: 'A4',
    margin: LEFT,
    bufferPages: true,
    lang: language,
    displayTitle: true,
    info: { Title: `${words.title} ${bill.number}`, Author: operator.name },
  });
  const require = createRequire(import.meta.url);
  for (const [font, file] of Object.entries(FONTS)) {
    doc.registerFont(font, require.resolve(`dejavu-fonts-ttf/ttf/${file}.ttf`));
  }
  const money = (minor: number): string =>
    formatMoney(toDecimal(minor, bill.currency), bill.currency, locale);
  const sheet = { doc, operator, words, locale, money };
  drawHead(sheet, bill, name);
  drawPanel(sheet, sums, context.now());
  await drawLines(sheet, bill, sums);
  drawFooters(sheet, bill);
  doc.end();
  return buffer(doc);
}
