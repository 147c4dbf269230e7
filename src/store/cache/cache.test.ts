import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { deferred, sessionOf, startStores, stubServer } from '../../../e2e/support/stores';
import { RequestError } from '../../shared/failure';
import { cacheKey, privateKey } from '../../storage/storage-key';
import { Cache } from './cache';
import { PagedList } from './paged-list';
import { SessionStore } from '../shell/session.store';

const SHOPS = cacheKey<string>('shops');
const offline = () => Promise.reject(new RequestError({ kind: 'offline' }));

beforeEach(() => void stubServer());

describe('a resource', () => {
  it('shows the saved copy while it waits, and keeps it and its stamp if refreshing fails', async () => {
    const { get, disk } = startStores();
    const before = get(Cache).resource(SHOPS, async () => 'saved');
    await before.refresh();

    const reply = deferred<void>();
    const shops = startStores(disk)
      .get(Cache)
      .resource(SHOPS, () => reply.promise.then(offline));
    const refreshing = shops.refresh();
    await vi.waitFor(() => expect(shops.state()).toEqual({ ...before.state(), loading: true }));
    reply.resolve();
    await refreshing;
    expect(shops.state()).toEqual({ ...before.state(), failure: { kind: 'offline' } });
  });

  it('keeps an equal public reply as it is, and saves it again only when its file is gone or its stamp old', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => void vi.useRealTimers());
    const { get, disk } = startStores();
    const writes = vi.spyOn(disk.files, 'set');
    let name = 'Mitte';
    const shops = get(Cache).resource(cacheKey('shops'), async () => [{ name }]);
    await shops.refresh();
    const first = shops.value();

    vi.advanceTimersByTime(60_000);
    await shops.refresh();
    expect(shops.value()).toBe(first);
    expect(shops.state().snapshot.fetchedAt).toBe(Date.now());
    expect(writes).toHaveBeenCalledTimes(1);

    disk.files.values.clear();
    await shops.refresh();
    expect(writes).toHaveBeenCalledTimes(2);
    vi.advanceTimersByTime(15 * 60_000);
    await shops.refresh();
    expect(writes).toHaveBeenCalledTimes(3);

    name = 'Pankow';
    await shops.refresh();
    const restarted = startStores(disk).get(Cache).resource(cacheKey('shops'), offline);
    await restarted.restore();
    expect(restarted.value()).toEqual([{ name: 'Pankow' }]);
  });

  it('saves a reply that undoes the one still being saved', async () => {
    const { get, disk } = startStores();
    let name = 'Mitte';
    const shops = get(Cache).resource(SHOPS, async () => name);
    await shops.refresh();
    const slow = deferred<void>();
    const set = disk.files.set.bind(disk.files);
    const writes = vi.spyOn(disk.files, 'set');
    writes.mockImplementationOnce((key, text) => slow.promise.then(() => set(key, text)));

    name = 'Pankow';
    void shops.refresh();
    await vi.waitFor(() => expect(writes).toHaveBeenCalledOnce());
    name = 'Mitte';
    const undoing = shops.reload();
    await new Promise((resolve) => setTimeout(resolve));
    slow.resolve();
    await undoing;
    const restarted = startStores(disk).get(Cache).resource(SHOPS, offline);
    await restarted.restore();
    expect(restarted.value()).toBe('Mitte');
  });

  it.each([
    { status: 404, code: 'not-found' },
    { status: 403, code: 'not-allowed' },
  ])('drops its saved copy when the server answers $status', async (problem) => {
    const { get, disk } = startStores();
    const refusal = new RequestError({ kind: 'refused', problem });
    const shops = get(Cache).resource(
      SHOPS,
      vi.fn().mockResolvedValueOnce('mine').mockRejectedValue(refusal),
    );
    await shops.refresh();
    await shops.refresh();
    expect(shops.state()).toEqual({ loading: false, failure: refusal.failure });
    const restarted = startStores(disk).get(Cache).resource(SHOPS, offline);
    await restarted.refresh();
    expect(restarted.value()).toBeUndefined();
  });

  it('keeps asking about a changing value while it is watched, and no longer', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    let state = 'pending';
    const fetch = vi.fn(async () => state);
    const order = startStores()
      .get(Cache)
      .resource('memory', fetch, { isChanging: (value) => value === 'pending' });
    order.watch()();
    await vi.advanceTimersByTimeAsync(600_000);
    expect(fetch).toHaveBeenCalledTimes(1);

    order.watch();
    await vi.advanceTimersByTimeAsync(600_000);
    state = 'active';
    await vi.advanceTimersByTimeAsync(15_000);
    expect(order.value()).toBe('active');
    fetch.mockClear();
    await vi.advanceTimersByTimeAsync(600_000);
    expect(fetch).not.toHaveBeenCalled();
  });

  it('shows a reply that it could not save', async () => {
    const { get, disk } = startStores();
    disk.files.set = () => Promise.reject(new Error('No space'));
    const shops = get(Cache).resource(SHOPS, async () => 'new');
    await shops.refresh();
    expect(shops.value()).toBe('new');
  });

  it('merges refreshes, and lets no older reply undo a reload or a write', async () => {
    const replies = [deferred<string>(), deferred<string>(), deferred<string>()];
    const fetch = vi.fn(() => replies[fetch.mock.calls.length - 1].promise);
    const shops = startStores().get(Cache).resource(SHOPS, fetch);
    const older = Promise.all([shops.refresh(), shops.refresh()]);
    expect(fetch).toHaveBeenCalledOnce();
    replies[1].resolve('after the write');
    await shops.reload();
    replies[0].resolve('before the write');
    await older;
    expect(shops.value()).toBe('after the write');

    const overtaken = shops.refresh();
    await shops.set('written');
    replies[2].resolve('stale');
    await overtaken;
    expect(shops.state()).toMatchObject({ snapshot: { value: 'written' }, loading: false });
  });

  it('asks again when a change overtakes its first fetch', async () => {
    const first = deferred<string>();
    const fetch = vi.fn().mockReturnValueOnce(first.promise).mockResolvedValue('processing');
    const bill = startStores().get(Cache).resource('memory', fetch);
    const loading = bill.refresh();
    await bill.update(() => 'processing');
    first.resolve('unpaid');
    await loading;
    await vi.waitFor(() => expect(bill.value()).toBe('processing'));
  });

  it('asks again when it wakes up during a fetch that then fails', async () => {
    const { get, wakeUps } = startStores();
    const doomed = deferred<void>();
    const fetch = vi.fn().mockReturnValueOnce(doomed.promise.then(offline)).mockResolvedValue('back');
    const shops = get(Cache).resource('memory', fetch);
    shops.watch();
    wakeUps.next();
    doomed.resolve();
    await vi.waitFor(() => expect(shops.value()).toBe('back'));
  });

  it('refreshes on waking up only while it is watched', async () => {
    const { get, wakeUps } = startStores();
    let fetches = 0;
    const shops = get(Cache).resource('memory', async () => ++fetches);
    const stop = shops.watch();
    await vi.waitFor(() => expect(shops.value()).toBe(1));
    wakeUps.next();
    await vi.waitFor(() => expect(shops.value()).toBe(2));
    stop();
    wakeUps.next();
    expect(fetches).toBe(2);
  });

  it.each([privateKey<string>('bills'), 'memory' as const])(
    'forgets a customer at once (%#)',
    async (keeping) => {
      const { get, disk } = startStores();
      const session = get(SessionStore);
      await session.begin(sessionOf('anna'));
      const late = deferred<string>();
      const fetch = vi.fn().mockResolvedValueOnce('of anna').mockReturnValueOnce(late.promise);
      const bills = get(Cache).resource(keeping, fetch);
      await bills.refresh();
      const underWay = bills.refresh();

      const signingOut = session.signOut();
      expect(bills.value()).toBeUndefined();
      await signingOut;
      await session.begin(sessionOf('ben'));
      late.resolve('of anna');
      await underWay;
      expect(bills.value()).toBeUndefined();
      expect([...disk.secure.values.values(), ...disk.files.values.values()].join()).not.toContain('anna');
    },
  );

  it('in a family stays the same object while watched, however many others are opened', () => {
    const bill = startStores()
      .get(Cache)
      .family('memory', async (id) => id);
    const [watched, idle] = [bill('watched'), bill('idle')];
    watched.watch();
    for (let id = 0; id < 500; id++) bill(String(id));
    expect(bill('watched')).toBe(watched);
    expect(bill('idle')).not.toBe(idle);
  });
});

