import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';

const TEXTS = join(import.meta.dirname, 'texts');
const SOURCE = join(import.meta.dirname, '../..');
const features = [...new Set(readdirSync(TEXTS).map((file) => file.split('.')[0]))];

function flatten(prefix, value) {
  if (typeof value === 'string') return [[prefix, value]];
  return Object.entries(value).flatMap(([name, inner]) => flatten(`${prefix}.${name}`, inner));
}

function textsOf(feature, language) {
  return flatten(feature, JSON.parse(readFileSync(join(TEXTS, `${feature}.${language}.json`), 'utf8')));
}

const code = ['app', 'store', 'shared/ui', 'services'].flatMap((folder) =>
  readdirSync(join(SOURCE, folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.(ts|html)$/.test(file))
    .map((file) => ({ file: join(folder, file), text: readFileSync(join(SOURCE, folder, file), 'utf8') })),
);

it.each(features)('%s has the same keys and parameters in English and German', (feature) => {
  // One language may spell out "one", or name the operator, where the other does not.
  const shapeOf = (language) =>
    Object.fromEntries(
      textsOf(feature, language).map(([key, text]) => [
        key,
        text.trim() ? new Set(text.match(/(?<={{\s*)(?!count|brand)\w+/g)) : `empty in ${language}`,
      ]),
    );
  expect(shapeOf('de')).toEqual(shapeOf('en'));
});

it('defines every key that the code names', () => {
  const keys = features.flatMap((feature) => textsOf(feature, 'en').map(([key]) => key));
  const defined = new Set([...keys, ...keys.map((key) => key.replace(/\.other$/, ''))]);
  const namesKey = new RegExp(`['\`]((?:${features.join('|')})\\.[\\w.-]*)('\\s*\\+|\\$\\{|['\`])`, 'g');
  const translates = /'(\w+\.[\w.-]*\w)'\s*\|\s*t\b|\bt\(\s*'(\w+\.[\w.-]*\w)'\s*[,)]/g;

  const missing = code.flatMap(({ file, text }) => {
    const named = [...text.matchAll(namesKey)].filter(([, key, end]) =>
      // A key that is put together at run time can be checked only as far as its beginning.
      end.length > 1 || key.endsWith('.') ? !keys.some((each) => each.startsWith(key)) : !defined.has(key),
    );
    const translated = [...text.matchAll(translates)].map(([, piped, called]) => piped ?? called);
    return [...named.map(([, key]) => key), ...translated.filter((key) => !defined.has(key))].map(
      (key) => `${file}: ${key}`,
    );
  });
  expect([...new Set(missing)]).toEqual([]);
});
