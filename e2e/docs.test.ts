import { execFile } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { useTestServer } from '../server/testing/test-server';
import { packagePath } from '../server/utils/package';

const read = (file) => readFileSync(packagePath(file), 'utf8');
const manual = readdirSync(packagePath('docs')).filter((name) => name.endsWith('.md'));
// One operator's story: it begins with going live, and the operations page ends it by erasing a customer.
const story = ['going-live.md', ...manual.filter((name) => name !== 'operations.md'), 'operations.md'];
const pages = [...new Set(['README.md', 'CONTRIBUTING.md', ...story.map((name) => `docs/${name}`)])];

const server = useTestServer();
const folder = mkdtempSync(join(tmpdir(), 'telecare-docs-'));
afterAll(() => rmSync(folder, { recursive: true }));
symlinkSync(packagePath('docs'), join(folder, 'docs'));
mkdirSync(join(folder, 'bin'));
const command = `#!/bin/sh\nexec "${process.execPath}" "${packagePath('dist/server/telecare.js')}" "$@"\n`;
writeFileSync(join(folder, 'bin/telecare'), command, { mode: 0o755 });

/** The shell blocks that are for staff, as against those that install, build or start a server. */
function staffExamples(page) {
  const blocks = [...read(page).matchAll(/^```sh\n([^]*?)^```/gm)].map(([, block]) =>
    block.replaceAll('npx ', ''),
  );
  return blocks.filter((block) => /^(telecare|curl) /.test(block));
}

test.each(pages.filter((page) => staffExamples(page).length > 0))('the examples of %s run', async (page) => {
  const env = {
    PATH: [join(folder, 'bin'), process.env.PATH].join(delimiter),
    TELECARE_URL: server.url,
    TELECARE_ADMIN_TOKEN: server.admin.token,
  };
  for (const example of staffExamples(page)) {
    const run = promisify(execFile)('bash', ['-eo', 'pipefail', '-c', example], { cwd: folder, env });
    await expect(run.then(({ stdout }) => stdout)).resolves.toMatch(/\S/);
  }
});

test('every link between pages leads to a file, and to a heading that exists', () => {
  const anchorsOf = (file) =>
    [...read(file).matchAll(/^#+ (.*)/gm)].map(([, title]) =>
      title
        .toLowerCase()
        .replace(/[^\w -]/g, '')
        .replaceAll(' ', '-'),
    );
  const broken = pages.flatMap((page) =>
    [
      ...read(page)
        .replace(/`[^`\n]*`/g, '')
        .matchAll(/\]\((?!https?:)([^)#]*)(?:#([^)]*))?\)/g),
    ]
      .filter(([, path, anchor]) => {
        const file = path ? join(dirname(page), path) : page;
        return !existsSync(packagePath(file)) || (anchor && !anchorsOf(file).includes(anchor));
      })
      .map(([link]) => `${page}: ${link}`),
  );
  expect(broken).toEqual([]);
});

test('every setting is on the configuration page', () => {
  const names = read('server/services/plumbing/settings.ts').match(/(?<=^ {2})[A-Z_]+(?=:)/gm);
  expect(names).toContain('DATABASE_URL');
  expect(names.filter((name) => !read('docs/configuration.md').includes(`\`${name}\``))).toEqual([]);
});
