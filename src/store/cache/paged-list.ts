import { computed, linkedSignal, untracked, type Signal } from '@angular/core';
import type { List } from '../../shared/contract/common';
import { toFailure, type Failure } from '../../shared/failure';
import type { Pages, ResourceState, Source } from '../../shared/source';
import type { Cache, Keeping } from './cache';
import type { Resource, ResourceOptions } from './resource';

/** The first page, and those loaded after it. */
type Loaded<T, P> = P & { later?: List<T> & { pages: number } };

function nextOf<T>(loaded: Loaded<T, List<T>> | undefined): string | undefined {
  return (loaded?.later ?? loaded)?.next;
}

function withPage<T, P>(loaded: Loaded<T, P>, { items, next }: List<T>): Loaded<T, P> {
  const { items: before = [], pages = 0 } = loaded.later ?? {};
  return { ...loaded, later: { items: [...before, ...items], next, pages: pages + 1 } };
}

/**
 * A list with a cursor. A refresh fetches every loaded page again, so the customer keeps their place
 * and no row is out of date. Only the first page is kept on the device.
 */
export class PagedList<T extends { id: string }, P extends List<T> = List<T>> implements Source<P>, Pages {
  private readonly loaded: Resource<Loaded<T, P>>;
  private readonly nextPage = linkedSignal<unknown, { loading: boolean; failure?: Failure }>({
    source: () => this.loaded.value(),
    computation: () => ({ loading: false }),
  });

  readonly state: Signal<ResourceState<P>>;
  readonly items = computed(() => {
    const loaded = this.loaded.value();
    const all = [...(loaded?.items ?? []), ...(loaded?.later?.items ?? [])];
    return [...new Map(all.map((item) => [item.id, item])).values()];
  });
  readonly more = computed(() => ({
    available: nextOf(this.loaded.value()) !== undefined,
    ...this.nextPage(),
  }));

  constructor(
    cache: Cache,
    keeping: Keeping<P>,
    private readonly fetchPage: (cursor?: string) => Promise<P>,
    options?: Pick<ResourceOptions<P>, 'isChanging'>,
  ) {
    this.loaded = cache.resource<Loaded<T, P>>(keeping, () => this.fetchLoaded(), {
      ...options,
      toSaved: (loaded) => (loaded.later ? { ...loaded, later: undefined } : loaded),
    });
    this.state = this.loaded.state;
  }

  get isWatched(): boolean {
    return this.loaded.isWatched;
  }

  watch(): () => void {
    return this.loaded.watch();
  }

  restore(): Promise<void> {
    return this.loaded.restore();
  }

  refresh(): Promise<void> {
    return this.loaded.refresh();
  }

  /** For use after a write. */
  reload(): Promise<void> {
    return this.loaded.reload();
  }

  async loadMore(): Promise<void> {
    const before = untracked(this.loaded.value);
    const next = nextOf(before);
    if (next === undefined || untracked(this.nextPage).loading) return;
    this.nextPage.set({ loading: true });
    const [page] = await Promise.allSettled([this.fetchPage(next)]);
    // A refresh or a sign-out has come between, so this page may not follow what is now held.
    if (this.loaded.value() !== before) return;
    if (page.status === 'fulfilled') await this.loaded.update((loaded) => withPage(loaded, page.value));
    else this.nextPage.set({ loading: false, failure: toFailure(page.reason) });
  }

  /** Adds, changes or removes loaded items without losing the customer's place. */
  update(change: (items: T[]) => T[]): Promise<void> {
    return this.loaded.update((loaded) => {
      const items = change(untracked(this.items));
      if (!loaded.later) return { ...loaded, items };
      const later = { ...loaded.later, items: items.slice(loaded.items.length) };
      return { ...loaded, items: items.slice(0, loaded.items.length), later };
    });
  }

  private async fetchLoaded(): Promise<Loaded<T, P>> {
    let loaded = (await this.fetchPage()) as Loaded<T, P>;
    for (let pages = untracked(this.loaded.value)?.later?.pages ?? 0; pages > 0; pages--) {
      const next = nextOf(loaded);
      if (next === undefined) break;
      loaded = withPage(loaded, await this.fetchPage(next));
    }
    return loaded;
  }
}
