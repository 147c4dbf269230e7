import { sql } from 'kysely';
import type { TableRules } from '../imports/table-shape';

export const faqRules = {
  onInsert: { arrival: sql`(select coalesce(max(arrival), 0) from faqs) + s.row` },
} satisfies TableRules;
