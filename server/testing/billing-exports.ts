// Made-up files for the customer k1, laid out as billing systems export them. In each, "@" stands for
// the start of the usual header and "#" for the start of a row. Today is 5 December 2026.

const HEADER = 'bill,username,period,dueDate,currency,description,amount';
const lines = (...rows: string[]) => ['@', ...rows.map((row) => `#R-1,${row}`)].join('\n');
const withColumn = (header: string, ...rows: string[]) =>
  [`@,${header}`, ...rows.map((row, index) => `#R-${index + 1},Fibre 300,${row}`)].join('\n');
const afterOctober = (...rows: string[]) =>
  `${lines(...rows)}\nR-0,k1,2026-10,2026-11-20,EUR,Fibre 300,40.00`;

export function expand(file: string): string {
  return file
    .replace(/^ +/gm, '')
    .replace(/^@/, HEADER)
    .replace(/^#([^,]+),/gm, '$1,k1,2026-11,2026-12-20,EUR,');
}

/** Each imports with no flag. The amount is what is then due, or the credit with a minus. */
export const UNDERSTOOD: [name: string, due: string, file: string][] = [
  ['a credit note', '20.00', '@\n#G-1,Credit for the October outage,-30.00\n#R-2,Fibre 300,50.00'],
  ['a carried balance', '80.00', afterOctober('Balance brought forward,40.00', 'Fibre 300,40.00')],
  [
    'a statement',
    '40.00',
    afterOctober('Previous balance,40.00', '"Payment received, thank you",-40.00', 'Fibre 300,40.00'),
  ],
  ['statuses', '45.00', withColumn('Status', '50.00,Paid', '50.00,Void', '45.00,Open', '50.00,Draft')],
  ['an open balance', '20.00', withColumn('Balance', '50.00,0.00', '50.00,20.00')],
  ['a CR suffix', '40.00', lines('Fibre 300,50.00', 'Loyalty credit,10.00 CR')],
  ['a total row', '42.00', lines('Fibre 300,40.00', 'Calls,2.00', 'Total,42.00')],
  [
    'debit and credit marks',
    '40.00',
    `bill;username;period;dueDate;currency;description;amount;Soll/Haben
    R-1;k1;2026-11;20.12.2026;EUR;Glasfaser 300;50,00;S
    R-1;k1;2026-11;20.12.2026;EUR;Gutschrift;10,00;H`,
  ],
  ['a direct debit', '0.00', withColumn('Zahlart', '39.99,SEPA-Lastschrift')],

  [
    'other ways to write a minus',
    '38.00',
    lines('Plan,50.00 DR', 'A,(3.00)', 'B,3.00-', 'C,"3,00 H"', 'D,€3.00CR'),
  ],
  [
    'a German statement',
    '55.00',
    afterOctober(
      'Saldovortrag 31.10.2026,40.00',
      'Zahlungseingang vom 18.11.,25.00',
      'Glasfaser,40.00',
      'Rechnungsbetrag,40.00',
      'Zu zahlender Betrag,55.00',
    ),
  ],
  [
    'a statement that sums up the old balance',
    '50.00',
    afterOctober(
      'Amount of your last bill,40.00',
      'Payment 12 Nov,-30.00',
      'Balance forward,10.00',
      'Fibre 300,40.00',
      'Total amount due,50.00',
    ),
  ],
  [
    'a summary statement',
    '80.00',
    afterOctober('Past due amount,40.00', 'Current charges,40.00', 'New balance,80.00'),
  ],
  [
    'a credit note that the next bill applies',
    '20.00',
    `${lines('Fibre,50.00', 'Credit applied,-30.00')}\nG-1,k1,2026-10,2026-11-20,EUR,Outage,-30.00`,
  ],
  [
    'a sum that is one by chance only',
    '74.94',
    `${lines('SIM,9.99', 'Calls,9.99', 'TV,19.98')}\n#R-2,SIM,15.00\n#R-2,TV,19.98`,
  ],
  ['a plan that is renamed', '82.00', afterOctober('Fibre 500,40.00', 'Calls,2.00')],
  ['a total under money words', '30.00', lines('SIM,10.00', 'TV,20.00', 'You pay,30.00')],
  ['round prices that add up', '60.00', lines('SIM,10.00', 'TV,20.00', 'Fibre,30.00')],
  ['credit brought forward', '30.00', lines('Guthaben aus Vormonat,10.00', 'Glasfaser,40.00')],
  [
    'subtotals, net, tax and gross rows',
    '59.50',
    lines(
      'Mobile M,8.00',
      'Calls,2.00',
      'Summe Mobilfunk,10.00',
      'Fibre,40.00',
      'Summe Festnetz,40.00',
      'Nettobetrag,50.00',
      'MwSt. 19 %,9.50',
      'Gesamtbetrag inkl. MwSt.,59.50',
    ),
  ],
  [
    'a total above its lines, and included tax',
    '42.00',
    lines('Grand total,42.00', 'Fibre 300,40.00', 'Calls,2.00', 'davon MwSt. 19%,6.71'),
  ],
  [
    'charges that only sound like something else',
    '72.00',
    lines(
      'Fibre 300,40.00',
      'Total Protect,5.00',
      'Late payment fee,3.00',
      'Handset payment 3 of 24,20.00',
      'Direct debit discount,-1.00',
      'Rücklastschriftgebühr,4.00',
      'Interest on overdue balance,1.00',
      'Data carried over,0.00',
    ),
  ],
  [
    'totals under no bill',
    '42.00',
    `${lines('Fibre 300,40.00', 'Calls,2.00')}\n,k1,,,,Summe,42.00\nTOTAL,,,,,,42.00`,
  ],
  ['an amount paid', '30.00', withColumn('Amount Paid', '50.00,50.00', '50.00,20.00')],
  ['paid as yes or no', '45.00', withColumn('Bezahlt', '50.00,ja', '45.00,nein')],
  ['a date of payment', '45.00', withColumn('Bezahlt am', '50.00,01.12.2026', '45.00,')],
  ['a mark for cancelled bills', '45.00', withColumn('Storniert', '50.00,x', '45.00,')],
  ['figures that disagree, by the lower amount', '0.00', withColumn('Status,Balance', '50.00,Paid,50.00')],
  ['tax on top of the amount', '59.50', withColumn('tax', '50.00,9.50')],
  [
    'columns that change nothing',
    '50.00',
    withColumn(
      'Quantity,Unit Price,Discount,VAT ID,Payment terms,Region',
      '50.00,2,25.00,0.00,DE1,Net 20,North',
    ),
  ],
  [
    'Zoho Books',
    '19.50',
    `Invoice Date,Invoice Number,Invoice Status,Customer Number,Customer Name,Due Date,Currency Code,SubTotal,Total,Balance,Adjustment,Item Name,Quantity,Item Price,Item Total,Item Tax %,Item Tax Amount
    2026-11-30,INV-1,Partially Paid,k1,Example,2026-12-20,EUR,50.00,60.00,19.50,0.50,Fibre 300,1,40.00,40.00,19,7.60
    2026-11-30,INV-1,Partially Paid,k1,Example,2026-12-20,EUR,50.00,60.00,19.50,0.50,Extra SIM,2,5.00,10.00,19,1.90
    2026-10-30,INV-0,Closed,k1,Example,2026-11-20,EUR,40.00,47.60,0.00,0,Fibre 300,1,40.00,40.00,19,7.60`,
  ],
  [
    'Xero, by e-mail address',
    '37.60',
    `*ContactName,EmailAddress,*InvoiceNumber,*InvoiceDate,*DueDate,Total,TaxTotal,InvoiceAmountPaid,InvoiceAmountDue,*Description,*Quantity,*UnitAmount,LineAmount,TaxAmount,Currency,Type,Sent,Status
    Ex,K1@example.test,INV-1,30/11/2026,20/12/2026,59.5000,9.5000,10.0000,49.5000,Fibre 300,1.0000,40.0000,40.0000,7.6000,EUR,Sales invoice,Sent,Awaiting Payment
    Ex,K1@example.test,INV-1,30/11/2026,20/12/2026,59.5000,9.5000,10.0000,49.5000,Extra SIM,2.0000,5.0000,10.0000,1.9000,EUR,Sales invoice,Sent,Awaiting Payment
    Ex,K1@example.test,INV-1,30/11/2026,20/12/2026,59.5000,9.5000,10.0000,49.5000,Thank you for your custom,,,,,EUR,Sales invoice,Sent,Awaiting Payment
    Ex,k1@example.test,INV-0,30/10/2026,20/11/2026,47.6000,7.6000,47.6000,0.0000,Tax inclusive,1.0000,47.6000,47.6000,7.6000,EUR,Sales invoice,Sent,Paid
    Ex,k1@example.test,INV-2,30/11/2026,20/12/2026,47.6000,7.6000,0.0000,0.0000,Fibre 300,1.0000,40.0000,40.0000,7.6000,EUR,Sales invoice,Unsent,Voided
    Ex,k1@example.test,CN-1,30/11/2026,,-11.9000,-1.9000,0.0000,-11.9000,Outage,1.0000,-10.0000,-10.0000,-1.9000,EUR,Sales credit note,Sent,Awaiting Payment`,
  ],
  [
    'QuickBooks',
    '15.00',
    `Example Telecom\nInvoice List by Date\n\nDate,Transaction Type,Num,Customer,Memo/Description,Due Date,Amount,Open Balance
    10/30/2026,Invoice,1001,k1,,11/20/2026,"1,050.00",0.00
    11/30/2026,Invoice,1002,k1,,12/20/2026,50.00,20.00
    11/30/2026,Credit Memo,1003,k1,,,-5.00,-5.00
    Total for k1,,,,,,"$1,095.00",$15.00`,
  ],
  [
    'Stripe',
    '30.00',
    `id,Number,Customer Email,Date (UTC),Due Date (UTC),Currency,Subtotal,Tax,Total,Starting Balance,Amount Due,Amount Paid,Paid,Status,Collection Method
    in_1,A-0001,k1@example.test,2026-10-30 09:00,2026-11-20 09:00,eur,42.02,7.98,50.00,0.00,50.00,50.00,true,paid,send_invoice
    in_2,A-0002,k1@example.test,2026-11-30 09:00,2026-12-20 09:00,eur,33.61,6.39,40.00,-10.00,30.00,0.00,false,open,send_invoice
    in_3,A-0003,k1@example.test,2026-11-30 09:00,,eur,33.61,6.39,40.00,0.00,40.00,0.00,false,open,charge_automatically`,
  ],
  [
    'Odoo',
    '19.50',
    `Number,Customer,Invoice/Bill Date,Due Date,Total Signed,Amount Due Signed,Status,Payment Status,Invoice lines/Label,Invoice lines/Subtotal
    INV/2026/1,k1,2026-11-30,2026-12-20,59.5,19.5,Posted,Partially Paid,Fibre 300,40.0
    ,,,,,,,,Extra SIM,10.0
    INV/2026/2,k1,2026-11-30,2026-12-20,47.6,47.6,Cancelled,Not Paid,Fibre 300,40.0`,
  ],
  [
    'a German list of documents',
    '47.60',
    `Belegart;Rechnungs-Nr.;Kundennummer;Rechnungsdatum;Fällig am;Netto;USt.;Brutto (EUR);Status;Zahlungsart
    Rechnung;RE-1;k1;30.10.2026;20.11.2026;50,00;9,50;59,50;bezahlt;Überweisung
    Rechnung;RE-2;k1;30.11.2026;20.12.2026;50,00;9,50;59,50;offen;Überweisung
    Rechnung;RE-3;k1;30.11.2026;20.12.2026;50,00;9,50;59,50;storniert;Überweisung
    Rechnung;RE-4;k1;30.11.2026;20.12.2026;50,00;9,50;59,50;Entwurf;Überweisung
    Gutschrift;GS-1;k1;30.11.2026;;10,00;1,90;11,90;offen;
    Summe;;;;;210,00;39,90;249,90;;`,
  ],
  [
    'an open-item list in the manner of DATEV',
    '1224.50',
    `Konto;Rechnungs-Nr.;Datum;Fälligkeit;Betrag Soll;Betrag Haben;Saldo;Buchungstext
    k1;1001;30.11.2026;20.12.2026;1.234,50;;1.234,50 S;Rechnung November
    k1;1002;30.11.2026;30.11.2026;;10,00;10,00 H;Gutschrift`,
  ],
  [
    'an open-item list in the manner of SAP',
    '40.00',
    `Account;Document Number;Document Type;Document Date;Net due date;Debit/Credit ind;Amount in doc. curr.;Currency;Clearing date;Text
    k1;1800000001;RV;30.10.2026;20.11.2026;S;50,00;EUR;18.11.2026;Oktober
    k1;1800000002;RV;30.11.2026;20.12.2026;S;50,00;EUR;;November
    k1;1600000003;DG;30.11.2026;30.11.2026;H;10,00-;EUR;;Kulanz`,
  ],
  [
    'a telecom bill run with a row for each bill',
    '55.00',
    `Account Number,Bill No,Bill Date,Billing Period,Previous Balance,Payments,Current Charges,Total Due
    k1,B-1,2026-10-31,01.10.2026 - 31.10.2026,0.00,0.00,40.00,40.00
    k1,B-2,2026-11-30,01.11.2026 - 30.11.2026,40.00,-25.00,40.00,55.00`,
  ],
  [
    'a telecom bill run with typed lines',
    '42.00',
    withColumn('Line Type', '40.00,RECURRING') +
      '\n#R-1,,2.00,USAGE\n#R-1,Oct,30.00,BALANCE_FWD\n#R-1,Bank,-30.00,PAYMENT\n#R-1,,42.00,TOTAL',
  ],
  [
    'a gross total repeated on net lines',
    '59.50',
    `Rechnung;Kunde;Datum;Leistung;Netto;Brutto
    1;k1;30.11.2026;Glasfaser;40,00;59,50
    1;k1;30.11.2026;SIM;10,00;59,50`,
  ],
  [
    'bills whose rows are mixed',
    '92.00',
    '@\n#R-1,Fibre,40.00\n#R-2,Mobile,50.00\n#R-1,Calls,2.00\n#R-2,Total,50.00\n#R-1,Total,42.00',
  ],
];

type Flags = Partial<Record<'map' | 'ignore' | 'means' | 'set', string[]>>;

/** Each is refused with these words, and with the flags gives that amount. */
export const REFUSED: [words: string, flags: Flags, due: string, file: string][] = [
  ['--map paid="Credit"', { map: ['paid=Credit'] }, '40.00', withColumn('Credit', '50.00,10.00')],
  [
    '"Erledigt" may change',
    { map: ['paid=Erledigt'] },
    '45.00',
    withColumn('Erledigt', '50.00,ja', '45.00,nein'),
  ],
  ['"Eingang" may change', { map: ['paid=Eingang'] }, '20.00', withColumn('Eingang', '50.00,30')],
  [
    '"Zustand" may change',
    { map: ['status=Zustand'], means: ['B=paid', 'O=open'] },
    '45.00',
    withColumn('Zustand', '50.00,B', '45.00,O'),
  ],
  ['"Remark" may change', { ignore: ['Remark'] }, '50.00', withColumn('Remark', '50.00,paid on 12 Nov')],
  [
    '"Hinweis" may change',
    { ignore: ['Hinweis'] },
    '50.00',
    withColumn('Hinweis', '50.00,Storniert am 3.11.'),
  ],
  [
    '"Abbuchung am" may change',
    { ignore: ['Abbuchung am'], set: ['collection=debit'] },
    '0.00',
    withColumn('Abbuchung am', '50.00,20.12.2026'),
  ],
  [
    '--map type="Dokument"',
    { map: ['type=Dokument'], means: ['Angebot=ignore'] },
    '45.00',
    withColumn('Dokument', '50.00,Angebot', '45.00,Rechnung'),
  ],
  ['--set balance=0', { set: ['balance=0'] }, '45.00', withColumn('Offen', '50.00,', '45.00,45.00')],
  ['numbered like a credit note', { set: ['type=invoice'] }, '10.00', '@\n#CN-1,Outage,10.00'],
  [
    '--map currency="Devise"',
    { map: ['currency=Devise'] },
    '50.00',
    'Invoice,Customer,Date,Amount,Devise\n1,k1,2026-11-30,50.00,CHF',
  ],
  [
    'the same on every line',
    { map: ['total=Amount', 'amount=Price'] },
    '42.00',
    'Invoice,Customer,Date,Item,Price,Amount\n1,k1,2026-11-30,Fibre,40.00,42.00\n1,k1,2026-11-30,Calls,2.00,42.00',
  ],
  [
    'may be its balance carried forward',
    { means: ['Report=carried'] },
    '80.00',
    afterOctober('Report 10/2026,40.00', 'Fibre 300,40.00'),
  ],
  [
    'may be its balance carried forward',
    { means: ['Report=carried', 'Versement=payment'] },
    '42.00',
    afterOctober('Report,40.00', 'Versement,-40.00', 'Fibre 300,40.00', 'Calls,2.00'),
  ],
  [
    'may be its balance carried forward',
    { means: ['Report=carried'] },
    '80.00',
    '@\n#R-1,Fibre 300,40.00\nR-0,k1,2026-10,2026-11-20,EUR,Fibre 300,40.00\n#R-1,Report,40.00',
  ],
  [
    'may be its balance carried forward',
    { means: ['Second line=charge'] },
    '120.00',
    afterOctober('Fibre 300,40.00', 'Second line,40.00'),
  ],
  [
    'is the sum of',
    { means: ['A régler=total'] },
    '42.00',
    lines('A régler,42.00', 'Fibre,40.00', 'Appels,2.00'),
  ],
  [
    'is the sum of',
    { means: ['Montant HT=total'] },
    '49.98',
    lines('Fibre,40.00', 'Appels,2.00', 'Montant HT,42.00', 'TVA,7.98'),
  ],
  [
    'is the sum of',
    { means: ['Montant=total'] },
    '65.00',
    '@\n#R-1,Fibre,40.00\n#R-1,Montant,40.00\n#R-2,Mobile,25.00\n#R-2,Montant,25.00',
  ],
  [
    'is the sum of',
    { means: ['Montant=total'] },
    '65.17',
    '@\n#R-1,Fibre,40.00\n#R-1,Montant,40.00\n#R-2,Mobile,25.00\n#R-2,Appels,0.17\n#R-2,Montant,25.17',
  ],
  [
    'would be charged',
    { means: ['Treuerabatt=credit'] },
    '45.00',
    lines('Glasfaser,50.00', 'Treuerabatt,5.00'),
  ],
  [
    'may be no new charge',
    { means: ['Already paid=paid'] },
    '30.00',
    lines('Fibre,50.00', 'Already paid,20.00'),
  ],
  [
    'is the sum of the rows above it',
    { means: ['Montant TTC=total'] },
    '42.17',
    lines('Fibre,40.00', 'Appels,2.17', 'Montant TTC,42.17'),
  ],
  [
    'is the sum of the rows above it',
    { means: ['TV=charge'] },
    '39.96',
    lines('SIM,9.99', 'Calls,9.99', 'TV,19.98'),
  ],
  [
    'has no description',
    { map: ['description=Libellé'] },
    '40.00',
    'bill,username,date,Libellé,amount\n1,k1,2026-11-30,Fibre,40.00\n1,k1,2026-11-30,davon MwSt,6.39',
  ],
  [
    '"Restant" may change what is owed',
    { map: ['balance=Restant'] },
    '20.00',
    withColumn('Restant', '50.00,20.00'),
  ],
  [
    '"Credits applied" may change',
    { map: ['paid=Credits applied'] },
    '45.00',
    withColumn('Credits applied', '50.00,5'),
  ],
  ['--ignore "Rabatt"', { ignore: ['Rabatt'] }, '50.00', withColumn('Rabatt', '50.00,10%')],
  [
    '--map status="Vermerk"',
    { map: ['status=Vermerk'] },
    '45.00',
    withColumn('Vermerk', '45.00,', '50.00,storniert'),
  ],
  ['--map debitCredit="KZ"', { map: ['debitCredit=KZ'] }, '40.00', withColumn('KZ', '50.00,S', '10.00,H')],
  [
    '"Mandatsreferenz" may change',
    { ignore: ['Mandatsreferenz'] },
    '50.00',
    withColumn('Mandatsreferenz', '50.00,M-1'),
  ],
  ['"Steuersatz" may change', { ignore: ['Steuersatz'] }, '50.00', withColumn('Steuersatz', '50.00,19')],
  ['"Sum total" may change', { ignore: ['Sum total'] }, '50.00', withColumn('Sum total', '50.00,60')],
  [
    '--means "Klärfall=',
    { means: ['Klärfall=draft', '200=open'] },
    '45.00',
    withColumn('Status', '50.00,Klärfall', '45.00,200'),
  ],
  [
    '--means "Kreditkarte=',
    { means: ['Kreditkarte=debit'] },
    '0.00',
    withColumn('Zahlart', '50.00,Kreditkarte'),
  ],
  [
    'nothing says how much',
    { means: ['Partially paid=paid'] },
    '0.00',
    withColumn('Status', '50.00,Partially paid'),
  ],
  ['does not look like tax on top', { ignore: ['MwSt'] }, '59.50', withColumn('MwSt', '59.50,9.50')],
  ['does not look like tax on top', { map: ['tax='] }, '70.00', withColumn('VAT', '70.00,19')],
  ['is before tax', { map: ['amount=Netto'] }, '50.00', 'Rechnung;Kunde;Datum;Netto\n1;k1;30.11.2026;50,00'],
  [
    'balance of the whole account',
    { ignore: ['Saldo'] },
    '100.00',
    withColumn('Saldo', '50.00,50.00', '50.00,100.00'),
  ],
  [
    'may be no new charge',
    { means: ['Balance transfer=carried'] },
    '80.00',
    afterOctober('Balance transfer 10/2026,40.00', 'Fibre,40.00'),
  ],
  [
    'no balance is brought forward',
    { means: ['Zahlung=paid'] },
    '15.00',
    lines('Fibre,40.00', 'Zahlung vom 02.12.,-25.00'),
  ],
  [
    'may be a charge, or repeat',
    { means: ['Total Protect=charge'] },
    '10.00',
    lines('SIM,5.00', 'Total Protect,5.00'),
  ],
  ['one may be missing', { means: ['Total=ignore'] }, '40.00', lines('Fibre,40.00', 'Total,42.00')],
  [
    'would be charged',
    { means: ['Gutschrift=credit'] },
    '40.00',
    lines('Glasfaser,50.00', 'Gutschrift Störung,10.00'),
  ],
  [
    'is a payment',
    { means: ['Payment=ignore'] },
    '50.00',
    'Num,Type,Customer,Date,Total\n1,Invoice,k1,2026-11-30,50.00\n2,Payment,k1,2026-12-01,-50.00',
  ],
  [
    'cancels another bill',
    { means: ['Stornorechnung=ignore'] },
    '0.00',
    withColumn('Belegart,Status', '50.00,Rechnung,storniert', '-50.00,Stornorechnung,offen'),
  ],
  [
    '--map amount="Total"',
    { map: ['amount=Total'] },
    '42.00',
    'Invoice,Customer,Date,Item,Total\n1,k1,2026-11-30,Fibre,40.00\n1,k1,2026-11-30,Calls,2.00',
  ],
  [
    'no column holds their amounts',
    { map: ['amount=Total'] },
    '10.00',
    'Invoice,Customer,Date,Item,Total\n1,k1,2026-11-30,SIM,5.00\n1,k1,2026-11-30,TV,5.00',
  ],
];
