import type { CoreTables } from './core.tables';
import type { AccountsTables } from './accounts/accounts.tables';
import type { SignInTables } from './sign-in/sign-in.tables';
import type { ImportsTables } from './imports/imports.tables';
import type { PlacesTables } from './places/places.tables';
import type { BillsTables } from './bills/bills.tables';
import type { LedgerTables } from './ledger/ledger.tables';
import type { PaymentsTables } from './payments/payments.tables';
import type { AutopayTables } from './autopay/autopay.tables';
import type { AgreementsTables } from './agreements/agreements.tables';
import type { OrdersTables } from './orders/orders.tables';
import type { ServicesTables } from './services/services.tables';
import type { UsageTables } from './usage/usage.tables';
import type { OverviewTables } from './overview/overview.tables';
import type { TvTables } from './tv/tv.tables';
import type { FaqsTables } from './faqs/faqs.tables';
import type { SearchesTables } from './searches/searches.tables';
import type { ForumTables } from './forum/forum.tables';
import type { ContestsTables } from './contests/contests.tables';
import type { ReportsTables } from './reports/reports.tables';
import type { StatusTables } from './status/status.tables';
import type { NewsTables } from './news/news.tables';
import type { NotificationsTables } from './notifications/notifications.tables';
import type { PushTables } from './push/push.tables';
import type { MailTables } from './mail/mail.tables';
import type { StaffTables } from './staff/staff.tables';
import type { VisitsTables } from './visits/visits.tables';

/** Names are camelCase here and snake_case in SQL. */
export type Schema = CoreTables &
  AccountsTables &
  SignInTables &
  ImportsTables &
  PlacesTables &
  BillsTables &
  LedgerTables &
  PaymentsTables &
  AutopayTables &
  AgreementsTables &
  OrdersTables &
  ServicesTables &
  UsageTables &
  OverviewTables &
  TvTables &
  FaqsTables &
  SearchesTables &
  ForumTables &
  ContestsTables &
  ReportsTables &
  StatusTables &
  VisitsTables &
  NewsTables &
  NotificationsTables &
  PushTables &
  StaffTables &
  MailTables;
