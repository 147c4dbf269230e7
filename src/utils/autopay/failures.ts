import type { DebitFailure } from '../../shared/contract/autopay';

/** SEPA's reason codes, and Mollie's for cards. */
const CODES: Record<Exclude<DebitFailure, 'refused'>, string[]> = {
  'no-funds': ['AM04', 'insufficient_funds'],
  'taken-back': ['MD06'],
  'account-unusable': ['AC01', 'AC04', 'AC06', 'AG01', 'MD07'],
  'card-unusable': ['card_expired', 'inactive_card', 'invalid_card_number'],
  'no-mandate': ['MD01'],
};

export function failureOf(code: string | null | undefined, otherwise: DebitFailure): DebitFailure {
  if (!code) return otherwise;
  const known = Object.entries(CODES).find(([, codes]) => codes.includes(code));
  return known ? (known[0] as DebitFailure) : 'refused';
}

/** No later collection could succeed either. */
export function endsMandate(failure: DebitFailure): boolean {
  return failure === 'account-unusable' || failure === 'card-unusable' || failure === 'no-mandate';
}
