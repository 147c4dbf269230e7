import { computed, DestroyRef, effect, inject, signal, untracked } from '@angular/core';
import type { List } from '../../src/shared/contract/common';
import { explain, problemOf } from './api-error';

export interface QueryOptions {
  /** Asks again so often while the tab shows. Every query also asks again when the tab comes back. */
  everyMs?: number;
}

/**
 * Something read from the server, for as long as the component or store that made it lives. When a
 * signal that `load` reads changes, the value is dropped first, so one customer's data never shows
 * under another's name. `load` may give undefined, to ask nothing yet.
 */
export class Query<T> {
  readonly value = signal<T | undefined>(undefined);
  /** Why the last try failed. The value from before stays, unless it is gone or forbidden. */
  readonly failure = signal<string | undefined>(undefined);
  readonly loading = signal(false);
  private latest = 0;

  constructor(
    private readonly load: () => Promise<T> | undefined,
    { everyMs }: QueryOptions = {},
  ) {
    effect(() => {
      untracked(() => this.reset());
      void this.take(this.load());
    });
    const refresh = (): void => {
      if (!document.hidden && !this.loading()) void this.reload();
    };
    const timer = everyMs && setInterval(refresh, everyMs);
    document.addEventListener('visibilitychange', refresh);
    inject(DestroyRef).onDestroy(() => {
      clearInterval(timer);
      document.removeEventListener('visibilitychange', refresh);
    });
  }

  /** Never rejects: a failure is shown where the query is. */
  reload(): Promise<void> {
    return this.take(untracked(this.load));
  }

  /** Wraps a write so that this query is fetched again after it, whether or not it was heard to succeed. */
  after<Values extends unknown[], Result>(
    write: (...values: Values) => Promise<Result>,
  ): (...values: Values) => Promise<Result> {
    return (...values) => write(...values).finally(() => this.reload());
  }

  protected reset(): void {
    this.value.set(undefined);
    this.failure.set(undefined);
  }

  private async take(reply: Promise<T> | undefined): Promise<void> {
    const turn = ++this.latest;
    this.loading.set(reply !== undefined);
    if (!reply) return;
    try {
      const value = await reply;
      if (turn !== this.latest) return;
      this.value.set(value);
      this.failure.set(undefined);
    } catch (error) {
      if (turn !== this.latest) return;
      if ([403, 404].includes(problemOf(error)?.status ?? 0)) this.value.set(undefined);
      this.failure.set(explain(error));
    }
    this.loading.set(false);
  }
}

/** A list that grows by pages. A reload fetches every page shown, so no row stays stale. */
export class PagedQuery<T> extends Query<List<T>> {
  readonly items = computed(() => this.value()?.items ?? []);
  private readonly shown: { pages: number };

  constructor(loadPage: (cursor?: string) => Promise<List<T>> | undefined, options?: QueryOptions) {
    const shown = { pages: 1 };
    const extend = async (list: List<T>, pages: number): Promise<List<T>> => {
      const page = pages < shown.pages && list.next ? await loadPage(list.next) : undefined;
      return page ? extend({ ...page, items: [...list.items, ...page.items] }, pages + 1) : list;
    };
    super(() => loadPage()?.then((first) => extend(first, 1)), options);
    this.shown = shown;
  }

  more(): Promise<void> {
    this.shown.pages++;
    return this.reload();
  }

  protected override reset(): void {
    super.reset();
    this.shown.pages = 1;
  }
}
