import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { installChromium } from './install-chromium';
import { canMountDisk, findNewNode, findProgram } from './programs';
import { runStep, runSteps, type Step, type Tally } from './steps';

const inCi = process.env.CI === 'true';
const reports = mkdtempSync(join(tmpdir(), 'telecare-reports-'));

const missing = [
  !process.env.TEST_DATABASE_URL && 'the server tests on PostgreSQL, for want of TEST_DATABASE_URL',
  !process.env.TEST_POSTGRES_BIN && 'the tests that restart PostgreSQL, for want of TEST_POSTGRES_BIN',
  !findProgram('oathtool') && "the test of the authenticator's link, for want of oathtool",
  !findProgram('dovecot') && 'the mail tests on Dovecot, for want of dovecot',
  !findProgram('nginx') && 'the tests of deploy/nginx.conf, for want of nginx',
  !findProgram('pgbouncer') && 'the test through PgBouncer, for want of pgbouncer',
  !canMountDisk() && 'the test of a full disk, for want of unshare and user namespaces',
  !(findProgram('postfix') && process.getuid?.() === 0) &&
    'the mail tests on Postfix, for want of postfix or of root',
  !(findProgram('gjs') && findProgram('xvfb-run')) &&
    'the run in WebKitGTK, for want of gjs, WebKitGTK and xvfb',
  !findNewNode() && 'the tests of the native projects, for want of Node 22 or newer (TEST_NEW_NODE)',
].filter((suite) => suite !== false);

function vitest(name: string, options = ''): Step {
  const report = join(reports, `${name}.json`);
  const command = `vitest run ${options} --reporter=default --reporter=json --outputFile="${report}"`;
  return { name, command, report };
}

function playwright(name: string): Step {
  const report = join(reports, `${name}.json`);
  const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: report };
  return { name, command: 'playwright test --reporter=dot,json', env, report };
}

const checks: Step[] = [
  { name: 'lint', command: 'eslint --max-warnings 0 .' },
  { name: 'app types', command: 'tsc -p tsconfig.app.json --noEmit' },
  { name: 'staff app types', command: 'tsc -p tsconfig.staff.json --noEmit' },
  { name: 'server types', command: 'tsc -p tsconfig.server.json --noEmit' },
  { name: 'benchmark types', command: 'tsc -p bench/app' },
  { name: 'import rules', command: 'depcruise src staff server sandbox' },
  { name: 'unused code', command: 'knip --no-config-hints' },
  { name: 'formatting', command: 'prettier --check .' },
];

async function runAll(): Promise<Tally[]> {
  if (inCi && missing.length > 0) throw new Error(`CI skips nothing, but would skip ${missing.join('; ')}.`);
  installChromium();

  // Each check keeps one core busy. The test runners spread over the cores themselves.
  const cores = availableParallelism();
  const [build, checked] = await Promise.all([
    runStep({ name: 'build', command: 'npm run --silent build' }),
    runSteps(checks, Math.max(1, cores - 1)),
  ]);
  if (build.failed) return [build, ...checked];

  const suites = [
    vitest('native, package and faults', '--config e2e/vitest.config.ts'),
    vitest('unit and API'),
  ];
  const tested = await runSteps(suites, cores >= 4 ? 2 : 1);
  return [build, ...checked, ...tested, await runStep(playwright('browser'))];
}

const tallies = await runAll().catch((error: unknown): Tally[] => {
  console.error(error instanceof Error ? error.message : error);
  return [{ passed: 0, failed: 1, skipped: 0 }];
});
rmSync(reports, { recursive: true });

const total = (key: keyof Tally): number => tallies.reduce((sum, tally) => sum + tally[key], 0);
if (!inCi) for (const suite of missing) console.log(`Skipped ${suite}.`);
const skippedInCi = inCi ? total('skipped') : 0;
if (skippedInCi > 0) console.log(`CI skips nothing, so ${skippedInCi} skipped tests count as failed.`);
const failed = total('failed') + skippedInCi;
console.log(`${total('passed')} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
