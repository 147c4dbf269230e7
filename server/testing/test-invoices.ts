import { buffer } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import PdfDocument from 'pdfkit';

/** A made-up invoice. Amounts are as they are written. */
export interface TestInvoice {
  number: string;
  buyer?: string;
  type?: string;
  issued?: string;
  due?: string;
  means?: string;
  corrects?: string;
  lines?: [name: string, amount: string][];
  allowance?: string;
  tax?: string;
  total?: string;
  rounding?: string;
  prepaid?: string;
  payable?: string;
  attachment?: Buffer;
}

const DEFAULTS = {
  type: '380',
  issued: '2026-11-30',
  lines: [
    ['Fibre 300', '40.00'],
    ['Extra SIM', '10.00'],
  ],
  tax: '9.50',
  total: '59.50',
};

/** The elements of a path around their content, or nothing without one. */
function tag(path: string, content: string | undefined): string {
  if (!content) return '';
  return path.split('/').reduceRight((inner, name) => `<${name}>${inner}</${name.split(' ')[0]}>`, content);
}

export function ublInvoice(invoice: TestInvoice): string {
  const it = { ...DEFAULTS, ...invoice };
  const root = it.type === '381' ? 'CreditNote' : 'Invoice';
  const money = (name: string, amount?: string) => tag(`cbc:${name} currencyID="EUR"`, amount);
  const space = 'urn:oasis:names:specification:ubl:schema:xsd';
  return `<?xml version="1.0" encoding="UTF-8"?>
<${root} xmlns="${space}:${root}-2" xmlns:cac="${space}:CommonAggregateComponents-2" xmlns:cbc="${space}:CommonBasicComponents-2">
  ${tag('cbc:ID', it.number)}${tag('cbc:IssueDate', it.issued)}${tag('cbc:DueDate', it.due)}
  ${tag(`cbc:${root}TypeCode`, it.type)}${tag('cbc:DocumentCurrencyCode', 'EUR')}
  ${tag('cac:BillingReference/cac:InvoiceDocumentReference/cbc:ID', it.corrects)}
  ${tag('cac:AdditionalDocumentReference/cac:Attachment/cbc:EmbeddedDocumentBinaryObject', it.attachment?.toString('base64'))}
  ${tag('cac:AccountingSupplierParty/cac:Party/cac:PartyIdentification/cbc:ID', 'the seller')}
  ${tag('cac:AccountingCustomerParty/cac:Party/cac:PartyIdentification/cbc:ID', it.buyer)}
  ${tag('cac:PaymentMeans/cbc:PaymentMeansCode', it.means)}
  ${tag('cac:AllowanceCharge', it.allowance && tag('cbc:ChargeIndicator', 'false') + money('Amount', it.allowance))}
  ${tag('cac:TaxTotal/cac:TaxSubtotal', money('TaxAmount', it.tax) + tag('cac:TaxCategory/cbc:Percent', '19.00'))}
  <cac:LegalMonetaryTotal>
    ${money('TaxInclusiveAmount', it.total)}${money('PrepaidAmount', it.prepaid)}
    ${money('PayableRoundingAmount', it.rounding)}${money('PayableAmount', it.payable ?? it.total)}
  </cac:LegalMonetaryTotal>
  ${it.lines.map(([name, amount]) => tag(`cac:${root}Line`, money('LineExtensionAmount', amount) + tag('cac:Item/cbc:Name', name))).join('\n')}
</${root}>`;
}

export function ciiInvoice(invoice: TestInvoice): string {
  const it = { ...DEFAULTS, ...invoice };
  const date = (name: string, day?: string) =>
    tag(`${name}/udt:DateTimeString format="102"`, day?.replaceAll('-', ''));
  const line = ([name, amount]: string[]) =>
    tag('ram:SpecifiedTradeProduct/ram:Name', name) +
    tag(
      'ram:SpecifiedLineTradeSettlement/ram:SpecifiedTradeSettlementLineMonetarySummation/ram:LineTotalAmount',
      amount,
    );
  const space = 'urn:un:unece:uncefact:data:standard';
  return `<?xml version="1.0" encoding="UTF-8"?>
<rsm:CrossIndustryInvoice xmlns:rsm="${space}:CrossIndustryInvoice:100" xmlns:udt="${space}:UnqualifiedDataType:100"
  xmlns:ram="${space}:ReusableAggregateBusinessInformationEntity:100">
  ${tag('rsm:ExchangedDocument', tag('ram:ID', it.number) + tag('ram:TypeCode', it.type) + date('ram:IssueDateTime', it.issued))}
  <rsm:SupplyChainTradeTransaction>
    ${it.lines.map((item) => tag('ram:IncludedSupplyChainTradeLineItem', line(item))).join('\n')}
    ${tag('ram:ApplicableHeaderTradeAgreement/ram:BuyerTradeParty/ram:ID', it.buyer)}
    <ram:ApplicableHeaderTradeSettlement>
      ${tag('ram:InvoiceCurrencyCode', 'EUR')}${tag('ram:SpecifiedTradeSettlementPaymentMeans/ram:TypeCode', it.means)}
      ${tag('ram:ApplicableTradeTax', tag('ram:CalculatedAmount', it.tax) + tag('ram:RateApplicablePercent', '19'))}
      ${tag('ram:SpecifiedTradeAllowanceCharge', it.allowance && tag('ram:ChargeIndicator/udt:Indicator', 'false') + tag('ram:ActualAmount', it.allowance))}
      ${date('ram:SpecifiedTradePaymentTerms/ram:DueDateDateTime', it.due)}
      <ram:SpecifiedTradeSettlementHeaderMonetarySummation>
        ${tag('ram:RoundingAmount', it.rounding)}${tag('ram:GrandTotalAmount', it.total)}
        ${tag('ram:TotalPrepaidAmount', it.prepaid)}${tag('ram:DuePayableAmount', it.payable ?? it.total)}
      </ram:SpecifiedTradeSettlementHeaderMonetarySummation>
      ${tag('ram:InvoiceReferencedDocument/ram:IssuerAssignedID', it.corrects)}
    </ram:ApplicableHeaderTradeSettlement>
  </rsm:SupplyChainTradeTransaction>
</rsm:CrossIndustryInvoice>`;
}

/** With an attachment, it is laid out as Factur-X. */
export function testPdf(text: string, ...attachments: (string | Buffer)[]): Promise<Buffer> {
  const doc = new PdfDocument().text(text);
  for (const [index, content] of attachments.entries()) {
    doc.file(Buffer.from(content), { name: index === 0 ? 'factur-x.xml' : `${index}.xml`, type: 'text/xml' });
  }
  doc.end();
  return buffer(doc);
}

export function zipOf(files: Record<string, string | Uint8Array>): Uint8Array {
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, content]) => [name, Buffer.from(content)])),
  );
}
