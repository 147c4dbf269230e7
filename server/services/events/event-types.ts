import type { AgreementsEvents } from '../agreements/agreements.events';
import type { AutopayEvents } from '../autopay/autopay.events';
import type { ContestsEvents } from '../contests/contests.events';
import type { ForumEvents } from '../forum/forum.events';
import type { ImportsEvents } from '../imports/imports.events';
import type { OrdersEvents } from '../orders/orders.events';
import type { PaymentsEvents } from '../payments/payments.events';
import type { ReportsEvents } from '../reports/reports.events';
import type { VisitsEvents } from '../visits/visits.events';

/** The `data` of each type of event that the operator's systems hear of. */
export type EventData = ContestsEvents &
  AgreementsEvents &
  AutopayEvents &
  ForumEvents &
  ImportsEvents &
  OrdersEvents &
  PaymentsEvents &
  VisitsEvents &
  ReportsEvents;
