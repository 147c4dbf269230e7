import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { HASHED_FILE } from '../server/utils/hashed-file';
import { buildServer } from './build-server';

// `npm run build [app|staff|server]` builds each part whose sources have changed since it was last built.

interface Part {
  sources: string[];
  build(): Promise<unknown> | undefined;
}

const PARTS: Record<string, Part> = {
  app: {
    sources: ['src', 'public', 'angular.json', 'ngsw-config.json', 'tsconfig.json', 'tsconfig.app.json'],
    build() {
      buildWithAngular('app');
      return compressApp();
    },
  },
  staff: {
    sources: ['staff', 'src/shared', 'src/utils', 'angular.json', 'tsconfig.json', 'tsconfig.staff.json'],
    build() {
      buildWithAngular('staff');
      return undefined;
    },
  },
  server: {
    sources: ['server', 'sandbox', 'src/shared', 'src/utils', 'scripts/build-server.ts'],
    build: buildServer,
  },
};

function buildWithAngular(project: string): void {
  const ng = createRequire(import.meta.url).resolve('@angular/cli/bin/ng.js');
  const env = { ...process.env, NG_BUILD_OPTIMIZE_CHUNKS: '1', NG_CLI_ANALYTICS: 'false' };
  execFileSync(process.execPath, [ng, 'build', project], { env, stdio: ['ignore', 2, 2] });
  addFontLicence(project);
}

/** Angular lists the licences of bundled scripts only, and the font's asks to travel with it. */
function addFontLicence(project: string): void {
  const font = '@fontsource/ibm-plex-mono';
  const licence = readFileSync(`node_modules/${font}/LICENSE`, 'utf8');
  appendFileSync(
    `dist/${project}/3rdpartylicenses.txt`,
    `\nPackage: ${font}\nLicense: "OFL-1.1"\n\n${licence}`,
  );
}

/** Beside the app and not in it, because the phone projects copy `dist/app` whole. */
async function compressApp(): Promise<void> {
  const folder = 'dist/app-compressed';
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder);
  const hashed = readdirSync('dist/app').filter((name) => HASHED_FILE.test(name));
  await Promise.all(
    hashed.map(async (name) => {
      const content = readFileSync(`dist/app/${name}`);
      writeFileSync(`${folder}/${name}.br`, await promisify(brotliCompress)(content));
      writeFileSync(`${folder}/${name}.gz`, await promisify(gzip)(content));
    }),
  );
}

function filesUnder(path: string): string[] {
  if (!existsSync(path) || path.endsWith('.test.ts')) return [];
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesUnder(join(path, name)))
    : [path];
}

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of [...sources, 'package.json', 'package-lock.json', 'scripts/build.ts'].flatMap(
    filesUnder,
  )) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

const wanted = process.argv.slice(2);
for (const [name, part] of Object.entries(PARTS)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const stampFile = `.cache/built-${name}`;
  const stamp = fingerprint(part.sources);
  if (existsSync(`dist/${name}`) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp)
    continue;
  console.error(`Building the ${name}…`);
  for (const stale of [stampFile, `dist/${name}`]) rmSync(stale, { recursive: true, force: true });
  await part.build();
  mkdirSync('.cache', { recursive: true });
  writeFileSync(stampFile, stamp);
}
