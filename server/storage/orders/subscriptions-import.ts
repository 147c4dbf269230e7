import { sql } from 'kysely';
import type { TableRules } from '../imports/table-shape';

export const subscriptionRules = {
  checks: [
    {
      when: sql`(select kind from connections where id = s.connection_id) <> (select kind from services where id = s.service_id)`,
      reason: sql`format('The service "%s" is for another kind of connection than "%s".', s.code, s.number)`,
    },
  ],
} satisfies TableRules;
