import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { startStores } from '../../../e2e/support/stores';
import { RequestError } from '../../shared/failure';
import { Poller } from './poller';
import { SessionStore } from '../shell/session.store';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

it('asks every 3 seconds, and gives up after 60', async () => {
  const poller = startStores().get(Poller);
  const asked = [];
  const outcome = poller.run('bill', async () => asked.push(Date.now()) < 0);
  await vi.advanceTimersByTimeAsync(59_999);
  expect(asked).toEqual(Array.from({ length: 20 }, (_, turn) => turn * 3000));
  expect(poller.isPolling('bill')).toBe(true);
  await vi.advanceTimersByTimeAsync(1);
  expect(await outcome).toBe('timed-out');
  expect(vi.getTimerCount()).toBe(0);
});

it('goes on after a failure, and ends when done', async () => {
  const poller = startStores().get(Poller);
  const isDone = vi
    .fn()
    .mockRejectedValueOnce(new RequestError({ kind: 'offline' }))
    .mockResolvedValue(true);
  const outcome = poller.run('bill', isDone);
  await vi.advanceTimersByTimeAsync(3000);
  expect(await outcome).toBe('done');
  expect(poller.isPolling('bill')).toBe(false);
});

it('piles no requests onto one that hangs, and still ends on time', async () => {
  const isDone = vi.fn(() => new Promise<boolean>(() => {}));
  const outcome = startStores().get(Poller).run('bill', isDone);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(await outcome).toBe('timed-out');
  expect(isDone).toHaveBeenCalledOnce();
});

it('is stopped by a newer run of the same key, and by signing out', async () => {
  const { get } = startStores();
  const isDone = vi.fn(async () => false);
  const first = get(Poller).run('bill', isDone);
  const second = get(Poller).run('bill', isDone);
  expect(await first).toBe('stopped');
  await get(SessionStore).signOut();
  await vi.advanceTimersByTimeAsync(3000);
  expect(await second).toBe('stopped');
  expect(isDone).toHaveBeenCalledTimes(2);
});
