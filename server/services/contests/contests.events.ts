import type { Winner } from '../../../src/shared/contract/contests';

export interface ContestsEvents {
  'contest.drawn': { contestId: string; winners: Pick<Winner, 'place' | 'ticket' | 'username'>[] };
}
