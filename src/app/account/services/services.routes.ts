import type { Routes } from '@angular/router';
import { withTexts } from '../../../shared/i18n/with-texts';

const canActivate = [withTexts('services', 'usage')];

/** Mounted at `/account`, for signed-in customers. */
export const servicesRoutes: Routes = [
  {
    path: 'connections',
    canActivate,
    loadComponent: async () => (await import('./connections.page')).ConnectionsPage,
  },
  {
    path: 'connections/:id',
    canActivate,
    loadComponent: async () => (await import('./connection.page')).ConnectionPage,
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
