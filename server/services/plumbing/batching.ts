import DataLoader from 'dataloader';
import type { Db } from '../../storage/database';
import { perServer, type Context } from './context';

/**
 * Requests that arrive together share one query, which answers each key in its place. A round trip
 * costs more than a few rows do. Nothing is cached, so every answer is read after it was asked for.
 */
export function batched<Key, Value>(
  maxBatchSize: number,
  query: (db: Db, keys: readonly Key[]) => Promise<Value[]>,
): (context: Context, key: Key) => Promise<Value> {
  const loaderOf = perServer(
    ({ db }) =>
      new DataLoader<Key, Value>((keys) => query(db, keys), {
        cache: false,
        maxBatchSize,
        batchScheduleFn: (dispatch) => setImmediate(dispatch),
      }),
  );
  return (context, key) => loaderOf(context).load(key);
}
