import { computed, linkedSignal, untracked, type Signal } from '@angular/core';
import type { List } from '../../shared/contract/common';
import { toFailure, type Failure } from '../../shared/failure';
import type { Pages, ResourceState, Snapshot, Source } from '../../shared/source';
import type { Cache, Keeping } from './cache';
import type { Resource } from './resource';

interface LaterPages<T> {
  items: T[];
  next?: string;
  loading: boolean;
  failure?: Failure;
}

/** A list with a cursor. Its first page is a cached resource; later pages last until that is refreshed. */
export class PagedList<T extends { id: string }, P extends List<T> = List<T>> implements Source<P>, Pages {
  private readonly first: Resource<P>;
  private readonly later = linkedSignal<Snapshot<P> | undefined, LaterPages<T>>({
    source: computed(() => this.first.state().snapshot),
    computation: (page) => ({ items: [], next: page?.value.next, loading: false }),
  });

  readonly state: Signal<ResourceState<P>>;
  readonly items = computed(() => {
    const all = [...(this.first.value()?.items ?? []), ...this.later().items];
    return [...new Map(all.map((item) => [item.id, item])).values()];
  });
  readonly more = computed(() => {
    const { next, loading, failure } = this.later();
    return { available: next !== undefined, loading, failure };
  });

  constructor(
    cache: Cache,
    keeping: Keeping<P>,
    private readonly fetchPage: (cursor?: string) => Promise<P>,
  ) {
    // A refresh that the customer did not ask for must not pull later pages from under them.
    const isFresh = (): boolean => untracked(this.later).items.length > 0;
    this.first = cache.resource(keeping, () => fetchPage(), { isFresh });
    this.state = this.first.state;
  }

  get isWatched(): boolean {
    return this.first.isWatched;
  }

  watch(): () => void {
    return this.first.watch();
  }

  restore(): Promise<void> {
    return this.first.restore();
  }

  refresh(): Promise<void> {
    return this.first.refresh();
  }

  /** Back to a fresh first page, as after a write. */
  reload(): Promise<void> {
    return this.first.reload();
  }

  async loadMore(): Promise<void> {
    const { next, loading, items } = untracked(this.later);
    if (next === undefined || loading) return;
    this.later.set({ items, next, loading: true });
    const [page] = await Promise.allSettled([this.fetchPage(next)]);
    const now = this.later();
    // A refresh or a sign-out has started the list afresh.
    if (!now.loading || now.next !== next) return;
    this.later.set(
      page.status === 'fulfilled'
        ? { items: [...now.items, ...page.value.items], next: page.value.next, loading: false }
        : { ...now, loading: false, failure: toFailure(page.reason) },
    );
  }

  /** Adds, changes or removes loaded items without losing the customer's place. */
  async update(change: (items: T[]) => T[]): Promise<void> {
    const later = untracked(this.later);
    const items = change(untracked(this.items));
    const firstCount =
      later.items.length > 0 ? (untracked(this.first.value)?.items.length ?? 0) : items.length;
    const saved = this.first.update((page) => ({ ...page, items: items.slice(0, firstCount) }));
    this.later.set({ ...later, items: items.slice(firstCount) });
    await saved;
  }
}
