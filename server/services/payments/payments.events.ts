interface PaymentEvent {
  paymentId: string;
  providerPaymentId: string | null;
  billId: string;
  bill: string;
  /** Each bill's part of the payment. `billId` and `bill` are the first of these. */
  bills: { billId: string; bill: string; amount: string }[];
  username: string;
  amount: string;
  currency: string;
  method: string | null;
  paidAt: string | undefined;
  refunded: string;
  chargedBack: string;
  net: string;
  billBalance: string;
  overpaid: string | undefined;
  taken: string | undefined;
}

export interface PaymentsEvents {
  'payment.paid': PaymentEvent;
  'payment.refunded': PaymentEvent;
  'payment.charged_back': PaymentEvent;
  'payment.wrong_amount': PaymentEvent;
}
