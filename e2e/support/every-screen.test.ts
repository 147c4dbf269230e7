import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { SCREENS } from './every-screen';

const APP = join(import.meta.dirname, '../../src/app');

function sources(ending: string) {
  return readdirSync(APP, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(ending))
    .map((name) => readFileSync(join(APP, name), 'utf8'));
}

test('the list has a screen for the component of every route, and no other', () => {
  const routed = sources('.routes.ts').flatMap((source) =>
    [...source.matchAll(/(?:component: |\)\)\.)([A-Z]\w+)/g)].map(([, name]) => name),
  );
  const code = sources('.ts');
  const selectorOf = (name: string) =>
    code.find((source) => source.includes(`export class ${name} `))?.match(/selector: '([\w-]+)'/)?.[1];

  expect(new Set(routed.map(selectorOf))).toEqual(
    new Set(['app-tabs', ...SCREENS.map(({ page }) => `app-${page}-page`)]),
  );
});
