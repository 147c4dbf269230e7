import { effect, inject, Injectable } from '@angular/core';
import { SearchesApi } from '../../services/api/searches.api';
import type { SearchArea } from '../../shared/contract/searches';
import { countableQuery } from '../../utils/countable-query';

/** Long enough that a half-typed word is not taken for the question. */
const GIVEN_UP_MS = 2500;

/** Tells the operator what customers look for in vain, without saying who did. */
@Injectable({ providedIn: 'root' })
export class EmptySearches {
  private readonly api = inject(SearchesApi);
  private readonly counted = new Set<string>();

  /** Call it in a screen's constructor. `fruitless` gives the query while it finds nothing. */
  watch(area: SearchArea, fruitless: () => string | false): void {
    effect((onCleanup) => {
      const query = countableQuery(fruitless() || '');
      if (query === undefined || this.counted.has(`${area} ${query}`)) return;
      const timer = setTimeout(() => {
        this.counted.add(`${area} ${query}`);
        // A count that is lost offline harms nobody.
        this.api.countEmpty({ area, query }).catch(() => undefined);
      }, GIVEN_UP_MS);
      onCleanup(() => clearTimeout(timer));
    });
  }
}
