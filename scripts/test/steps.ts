import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';

export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

export interface Step {
  name: string;
  command: string;
  env?: Record<string, string>;
  /** A JSON report of Vitest or Playwright. A step without one counts as one check. */
  report?: string;
}

type Report =
  | { numPassedTests: number; numFailedTests: number; numPendingTests: number }
  | { stats: { expected: number; unexpected: number; flaky: number; skipped: number } };

function readTally(file: string): Tally {
  const report = JSON.parse(readFileSync(file, 'utf8')) as Report;
  if ('stats' in report) {
    const { expected, unexpected, flaky, skipped } = report.stats;
    return { passed: expected, failed: unexpected + flaky, skipped };
  }
  return { passed: report.numPassedTests, failed: report.numFailedTests, skipped: report.numPendingTests };
}

/** Runs a step, and shows its output only if it fails, so that steps can run side by side. */
export async function runStep({ name, command, env, report }: Step): Promise<Tally> {
  console.log(`… ${name}`);
  const started = Date.now();
  const child = spawn(command, { shell: true, env: { ...process.env, ...env }, stdio: 'pipe' });
  child.stdin.end();
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => output.push(chunk));
  const [status] = (await once(child, 'close')) as [number | null];

  const ok = status === 0;
  const tally =
    report && existsSync(report) ? readTally(report) : { passed: Number(ok), failed: 0, skipped: 0 };
  if (!ok) {
    // A runner can fail outside any test, as when a file does not load.
    tally.failed = Math.max(tally.failed, 1);
    process.stdout.write(Buffer.concat(output));
  }
  const seconds = Math.round((Date.now() - started) / 1000);
  const counts = report ? `${tally.passed} of ${tally.passed + tally.failed} tests, ` : '';
  console.log(`${ok ? '✓' : '✗'} ${name} (${counts}${seconds} s)`);
  return tally;
}

/** Runs steps in their order, `lanes` of them at a time. */
export async function runSteps(steps: Step[], lanes: number): Promise<Tally[]> {
  const waiting = steps.values();
  const tallies: Tally[] = [];
  const runLane = async (): Promise<void> => {
    for (const step of waiting) tallies.push(await runStep(step));
  };
  await Promise.all(Array.from({ length: lanes }, runLane));
  return tallies;
}
