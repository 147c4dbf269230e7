/** Short enough that a key pressed meanwhile is not felt to wait. */
const SLICE_MS = 8;

/** Does long work between frames. False when the signal ended it early. */
export async function inSlices<T>(
  items: Iterable<T>,
  work: (item: T) => void,
  signal: AbortSignal,
): Promise<boolean> {
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    if (performance.now() > sliceEnd) {
      await new Promise((resolve) => setTimeout(resolve));
      sliceEnd = performance.now() + SLICE_MS;
    }
    if (signal.aborted) return false;
    work(item);
  }
  return true;
}
