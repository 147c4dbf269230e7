import type { ConnectionKind } from '../shared/contract/common';
import type { CheckAction } from '../shared/contract/orders';
import type { ReportState, ReportSubject } from '../shared/contract/reports';

/** The checks that the operator's systems can run on a kind of connection. */
export function checksFor(kind: ConnectionKind): CheckAction[] {
  if (kind === 'mobile') return [];
  return kind === 'fixed' ? ['line-test'] : ['line-test', 'restart-router'];
}

/** An engineer comes to a line that ends at an address. */
export function isVisitable(subject: ReportSubject): boolean {
  return subject.kind === 'fault' && subject.connectionKind !== 'mobile';
}

export function canBookVisit({ subject, state }: { subject: ReportSubject; state: ReportState }): boolean {
  return isVisitable(subject) && (state === 'received' || state === 'in-progress');
}
