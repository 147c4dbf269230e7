import fc from 'fast-check';
import { expect, it } from 'vitest';
import { memoryBackend } from '../../e2e/support/stores';
import { alternatingFiles } from './alternating-files';

it('keeps the old text when the app is killed in the middle of any write', async () => {
  const disk = memoryBackend();
  for (const version of [1, 2, 3]) {
    await alternatingFiles(disk).set('shops', `{"version":${version}}`);
    expect(disk.values.size).toBe(1);
    await new Promise((killed) => {
      const set = (name, text) => new Promise<void>(() => killed(disk.values.set(name, text.slice(0, 5))));
      void alternatingFiles({ ...disk, set }).set('shops', '{"version":0}');
    });
    expect(await alternatingFiles(disk).get('shops')).toBe(`{"version":${version}}`);
  }
});

it('keeps the old text when the disk is full', async () => {
  const disk = memoryBackend();
  await alternatingFiles(disk).set('shops', '1');
  const full = alternatingFiles({ ...disk, set: () => Promise.reject(new Error('No space')) });
  await expect(full.set('shops', '2')).rejects.toThrow('No space');
  expect(await full.get('shops')).toBe('1');
});

it('stores any name as a plain file name, and lists it again', async () => {
  const property = fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (name) => {
    const disk = memoryBackend();
    await alternatingFiles(disk).set(name, '1');
    expect([...disk.values.keys()][0]).not.toMatch(/[/%?#:]/);
    expect(await alternatingFiles(disk).names()).toEqual([name]);
  });
  await fc.assert(property, { seed: 1 });
});
