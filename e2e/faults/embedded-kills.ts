import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AdminRefusal } from '../../server/cli/admin-client';
import { importRecords } from '../../server/cli/import-client';
import type { Finding } from './audit';
import { diceFor } from './dice';
import { spawnServe, startServe, type Serve } from './serve';

const ROWS_PER_IMPORT = 200;
const MAX_LIFE_MS = 600;

/** Kills a first start while it lays out the database's files. */
async function killFirstStart(dataDir: string) {
  const serve = spawnServe({ dataDir });
  const files = join(dataDir, 'database', 'base', '1');
  const isLayingOut = () => existsSync(files) && readdirSync(files).length > 0;
  while (!isLayingOut() && !serve.hasCrashed()) await sleep(1);
  await serve.kill();
}

/** Repeats a write until the server is gone. `first` resolves once one was acknowledged. */
function keepWriting(write: (count: number) => Promise<unknown>) {
  const first = write(0);
  const last = first.then(async () => {
    for (let count = 1; ; count++) await write(count);
  });
  return {
    first,
    ended: last.catch((error: unknown) => (error instanceof AdminRefusal ? error : undefined)),
  };
}

/** Kills a server on the embedded database during writes and imports, then looks for each one that it acknowledged. */
export async function runEmbeddedKills({ seed, kills }: { seed: number; kills: number }) {
  const dataDir = mkdtempSync(join(tmpdir(), 'telecare-kills-'));
  const dice = diceFor(seed, 'embedded');
  const findings: Finding[] = [];
  const acknowledged = { writes: [] as string[], imports: [] as string[] };
  let server: Serve | undefined;
  try {
    await killFirstStart(dataDir);
    for (let life = 0; life < kills; life++) {
      const { admin, kill } = (server = await startServe({ dataDir }));
      const writers = [
        keepWriting(async (count) => {
          const title = `${life}.${count}`;
          await admin.post('/news', { topic: 'news', title, body: 'Made up.' });
          acknowledged.writes.push(title);
        }),
        keepWriting(async (count) => {
          const name = `import-${life}.${count}`;
          const rows = Array.from({ length: ROWS_PER_IMPORT }, (_, n) => ({
            username: `${name}.${n}`,
            name,
          }));
          await importRecords(admin, 'customers', rows);
          acknowledged.imports.push(name);
        }),
      ];
      await Promise.all(writers.map(({ first }) => first));
      await sleep(dice.below(MAX_LIFE_MS));
      await kill();
      for (const refusal of await Promise.all(writers.map(({ ended }) => ended))) {
        if (refusal) findings.push({ kind: 'write refused', detail: refusal.message });
      }
    }

    const { admin } = (server = await startServe({ dataDir }));
    const titles = new Set((await admin.all<{ title: string }>('/news?limit=200')).map(({ title }) => title));
    for (const detail of acknowledged.writes)
      if (!titles.has(detail)) findings.push({ kind: 'write lost', detail });
    const sizes = new Map(acknowledged.imports.map((name) => [name, 0]));
    for (const { name } of await admin.all<{ name: string }>('/records/customers?limit=200')) {
      sizes.set(name, (sizes.get(name) ?? 0) + 1);
    }
    for (const [name, size] of sizes) {
      if (size !== ROWS_PER_IMPORT)
        findings.push({ kind: 'import not whole', detail: `${name}: ${size} rows` });
    }
    return {
      findings,
      figures: { kills, writes: acknowledged.writes.length, imports: acknowledged.imports.length },
    };
  } finally {
    await server?.kill();
    rmSync(dataDir, { recursive: true, force: true });
  }
}