describe('a paged list', () => {
  async function setUp() {
    const { get, wakeUps } = startStores();
    const fetchPage = vi.fn(async (cursor = 'a') => ({
      items: [{ id: `${cursor}1` }, { id: `${cursor}2` }],
      next: { a: 'b', b: 'c' }[cursor],
    }));
    const list = new PagedList(get(Cache), 'memory', fetchPage);
    list.watch();
    await vi.waitFor(() => expect(list.items()).toHaveLength(2));
    return {
      list,
      fetchPage,
      wakeUps,
      ids: () =>
        list
          .items()
          .map(({ id }) => id)
          .join(' '),
    };
  }

  it('loads each page once, and keeps what it has when one fails', async () => {
    const { list, fetchPage, ids } = await setUp();
    await Promise.all([list.loadMore(), list.loadMore()]);
    fetchPage.mockImplementationOnce(offline);
    await list.loadMore();
    expect(list.more()).toEqual({ available: true, loading: false, failure: { kind: 'offline' } });
    await list.loadMore();
    expect(ids()).toBe('a1 a2 b1 b2 c1 c2');
    expect(list.more().available).toBe(false);
  });

  it('keeps its place through a change', async () => {
    const { list, ids } = await setUp();
    await list.loadMore();
    await list.update((items) => items.filter(({ id }) => id !== 'a2'));
    await list.loadMore();
    expect(ids()).toBe('a1 b1 b2 c1 c2');
  });

  it('shows what is new and drops what is gone on every loaded page, and saves only the first', async () => {
    const { get, wakeUps, disk } = startStores();
    let rows = ['6', '5', '4', '3', '2', '1'];
    const fetchPage = async (below = '9') => {
      const items = rows.filter((id) => id < below).map((id) => ({ id }));
      return { items: items.slice(0, 2), next: items[2] && items[1].id };
    };
    const list = new PagedList(get(Cache), cacheKey('news'), fetchPage);
    const ids = () => list.items().map(({ id }) => id);
    list.watch();
    await list.refresh();
    await list.loadMore();

    rows = ['7', '6', '5', '3', '2', '1'];
    wakeUps.next();
    await vi.waitFor(() => expect(ids()).toEqual(['7', '6', '5', '3']));
    await list.loadMore();
    expect(ids()).toEqual(rows);

    const restarted = new PagedList(startStores(disk).get(Cache), cacheKey('news'), fetchPage);
    await restarted.restore();
    expect(restarted.items()).toEqual([{ id: '7' }, { id: '6' }]);
    await restarted.loadMore();
    expect(restarted.items()).toHaveLength(4);
  });

  it('is marked as out of date when a later page cannot be refreshed', async () => {
    const { list, fetchPage, ids } = await setUp();
    await list.loadMore();
    fetchPage.mockImplementationOnce(fetchPage.getMockImplementation()).mockImplementationOnce(offline);
    await list.refresh();
    expect(ids()).toBe('a1 a2 b1 b2');
    expect(list.state().failure).toEqual({ kind: 'offline' });
  });
});
