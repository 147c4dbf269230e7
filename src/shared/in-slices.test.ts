import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { inSlices } from './in-slices';

let now = 0;
beforeEach(() => void vi.spyOn(performance, 'now').mockImplementation(() => now));
afterEach(() => void vi.restoreAllMocks());

function start() {
  const [done, stop] = [[], new AbortController()];
  const work = (item) => {
    now += 5;
    done.push(item);
  };
  return { done, stop, whole: inSlices([1, 2, 3, 4, 5], work, stop.signal) };
}

it('pauses when its time is up, and then does the rest in order', async () => {
  const { done, whole } = start();
  expect(done).toEqual([1, 2]);
  expect(await whole).toBe(true);
  expect(done).toEqual([1, 2, 3, 4, 5]);
});

it('does no more once it is stopped', async () => {
  const { done, stop, whole } = start();
  stop.abort();
  expect(await whole).toBe(false);
  expect(done).toEqual([1, 2]);
});
