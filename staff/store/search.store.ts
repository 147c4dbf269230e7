import { computed, inject, Injectable, signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { debounceTime } from 'rxjs';
import type { FoundCustomer } from '../../src/shared/contract/customers';
import { CustomersApi } from '../services/api/customers.api';
import { Query } from '../shared/query';

/** Short enough not to be felt, and long enough that a pasted or quickly typed number is one search. */
const TYPING_PAUSE_MS = 40;
const SHORTEST = 2;
const MOST_RECENT = 10;

export type RecentCustomer = Pick<FoundCustomer, 'username' | 'name'>;

@Injectable({ providedIn: 'root' })
export class SearchStore {
  private readonly api = inject(CustomersApi);

  readonly typed = signal('');
  private readonly asked = toSignal(toObservable(this.typed).pipe(debounceTime(TYPING_PAUSE_MS)), {
    initialValue: '',
  });
  readonly isSearching = computed(() => this.typed().trim().length >= SHORTEST);
  readonly answer = new Query(() => {
    const search = this.asked();
    if (search.trim().length < SHORTEST) return undefined;
    return this.api.search(search).then(({ items }) => ({ search, items }));
  });
  /** Undefined until the answer to what stands in the box has come, so that Enter never opens an earlier hit. */
  readonly found = computed(() => {
    const answer = this.answer.value();
    return answer?.search === this.typed() ? answer.items : undefined;
  });

  /** In memory only, so it ends with the session. */
  readonly recent = signal<RecentCustomer[]>([]);

  remember({ username, name }: RecentCustomer): void {
    this.forget(username);
    this.recent.update((others) => [{ username, name }, ...others].slice(0, MOST_RECENT));
  }

  forget(username: string): void {
    this.recent.update((all) => all.filter((each) => each.username !== username));
  }
}
