/** The rows of a long list to draw, from `start` up to `end`, and the room that the others take. */
export interface RowWindow {
  start: number;
  end: number;
  above: number;
  below: number;
}

const BUFFER_PX = 240;

/** `top` is how far the list has scrolled past the top of a screen that is `height` high. */
export function rowWindow(
  count: number,
  heightOf: (index: number) => number,
  { top, height }: { top: number; height: number },
): RowWindow {
  const total = offsetOf(count, heightOf);
  // A list below the fold still draws a screenful, so that the keyboard can reach into it.
  const from = Math.max(0, Math.min(top, total - height));
  let [start, above] = [0, 0];
  while (start < count - 1 && above + heightOf(start) < from - BUFFER_PX) above += heightOf(start++);
  let [end, reached] = [start, above];
  while (end < count && reached < from + height + BUFFER_PX) reached += heightOf(end++);
  return { start, end, above, below: total - reached };
}

export function offsetOf(index: number, heightOf: (index: number) => number): number {
  let offset = 0;
  for (let row = 0; row < index; row++) offset += heightOf(row);
  return offset;
}
