import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MovableClock } from '../server/services/demo/demo-clock';

/** Runs ahead of `base` by as much as it has been moved. That is saved, so a restart never turns time back. */
export async function openDemoClock(
  base: () => Date,
  dataDir?: string,
): Promise<MovableClock & { now: () => Date }> {
  const file = dataDir && join(dataDir, 'clock-ahead-ms');
  let aheadMs = file && existsSync(file) ? Number(await readFile(file, 'utf8')) : 0;
  return {
    now: () => new Date(base().getTime() + aheadMs),
    async moveTo(instant) {
      aheadMs = Math.max(aheadMs, instant.getTime() - base().getTime());
      if (file) await writeFile(file, String(aheadMs));
    },
  };
}
