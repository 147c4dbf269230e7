import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { importFile, importRecords } from '../../cli/import-client';
import { useTestServer } from '../../testing/test-server';
import { packagePath } from '../../utils/package';
import { KINDS } from './kinds';

const server = useTestServer();
const files = readdirSync(packagePath('docs/templates'));
const kindOf = (file: string) => file.split('.')[0];
const templates = KINDS.flatMap((kind) =>
  files.filter((file) => kindOf(file) === kind.name).map((file) => ({ file, kind })),
);

test('every kind has a template, and every template a kind', () => {
  expect(new Set(files.map(kindOf))).toEqual(new Set(KINDS.map(({ name }) => name)));
});

test.each(templates)('$file imports whole, and changes nothing the second time', async ({ file, kind }) => {
  const content = readFileSync(packagePath(`docs/templates/${file}`));
  const first = await importFile(server.admin, kind.name, content);
  expect(first).toMatchObject({ rejected: [], warnings: [] });
  expect(first.notes.join()).not.toContain('not used');
  expect(first.added + first.changed).toBeGreaterThan(0);
  expect(await importFile(server.admin, kind.name, content)).toMatchObject({
    added: 0,
    changed: 0,
    removed: 0,
  });
});

test.each(KINDS.filter(({ records }) => records))(
  'the admin API shows $name as it would import them',
  async ({ name }) => {
    const records = await server.admin.all<{ key: string }>(`/records/${name}`);
    expect(await server.admin.get(`/records/${name}/${encodeURIComponent(records[0]!.key)}`)).toEqual(
      records[0],
    );
    expect(await importRecords(server.admin, name, records)).toMatchObject({ added: 0, changed: 0 });
  },
);
