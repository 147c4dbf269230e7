export default `
-- Neither column has a foreign key: it must outlast the account, so that a later holder sees nothing.
alter table subscriptions add column account_id bigint, add column monthly_price bigint;
update subscriptions s set account_id = c.account_id from connections c where c.id = s.connection_id;
update subscriptions s set monthly_price = o.monthly_price
from (
  select distinct on (connection_id, service_id) * from orders
  where state in ('active', 'ended') order by connection_id, service_id, id desc
) o
where (o.connection_id, o.service_id, o.account_id, o.state) = (s.connection_id, s.service_id, s.account_id, 'active')
  and s.state = 'active';

alter table usage add column account_id bigint;
update usage u set account_id = c.account_id from connections c where c.number = u.number;
`;
