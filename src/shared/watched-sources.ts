import type { Source } from './source';

const FIRST_PAINT_MS = 100;

/** What a source already holds is painted before it is fetched again. */
function watchSoon(source: Source): () => void {
  if (!source.state().snapshot) return source.watch();
  let stop = (): void => clearTimeout(timer);
  const timer = setTimeout(() => (stop = source.watch()), FIRST_PAINT_MS);
  return () => stop();
}

/** The sources that one screen keeps fresh. */
export class WatchedSources {
  private readonly stops = new Map<Source, () => void>();

  /** A source that stays is not fetched again. */
  set(sources: readonly Source[]): void {
    for (const [source, stop] of this.stops) {
      if (sources.includes(source)) continue;
      this.stops.delete(source);
      stop();
    }
    for (const source of sources) if (!this.stops.has(source)) this.stops.set(source, watchSoon(source));
  }
}
