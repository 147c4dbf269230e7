import { detailsRoutes } from './details.routes';
import { householdRoutes } from './household.routes';
import { privacyRoutes } from './privacy.routes';
import { signInRoutes } from './sign-in.routes';
import { ifOffered, type Routes } from './http/api';
import { importsRoutes } from './imports.routes';
import { hotspotsRoutes, shopsRoutes } from './places.routes';
import { billsRoutes } from './bills.routes';
import { ledgerRoutes } from './ledger.routes';
import { paymentsRoutes } from './payments.routes';
import { autopayRoutes } from './autopay.routes';
import { agreementsRoutes } from './agreements.routes';
import { operationsRoutes } from './operations.routes';
import { connectionsRoutes } from './connections.routes';
import { servicesRoutes } from './services.routes';
import { ordersRoutes } from './orders.routes';
import { usageRoutes } from './usage.routes';
import { tvRoutes } from './tv.routes';
import { faqsRoutes } from './faqs.routes';
import { searchesRoutes } from './searches.routes';
import { overviewRoutes } from './overview.routes';
import { forumRoutes } from './forum.routes';
import { contestsRoutes } from './contests.routes';
import { reportsRoutes } from './reports.routes';
import { statusRoutes } from './status.routes';
import { newsRoutes } from './news.routes';
import { notificationsRoutes } from './notifications.routes';
import { pushRoutes } from './push.routes';
import { unsubscribeRoutes } from './unsubscribe.routes';
import { mailRoutes } from './mail.routes';
import { secondFactorRoutes } from './second-factor.routes';
import { answeringRoutes } from './answering.routes';
import { customersRoutes } from './customers.routes';
import { verificationsRoutes } from './verifications.routes';
import { staffAppRoutes } from './staff-app.routes';
import { staffMembersRoutes } from './staff-members.routes';
import { staffSessionRoutes } from './staff-session.routes';
import { staffRoutes } from './staff.routes';
import { systemRoutes } from './system.routes';
import { webAppRoutes } from './web-app.routes';
import { visitsRoutes } from './visits.routes';

export const ROUTES: readonly Routes[] = [
  systemRoutes,
  signInRoutes,
  detailsRoutes,
  householdRoutes,
  privacyRoutes,
  secondFactorRoutes,
  staffRoutes,
  staffSessionRoutes,
  staffMembersRoutes,
  customersRoutes,
  verificationsRoutes,
  answeringRoutes,
  staffAppRoutes,
  operationsRoutes,
  importsRoutes,
  ifOffered('shops', shopsRoutes),
  ifOffered('hotspots', hotspotsRoutes),
  billsRoutes,
  ledgerRoutes,
  paymentsRoutes,
  ifOffered('autopay', autopayRoutes),
  agreementsRoutes,
  connectionsRoutes,
  servicesRoutes,
  ordersRoutes,
  ifOffered('usage', usageRoutes),
  ifOffered('tv', tvRoutes),
  faqsRoutes,
  searchesRoutes,
  overviewRoutes,
  ifOffered('forum', forumRoutes),
  ifOffered('contests', contestsRoutes),
  statusRoutes,
  reportsRoutes,
  ifOffered('engineerVisits', visitsRoutes),
  ifOffered('news', newsRoutes),
  notificationsRoutes,
  pushRoutes,
  unsubscribeRoutes,
  ifOffered('mail', mailRoutes),
  webAppRoutes,
];
