import type { Signal } from '@angular/core';
import type { Failure } from './failure';

export interface Snapshot<T> {
  value: T;
  fetchedAt: number;
}

export interface ResourceState<T> {
  snapshot?: Snapshot<T>;
  loading: boolean;
  failure?: Failure;
}

/** Server data, as the page frame and `<app-resource>` see it. */
export interface Source<T = unknown> {
  readonly state: Signal<ResourceState<T>>;
  /** Fetches, or joins the fetch under way. Never rejects: a failure goes into `state`. */
  refresh(): Promise<void>;
  /** Loads now, and again on resume, reconnection and sign-in, until the returned function is called. */
  watch(): () => void;
}

/** A list with a cursor, as `<app-load-more>` sees it. */
export interface Pages {
  readonly more: Signal<{ available: boolean; loading: boolean; failure?: Failure }>;
  loadMore(): Promise<void>;
}

export function isYoungerThan(
  milliseconds: number,
  snapshot: Pick<Snapshot<unknown>, 'fetchedAt'> | undefined,
): boolean {
  // The phone's clock may have been put back.
  return snapshot !== undefined && Math.abs(Date.now() - snapshot.fetchedAt) < milliseconds;
}
