import type { Source } from './source';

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
    for (const source of sources) if (!this.stops.has(source)) this.stops.set(source, source.watch());
  }
}
