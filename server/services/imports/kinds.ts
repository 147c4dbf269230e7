import { Refusal } from '../../utils/refusal';
import { accountsImports } from '../accounts/accounts.imports';
import { billsImports } from '../bills/bills.imports';
import { contestsImports } from '../contests/contests.imports';
import { faqsImports } from '../faqs/faqs.imports';
import { servicesImports } from '../services/services.imports';
import { paymentsImports } from '../payments/payments.imports';
import { placesImports } from '../places/places.imports';
import { requireScope, type Staff } from '../staff/staff';
import { tvImports } from '../tv/tv.imports';
import { usageImports } from '../usage/usage.imports';
import type { ImportKind } from './kind';
import { quote } from './problems';

/** Each kind comes after those that it refers to. */
export const KINDS: readonly ImportKind[] = [
  ...accountsImports,
  ...billsImports,
  ...paymentsImports,
  ...servicesImports,
  ...usageImports,
  ...placesImports,
  ...tvImports,
  ...faqsImports,
  ...contestsImports,
];

export function kindsFor(staff: Staff): ImportKind[] {
  return KINDS.filter(({ scope }) => staff.scopes.includes(scope));
}

/** The kind of that name, if these staff may touch it. */
export function kindFor(staff: Staff, name: string): ImportKind {
  const kind = KINDS.find((candidate) => candidate.name === name);
  if (!kind) {
    const names = KINDS.map((known) => known.name).join(', ');
    throw new Refusal('not-found', 'unknown-kind', `There is no kind ${quote(name)}. Use one of: ${names}.`);
  }
  requireScope(staff, kind.scope);
  return kind;
}
