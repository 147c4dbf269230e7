import type { Routes } from '@angular/router';
import { withTexts } from '../../shared/i18n/with-texts';
import { permitted } from '../guards';
import { servicesRoutes } from './services/services.routes';

const canActivate = [
  permitted('read-bills'),
  withTexts('account', 'bills', 'services', 'autopay', 'agreements'),
];

/** The screens behind the overview, all for signed-in customers. */
export const innerRoutes: Routes = [
  { path: 'bills', canActivate, loadComponent: async () => (await import('./bills/bills.page')).BillsPage },
  { path: 'bills/:id', canActivate, loadComponent: async () => (await import('./bills/bill.page')).BillPage },
  { path: 'payments', pathMatch: 'full', redirectTo: 'statement' },
  {
    path: 'statement',
    canActivate,
    loadComponent: async () => (await import('./statement/statement.page')).StatementPage,
  },
  {
    path: 'payments/:id',
    canActivate,
    loadComponent: async () => (await import('./payments/receipt.page')).ReceiptPage,
  },
  {
    path: 'autopay',
    canActivate,
    loadComponent: async () => (await import('./autopay/autopay.page')).AutopayPage,
  },
  {
    path: 'more-time',
    canActivate,
    loadComponent: async () => (await import('./more-time/more-time.page')).MoreTimePage,
  },
  ...servicesRoutes,
];
