import { colord } from 'colord';
import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { copyFileSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { Operator } from '../../../src/shared/contract/operator';
import { packagePath } from '../../utils/package';
import { readableAccent } from './accents';
import { brandedFiles } from './branded-files';
import { contentPolicy } from './content-policy';

const operator = Operator.parse(JSON.parse(readFileSync(packagePath('operator.json'), 'utf8')));
const appDir = mkdtempSync(join(tmpdir(), 'app-'));
copyFileSync(packagePath('src/index.html'), join(appDir, 'index.html'));
const built = { assetGroups: [{ urls: ['/index.html'] }], hashTable: { '/index.html': 'as built' } };
writeFileSync(join(appDir, 'ngsw.json'), JSON.stringify(built));
afterAll(() => rmSync(appDir, { recursive: true }));

const brandIn = (files) => JSON.parse(/id="brand">(.*?)<\/script>/s.exec(String(files.get('index.html')))[1]);

it('keeps text readable on any brand colour, on every ground and on buttons', () => {
  const grounds = {
    dark: ['#0c0f13', '#14181e', '#161c24', '#1f252d'],
    light: ['#ffffff', '#eef1f4', '#e2e7ec'],
  };
  const check = (rgb) => {
    for (const theme of ['dark', 'light'] as const) {
      const accent = colord(readableAccent(`#${rgb.toString(16).padStart(6, '0')}`, theme));
      for (const ground of grounds[theme]) expect(accent.contrast(ground)).toBeGreaterThanOrEqual(4.5);
    }
  };
  fc.assert(fc.property(fc.nat(0xffffff), check), {
    seed: 1,
    examples: [[0], [0xffffff], [0xffff00], [0xff]],
  });
  expect(readableAccent('#22d8c4', 'dark')).toBe('#22d8c4');
});

it('keeps the operator’s words as text in the page', async () => {
  const name = `A&B </script></title><b> $& "Net"`;
  const files = await brandedFiles(appDir, { ...operator, name }, { apiUrl: '' });
  expect(String(files.get('index.html'))).not.toContain('<b>');
  expect(brandIn(files).name).toBe(name);
});

it('gives the service worker the hashes of the branded files', async () => {
  const files = await brandedFiles(appDir, operator, { apiUrl: '' });
  const { assetGroups, hashTable } = JSON.parse(String(files.get('ngsw.json')));
  expect(assetGroups[0].urls).toEqual(['/index.html', '/logo.svg', '/icon.svg', '/manifest.webmanifest']);
  for (const url of assetGroups[0].urls) {
    expect(hashTable[url]).toBe(
      createHash('sha1')
        .update(files.get(url.slice(1)))
        .digest('hex'),
    );
  }
});

it('lets a phone register for push only where its build has Firebase', async () => {
  const withFirebase = {
    ...operator,
    app: { ...operator.app, firebase: { ios: 'GoogleService-Info.plist' } },
  };
  const apiUrl = 'https://care.example';
  expect(brandIn(await brandedFiles(appDir, withFirebase, { apiUrl, native: true }))).toMatchObject({
    apiUrl,
    pushPlatforms: ['ios'],
  });
  expect(brandIn(await brandedFiles(appDir, withFirebase, { apiUrl: '' })).pushPlatforms).toEqual([]);
});

it('allows the tile host’s pictures, and no script but the app’s', () => {
  const map = { tileUrl: 'http://{s}.tiles.example:8080/{z}/{x}/{y}.png', attribution: 'Tiles', maxZoom: 19 };
  const directives = contentPolicy({ ...operator, map }).split('; ');
  expect(directives).toContain(`img-src 'self' data: blob: https: http://*.tiles.example:8080`);
  expect(directives).toContain(`script-src 'self'`);
});

it('puts a phone’s policy ahead of its script, and behind the request for it', async () => {
  const built = join(appDir, 'built');
  mkdirSync(built);
  const source = readFileSync(packagePath('src/index.html'), 'utf8');
  const script = '<script src="main-AB12.js" type="module"></script>';
  writeFileSync(join(built, 'index.html'), source.replace('</body>', `${script}</body>`));
  const files = await brandedFiles(built, operator, { apiUrl: 'https://care.example', native: true });
  expect(String(files.get('index.html'))).toMatch(
    /<link rel="modulepreload" href="main-AB12.js">\s*<meta http-equiv="Content-Security-Policy"[^>]+>\s*<\/head>.*<script src/s,
  );
});
