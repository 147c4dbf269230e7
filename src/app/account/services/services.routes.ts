import type { Routes } from '@angular/router';
import { withTexts } from '../../../shared/i18n/with-texts';
import { permitted } from '../../guards';

const canActivate = [withTexts('services', 'usage')];

/** Mounted at `/account`, for signed-in customers. */
export const servicesRoutes: Routes = [
  {
    path: 'connections',
    canActivate,
    loadComponent: async () => (await import('../connections/connections.page')).ConnectionsPage,
  },
  {
    path: 'connections/:id',
    canActivate: [...canActivate, withTexts('connection', 'household', 'settings')],
    loadComponent: async () => (await import('../connections/connection.page')).ConnectionPage,
  },
  {
    path: 'connections/:id/plan',
    canActivate: [permitted('read-bills'), ...canActivate, withTexts('connection')],
    loadComponent: async () => (await import('../connections/plan.page')).PlanPage,
  },
  {
    path: 'connections/:id/usage',
    canActivate: [...canActivate, withTexts('connection')],
    loadComponent: async () => (await import('../connections/usage-history.page')).UsageHistoryPage,
  },
  {
    path: 'connections/:id/fix',
    canActivate: [...canActivate, withTexts('connection', 'repair', 'status')],
    loadComponent: async () => (await import('../connections/fix.page')).FixPage,
  },
  {
    path: 'contract',
    canActivate: [permitted('read-bills'), ...canActivate, withTexts('contract')],
    loadComponent: async () => (await import('../move-or-cancel/contract.page')).ContractPage,
  },
  {
    path: 'services',
    canActivate,
    loadComponent: async () => (await import('./services.page')).ServicesPage,
  },
  {
    path: 'services/:id',
    canActivate: [...canActivate, withTexts('household')],
    loadComponent: async () => (await import('./service.page')).ServicePage,
  },
];
