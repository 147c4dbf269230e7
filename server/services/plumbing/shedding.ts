import { OVERLOADED, STRAINED } from '../../storage/strain';
import { busy } from '../../utils/refusal';
import type { Context } from './context';

/** What is refused first and what next when more arrives than the server can do. `vital` is never. */
export type Priority = 'low' | 'usual' | 'vital';

const MOST_WAITING: Record<Priority, number> = { low: STRAINED, usual: OVERLOADED, vital: Infinity };

export function refusalUnderLoad({ engine }: Context, priority: Priority): Error | undefined {
  return engine.waiting() > MOST_WAITING[priority] ? busy() : undefined;
}
