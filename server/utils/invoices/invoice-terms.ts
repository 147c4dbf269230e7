import { InvoiceFault, type XmlNode } from './xml-tree';

type Text = string | undefined;

interface Item {
  description: Text;
  amount: Text;
}

/** The business terms of EN 16931 that a bill needs, as written. */
export interface InvoiceTerms {
  number: Text; // BT-1
  issueDate: Text; // BT-2
  typeCode: Text; // BT-3
  currency: Text; // BT-5
  dueDate: Text; // BT-9
  precedingNumber: Text; // BT-25
  buyerId: Text; // BT-46
  periodStart: Text; // BT-73
  paymentMeans: Text[]; // BT-81
  lines: Item[]; // BT-153, BT-131
  adjustments: (Item & { isCharge: boolean })[]; // BT-92, BT-99
  taxes: { rate: Text; amount: Text }[]; // BT-119, BT-117
  /** XRechnung's extension: what the seller collects for others, as telephone bills do. */
  thirdParties: Item[];
  lineTotal: Text; // BT-106
  netTotal: Text; // BT-109
  grossTotal: Text; // BT-112
  prepaid: Text; // BT-113
  rounding: Text; // BT-114
  payable: Text; // BT-115
  /** In Base64. BT-125 */
  attachments: string[];
}

const isTrue = (text: Text): boolean => text === 'true' || text === '1';
const contents = (nodes: XmlNode[]): string[] => nodes.map(({ content }) => content);

function fromUbl(root: XmlNode): InvoiceTerms {
  const currency = root.text('DocumentCurrencyCode');
  const total = (name: string): Text => root.text(`LegalMonetaryTotal/${name}`);
  // A second tax total is the same tax in the seller's own currency.
  const isInCurrency = (tax: XmlNode): boolean =>
    (tax.all('TaxAmount')[0]?.attributes['currencyID'] ?? currency) === currency;
  return {
    number: root.text('ID'),
    issueDate: root.text('IssueDate'),
    typeCode: root.name === 'CreditNote' ? '381' : root.text('InvoiceTypeCode'),
    currency,
    dueDate: root.text('DueDate', 'PaymentMeans/PaymentDueDate'),
    precedingNumber: root.text('BillingReference/InvoiceDocumentReference/ID'),
    buyerId: root.text(
      'AccountingCustomerParty/Party/PartyIdentification/ID',
      'AccountingCustomerParty/SupplierAssignedAccountID',
    ),
    periodStart: root.text('InvoicePeriod/StartDate'),
    paymentMeans: root.all('PaymentMeans').map((means) => means.text('PaymentMeansCode')),
    lines: root.all(`${root.name}Line`).map((line) => ({
      description: line.text('Item/Name', 'Item/Description'),
      amount: line.text('LineExtensionAmount'),
    })),
    adjustments: root.all('AllowanceCharge').map((item) => ({
      description: item.text('AllowanceChargeReason'),
      amount: item.text('Amount'),
      isCharge: isTrue(item.text('ChargeIndicator')),
    })),
    taxes: root
      .all('TaxTotal/TaxSubtotal')
      .filter(isInCurrency)
      .map((tax) => ({ rate: tax.text('TaxCategory/Percent'), amount: tax.text('TaxAmount') })),
    thirdParties: root
      .all('PrepaidPayment')
      .map((item) => ({ description: item.text('InstructionID', 'ID'), amount: item.text('PaidAmount') })),
    lineTotal: total('LineExtensionAmount'),
    netTotal: total('TaxExclusiveAmount'),
    grossTotal: total('TaxInclusiveAmount'),
    prepaid: total('PrepaidAmount'),
    rounding: total('PayableRoundingAmount'),
    payable: total('PayableAmount'),
    attachments: contents(root.all('AdditionalDocumentReference/Attachment/EmbeddedDocumentBinaryObject')),
  };
}

function fromCii(root: XmlNode): InvoiceTerms {
  const [trade = root] = root.all('SupplyChainTradeTransaction');
  const [settlement = trade] = trade.all('ApplicableHeaderTradeSettlement');
  const total = (name: string): Text =>
    settlement.text(`SpecifiedTradeSettlementHeaderMonetarySummation/${name}`);
  const buyer = 'ApplicableHeaderTradeAgreement/BuyerTradeParty';
  // The extended profile also has lines that group or explain others.
  const isCounted = (line: XmlNode): boolean =>
    !['GROUP', 'INFORMATION'].includes(
      line.text('AssociatedDocumentLineDocument/LineStatusReasonCode') ?? '',
    );
  return {
    number: root.text('ExchangedDocument/ID'),
    issueDate: root.text('ExchangedDocument/IssueDateTime/DateTimeString'),
    typeCode: root.text('ExchangedDocument/TypeCode'),
    currency: settlement.text('InvoiceCurrencyCode'),
    dueDate: settlement.text('SpecifiedTradePaymentTerms/DueDateDateTime/DateTimeString'),
    precedingNumber: settlement.text('InvoiceReferencedDocument/IssuerAssignedID'),
    buyerId: trade.text(`${buyer}/ID`, `${buyer}/GlobalID`),
    periodStart: settlement.text('BillingSpecifiedPeriod/StartDateTime/DateTimeString'),
    paymentMeans: settlement
      .all('SpecifiedTradeSettlementPaymentMeans')
      .map((means) => means.text('TypeCode')),
    lines: trade
      .all('IncludedSupplyChainTradeLineItem')
      .filter(isCounted)
      .map((line) => ({
        description: line.text('SpecifiedTradeProduct/Name', 'SpecifiedTradeProduct/Description'),
        amount: line.text(
          'SpecifiedLineTradeSettlement/SpecifiedTradeSettlementLineMonetarySummation/LineTotalAmount',
        ),
      })),
    adjustments: [
      ...settlement.all('SpecifiedTradeAllowanceCharge').map((item) => ({
        description: item.text('Reason'),
        amount: item.text('ActualAmount'),
        isCharge: isTrue(item.text('ChargeIndicator/Indicator')),
      })),
      ...settlement.all('SpecifiedLogisticsServiceCharge').map((item) => ({
        description: item.text('Description'),
        amount: item.text('AppliedAmount'),
        isCharge: true,
      })),
    ],
    taxes: settlement
      .all('ApplicableTradeTax')
      .map((tax) => ({ rate: tax.text('RateApplicablePercent'), amount: tax.text('CalculatedAmount') })),
    thirdParties: [],
    lineTotal: total('LineTotalAmount'),
    netTotal: total('TaxBasisTotalAmount'),
    grossTotal: total('GrandTotalAmount'),
    prepaid: total('TotalPrepaidAmount'),
    rounding: total('RoundingAmount'),
    payable: total('DuePayableAmount'),
    attachments: contents(
      trade.all('ApplicableHeaderTradeAgreement/AdditionalReferencedDocument/AttachmentBinaryObject'),
    ),
  };
}

export function termsOf(root: XmlNode): InvoiceTerms {
  // Peppol's envelope.
  const document = root.name === 'StandardBusinessDocument' ? (root.children.at(-1) ?? root) : root;
  if (document.name === 'Invoice' || document.name === 'CreditNote') return fromUbl(document);
  if (document.name === 'CrossIndustryInvoice') return fromCii(document);
  if (document.name === 'CrossIndustryDocument') {
    throw new InvoiceFault('is ZUGFeRD 1, which is older than EN 16931. Export it as ZUGFeRD 2 or Factur-X');
  }
  throw new InvoiceFault(
    `is not an invoice in UBL or CII: its root element is "${document.name.slice(0, 80)}"`,
  );
}
