import type { SearchArea } from '../../../src/shared/contract/searches';

export interface SearchesTables {
  emptySearches: { day: string; area: SearchArea; query: string; count: number };
}
