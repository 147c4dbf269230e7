import type { Routes } from '@angular/router';
import { withTexts } from '../../shared/i18n/with-texts';
import { signedIn } from '../guards';
import { MorePage } from './more.page';

export const moreRoutes: Routes = [
  {
    path: '',
    canActivate: [withTexts('more')],
    children: [
      { path: '', pathMatch: 'full', component: MorePage },
      {
        path: 'notifications',
        loadChildren: async () => (await import('./notifications/notifications.routes')).notificationsRoutes,
      },
      { path: 'news', loadChildren: async () => (await import('./news/news.routes')).newsRoutes },
      { path: 'usage', loadChildren: async () => (await import('./usage/usage.routes')).usageRoutes },
      {
        path: 'mail',
        canActivateChild: [signedIn],
        loadChildren: async () => (await import('./mail/mail.routes')).mailRoutes,
      },
      {
        path: 'details',
        canActivateChild: [signedIn],
        loadChildren: async () => (await import('./details/details.routes')).detailsRoutes,
      },
      {
        path: 'household',
        canActivateChild: [signedIn],
        loadChildren: async () => (await import('./household/household.routes')).householdRoutes,
      },
      { path: 'contact', loadComponent: async () => (await import('./contact.page')).ContactPage },
      {
        path: 'verify',
        canActivate: [signedIn, withTexts('verify')],
        loadComponent: async () => (await import('./verify.page')).VerifyPage,
      },
      {
        path: 'settings',
        loadChildren: async () => (await import('./settings/settings.routes')).settingsRoutes,
      },
    ],
  },
];
