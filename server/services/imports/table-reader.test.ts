import { gzipSync } from 'node:zlib';
import { strToU8, strFromU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import type { Operator } from '../../../src/shared/contract/operator';
import { day, money, text } from './cells';
import { IMPORT_LIMITS } from './limits';
import { DEFAULT_OPTIONS, type ImportOptions } from './options';
import { withSource } from './readers/source';
import { TableReader } from './table-reader';

const operator = { currency: 'EUR', timeZone: 'UTC' } as Operator;
const fields = {
  name: { type: text() },
  dueDate: { type: day, aliases: ['due'] },
  amount: { type: money(), optional: true },
} as const;
const expected = [
  { name: 'Zoë, Ltd', dueDate: '2027-02-01', amount: 123400 },
  { name: 'Bo', dueDate: '2027-02-20', amount: 1250 },
];
const clean = 'name,dueDate,amount\n"Zoë, Ltd",2027-02-01,1234\nBo,2027-02-20,12.50\n';

function read(file: string | Uint8Array, flags: Partial<ImportOptions> = {}) {
  const options = { ...DEFAULT_OPTIONS, ...flags };
  return withSource([Buffer.from(file)], options, async (source) => {
    const rows = [];
    for await (const batch of (await TableReader.open(source, fields, { options, operator })).batches())
      rows.push(...batch);
    return rows.map(({ row, problem, values }) => (problem ? `${row}: ${problem}` : values));
  });
}

test.each([
  ['a clean file', clean],
  ['gzip', gzipSync(clean)],
  [
    'byte-order marks and mixed line ends',
    '\ufeffname,dueDate,amount\r\n\ufeff"Zoë, Ltd",2027-02-01,1234\rBo,2027-02-20,12.50',
  ],
  ['spaces after separators', 'amount, name, dueDate\n1234, "Zoë, Ltd", 2027-02-01\n12.50, Bo, 2027-02-20'],
  [
    'tabs and other spellings',
    'NAME \tNote\tDue date\tAmount\nZoë, Ltd\t\t1 Feb 2027\t1234\nBo\t5" wide\t20.02.2027\t12.5',
  ],
  [
    'a title, empty rows and a repeated header',
    'sep=;\nName: export, of today\n\nname;due;amount;\nZoë, Ltd;2027-02-01;1234;\n;;;\n  \nname;due;amount;\nBo;2027-02-20;12,50;',
  ],
  ['values that a later row settles', 'name;due;amount\nZoë, Ltd;01/02/2027;1.234\nBo;20/02/2027;12,50'],
  [
    'JSON',
    JSON.stringify([
      { name: 'Zoë, Ltd', dueDate: '2027-02-01', amount: 1234 },
      { name: 'Bo', dueDate: '2027-02-20', amount: '12.500' },
    ]),
  ],
])('reads %s', async (_, file) => expect(await read(file)).toEqual(expected));

test('never guesses what no row settles, or what rows settle both ways', async () => {
  const file = 'name,due\nA,01/02/2027';
  expect(await read(file)).toEqual([
    expect.stringMatching(/^2: Column "due": "01\/02\/2027" could be 2027-02-01 or 2027-01-02.*--date-order/),
  ]);
  expect((await read(`${file}\nB,13/02/2027\nC,02/13/2027`))[0]).toContain('could be');
  expect(await read(file, { dateOrder: 'mdy' })).toMatchObject([{ dueDate: '2027-01-02' }]);
});

test('--map names a column, and --set fills only what is empty', async () => {
  const rows = await read('Who,name,due\nA,x,\nB,y,2027-03-03', {
    map: ['name=who'],
    set: ['due_date=2027-01-01'],
  });
  expect(rows).toMatchObject([
    { name: 'A', dueDate: '2027-01-01' },
    { name: 'B', dueDate: '2027-03-03' },
  ]);
});

test('rejects a row that an unquoted separator has shifted, and a totals row', async () => {
  expect(await read('name,due,amount\n\nA,2027-02-01,12,50\nTotal,,')).toEqual([
    expect.stringMatching(/^3: The row has 4 cells/),
    expect.stringMatching(/^4: .*begins "Total"/),
  ]);
});

test('takes another encoding only by name', async () => {
  const file = Buffer.from(clean, 'latin1');
  await expect(read(file)).rejects.toThrow('--encoding');
  expect(await read(file, { encoding: 'windows-1252' })).toEqual(expected);
});

test.each(
  [
    ['name,amount\nA,1', {}, /No column holds dueDate.*"name", "amount".*--map dueDate=COLUMN/],
    ['name,due,due\nA,1,2', {}, /Columns 2 and 3/],
    [clean, { map: ['name=Kunde'] }, /"Kunde", which is not there/],
    [clean, { set: ['colour=red'] }, /unknown field "colour"/],
    [`${clean}"Cut`, {}, /Row 4 opens a quotation mark/],
    [`${clean}${'x'.repeat(2 * IMPORT_LIMITS.rowBytes)}`, {}, /longer than 1 MB/],
    [`${clean}${','.repeat(2 * IMPORT_LIMITS.rowBytes)}`, {}, /longer than 1 MB/],
    [gzipSync(clean).subarray(0, 40), {}, /gzip file is damaged/],
    ['[{"name": "A"', {}, /not valid JSON/],
    [gzipSync(`[{}${' '.repeat(IMPORT_LIMITS.inMemoryBytes)}]`), {}, /larger than 64 MB/],
  ].map(
    ([file, flags, message]) =>
      ({ file, flags, message }) as { file: string; flags: object; message: RegExp },
  ),
)('refuses with $message', ({ file, flags, message }) => expect(read(file, flags)).rejects.toThrow(message));

describe('a workbook', () => {
  const date = (iso: string) => ({ value: new Date(iso), format: 'dd/mm/yyyy' });
  const table = [
    ['February'],
    [],
    ['Name', 'Due date', 'Amount'],
    ['Zoë, Ltd', date('2027-02-01'), 1234],
    ['Bo', date('2027-02-20'), 12.5],
  ];
  const workbook = (sheets: Record<string, typeof table>) =>
    writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
  async function withLastCell(cell: string) {
    const members = unzipSync(await workbook({ Data: table }));
    const path = 'xl/worksheets/sheet1.xml';
    return zipSync(
      { ...members, [path]: strToU8(strFromU8(members[path]!).replace(/<c r="C5".*?<\/c>/, cell)) },
      { level: 1 },
    );
  }

  test('is read from the sheet that fits', async () => {
    expect(await read(await workbook({ Notes: [['Read me']], Data: table }))).toEqual(expected);
    const twins = await workbook({ Old: table, New: table });
    await expect(read(twins)).rejects.toThrow('--sheet');
    expect(await read(twins, { sheet: 'new' })).toEqual(expected);
  });

  test.each(['<c r="C5" t="e"><f>1/0</f><v>#DIV/0!</v></c>', '<c r="C5"><f>A1*2</f><v></v></c>'])(
    '%s is not an empty cell',
    async (cell) => {
      expect((await read(await withLastCell(cell)))[1]).toMatch(/^5: Column "Amount": "#/);
    },
  );

  test('is refused when cut off, or too large once unpacked', async () => {
    await expect(read((await workbook({ Data: table })).subarray(0, 900))).rejects.toThrow('damaged');
    await expect(read(await withLastCell('<c r="XFD1048576"><v>1</v></c>'))).rejects.toThrow('spans over');
    await expect(read(await withLastCell(' '.repeat(IMPORT_LIMITS.inMemoryBytes)))).rejects.toThrow(
      'larger than 64 MB',
    );
  });
});
