interface AgreementEvent {
  agreementId: string;
  username: string;
  kind: 'later-date' | 'instalments';
  amount: string;
  currency: string;
  grantedBy: string | undefined;
  /** What falls due on each bill, and when. */
  parts: { billId: string; bill: string | null; dueDate: string; amount: string }[];
}

export interface AgreementsEvents {
  'agreement.made': AgreementEvent;
  'agreement.ended': AgreementEvent & { state: 'kept' | 'missed' | 'replaced' };
}
