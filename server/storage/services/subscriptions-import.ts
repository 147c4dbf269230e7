import { sql } from 'kysely';
import type { TableRules } from '../imports/table-shape';

export const subscriptionRules = {
  computed: { account_id: sql`(select account_id from connections where id = s.connection_id)` },
  merge: {
    // An agreed price ends with the subscription, and does not pass to the number's next holder.
    monthly_price: sql`coalesce(
      s.monthly_price,
      case when s.state <> 'ended' and coalesce(t.account_id = s.account_id, true) then t.monthly_price end
    )`,
  },
  shared: ['state', 'account_id', 'monthly_price'],
  checks: [
    {
      when: sql`(select kind from connections where id = s.connection_id) <> (select kind from services where id = s.service_id)`,
      reason: sql`format('The service "%s" is for another kind of connection than "%s".', s.code, s.number)`,
    },
  ],
} satisfies TableRules;
