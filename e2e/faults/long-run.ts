import { randomInt } from 'node:crypto';
import { runAutopay } from './autopay-run';
import { runEmbeddedKills } from './embedded-kills';
import { runFaults } from './fault-run';
import { runFullDisk } from './full-disk';
import { runFrozenConnections, runOrphanedImport } from './lost-connections';

// `npm run faults [SEED]`

const seed = Number(process.argv[2] ?? randomInt(1e9));
if (!Number.isInteger(seed)) throw new Error('The seed must be a whole number.');
const waves = 25;
const onWave = (wave: number) => console.error(`Wave ${wave} of ${waves}`);
const RUNS = {
  'Three processes on PostgreSQL': () => runFaults({ seed, waves, waveSize: 40, onWave }),
  'Three months of autopay': () => runAutopay({ seed, customers: 1000 }),
  'The embedded database': () => runEmbeddedKills({ seed, kills: 20 }),
  'Frozen connections': runFrozenConnections,
  "An import's orphaned transaction": runOrphanedImport,
  'A full disk': runFullDisk,
};

for (const [name, run] of Object.entries(RUNS)) {
  console.log(`${name}, seed ${seed}`);
  const started = Date.now();
  const { findings, figures } = await run();
  console.log(figures);
  for (const { kind, detail } of findings) console.log(`${kind}: ${detail}`);
  console.log(`${findings.length} findings, ${Math.round((Date.now() - started) / 1000)} s\n`);
  if (findings.length > 0) process.exitCode = 1;
}
