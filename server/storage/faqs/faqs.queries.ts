import type { Db } from '../database';
import type { Schema } from '../schema';

export function selectFaqs(db: Db): Promise<Omit<Schema['faqs'], 'position' | 'arrival'>[]> {
  return db
    .selectFrom('faqs')
    .select(['id', 'language', 'category', 'question', 'answer'])
    .orderBy('position')
    .orderBy('arrival')
    .execute();
}
