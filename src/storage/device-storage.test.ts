import { expect, it, vi } from 'vitest';
import { deferred, startStores } from '../../e2e/support/stores';
import { DeviceStorage } from './device-storage';
import { cacheKey, deviceKey, keptFileKey, memberKey, privateKey } from './storage-key';

const STARS = deviceKey('stars');
const DRAFT = privateKey('draft');
const GUIDE = cacheKey('guide');

function setUp() {
  const { get, disk } = startStores();
  return { storage: get(DeviceStorage), ...disk };
}

it('reads a corrupt or outdated value as missing', async () => {
  const { storage, files } = setUp();
  await storage.write(GUIDE, 'listings');
  expect(await storage.read(GUIDE)).toBe('listings');
  expect(await storage.read(cacheKey('guide', 2))).toBeUndefined();
  files.values.set('guide', '{"version":1,"val');
  expect(await storage.read(GUIDE)).toBeUndefined();
});

it('gives up the cache to save what the customer made, and never the reverse', async () => {
  const { storage, files, preferences } = setUp();
  await storage.write(GUIDE, 'listings');
  const { set } = preferences;
  preferences.set = (name, text) =>
    files.values.size ? Promise.reject(new Error('No space')) : set(name, text);
  expect(await storage.write(STARS, [1])).toBe(true);
  expect(files.values.size).toBe(0);

  files.set = () => Promise.reject(new Error('No space'));
  expect(await storage.write(GUIDE, 'listings')).toBe(false);
  expect(await storage.read(STARS)).toEqual([1]);
});

it("keeps the cache when only a browser's web storage is full, and a draft's files always", async () => {
  const { storage, files, preferences } = setUp();
  const attachment = keptFileKey('attachment');
  await storage.write(GUIDE, 'listings');
  await storage.write(attachment, 'photo');
  preferences.set = () => Promise.reject(new DOMException('Full', 'QuotaExceededError'));
  expect(await storage.write(STARS, [1])).toBe(false);
  expect(await storage.read(GUIDE)).toBe('listings');

  preferences.set = () => Promise.reject(new Error('No space'));
  await storage.write(STARS, [1]);
  expect([...files.values.keys()]).toEqual([attachment.name]);
});

it('answers from what it read ahead, but never past a write or a wipe', async () => {
  const { storage, preferences } = setUp();
  await storage.unlock('anna');
  await Promise.all([storage.write(STARS, [1]), storage.write(DRAFT, 'text')]);
  const reads = vi.spyOn(preferences, 'get');
  storage.readAhead([STARS]);
  expect(await storage.read(STARS)).toEqual([1]);
  expect(reads).toHaveBeenCalledOnce();

  storage.readAhead([STARS]);
  await storage.write(STARS, [2]);
  expect(await storage.read(STARS)).toEqual([2]);

  storage.readAhead([DRAFT]);
  await storage.wipe();
  await storage.unlock('anna');
  expect(await storage.read(DRAFT)).toBeUndefined();
});

it('lets no slow write land after a wipe', async () => {
  const { storage, secure } = setUp();
  await storage.unlock('anna');
  const slow = deferred<void>();
  const { set } = secure;
  secure.set = (name, text) => slow.promise.then(() => set(name, text));
  const both = Promise.all([storage.write(DRAFT, 'text'), storage.wipe()]);
  slow.resolve();
  await both;
  expect([...secure.values.keys()]).toEqual([]);
});

it('shows nothing of another customer even when wiping failed', async () => {
  const { storage, secure } = setUp();
  await storage.unlock('anna');
  await storage.write(DRAFT, 'text');
  secure.remove = () => Promise.reject(new Error('Keychain is locked'));
  await storage.unlock('ben');
  expect(await storage.read(DRAFT)).toBeUndefined();
});

it('lists and prunes one family', async () => {
  const { storage } = setUp();
  for (const day of ['01', '02', '03']) await storage.write(memberKey(GUIDE, day), day);
  await storage.write(cacheKey('guides'), 'other');
  await storage.prune(GUIDE, (day) => day > '01');
  expect(await storage.members(GUIDE)).toEqual(['02', '03']);
  expect(await storage.read(cacheKey('guides'))).toBe('other');
});
