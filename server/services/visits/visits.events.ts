import type { Slot } from '../../../src/shared/contract/visits';

export interface VisitsEvents {
  /** Without a `slot`, the visit is called off. The highest `revision` of a report holds. */
  'visit.changed': { reportId: string; username: string; number: string; revision: number; slot?: Slot };
}
