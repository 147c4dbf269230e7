import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { create, type Font } from 'fontkit';
import PdfDocument from 'pdfkit';
import drawSvg from 'svg-to-pdfkit';
import type { Language } from '../../../../src/shared/contract/common';
import type { Operator } from '../../../../src/shared/contract/operator';
import { byConnection, sumOf } from '../../../../src/utils/charges';
import { formatDay, formatInstant } from '../../../../src/utils/dates';
import { localeFor } from '../../../../src/utils/locale';
import { formatMoney, toDecimal } from '../../../../src/utils/money';
import type { BillRow } from '../../../storage/bills/bills.queries';
import type { BillSums } from '../bills';
import { PDF_WORDS, type PdfWords } from '../../../utils/texts/pdf.texts';

const FIRST_LIGATURE = 0xfb00;
/** DejaVu has Latin, Greek, Cyrillic, Armenian and Georgian; PDF's own fonts stop at Western Europe. */
const FONTS = { text: open('DejaVuSans'), bold: open('DejaVuSans-Bold'), figure: open('DejaVuSansMono') };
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

export interface Drawing {
  operator: Operator;
  bill: BillRow;
  sums: BillSums;
  holder: string;
  language: Language;
  now: Date;
}

/** Parsing a font takes longer than drawing a bill, so it is done once. The PDF library's types lack this form. */
function open(file: string): Buffer {
  const font = create(
    readFileSync(createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${file}.ttf`)),
  ) as Font;
  // A glyph that is first met as a part of another, as "a" is of "ä", would not know its letter ever after.
  for (const codePoint of font.characterSet)
    if (codePoint < FIRST_LIGATURE) font.glyphForCodePoint(codePoint);
  return font as unknown as Buffer;
}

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

function drawPanel(sheet: Sheet, { state }: BillRow, { balance }: BillSums, now: Date): void {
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
  const heading =
    balance > 0 ? words.owed : balance < 0 ? words.credit : state === 'void' ? words.void : words.settled;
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

function drawLines(sheet: Sheet, bill: BillRow, sums: BillSums): void {
  const { doc, words } = sheet;
  const groups = byConnection(bill.lines);
  for (const { connection, items } of groups) {
    label(sheet, connection ?? words.account, LEFT, makeRoom(sheet, 60) + 12);
    doc.y += 5;
    for (const { description, amount } of items) drawRow(sheet, description, amount);
    if (groups.length > 1 && items.length > 1)
      drawRow(sheet, words.subtotal, sumOf(items), 'text', INK.quiet);
  }
  doc.y = makeRoom(sheet, 100) + 12;
  drawRow(sheet, words.total, bill.total, 'bold');
  if (sums.onEarlierBills) drawRow(sheet, words.onEarlierBills, -sums.onEarlierBills);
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

export default function draw({ operator, bill, sums, holder, language, now }: Drawing): Promise<Buffer> {
  const words = PDF_WORDS[language];
  const locale = localeFor(language, operator.country);
  const doc = new PdfDocument({
    size: 'A4',
    margin: LEFT,
    font: FONTS.text as unknown as string,
    bufferPages: true,
    lang: language,
    displayTitle: true,
    info: { Title: `${words.title} ${bill.number}`, Author: operator.name },
  });
  for (const [name, font] of Object.entries(FONTS)) doc.registerFont(name, font);
  const money = (minor: number): string =>
    formatMoney(toDecimal(minor, bill.currency), bill.currency, locale);
  const sheet = { doc, operator, words, locale, money };
  drawHead(sheet, bill, holder);
  drawPanel(sheet, bill, sums, now);
  drawLines(sheet, bill, sums);
  drawFooters(sheet, bill);
  doc.end();
  return buffer(doc);
}
