import type { Routes } from '@angular/router';
import { withTexts } from '../../shared/i18n/with-texts';
import { signedIn } from '../guards';
import { OverviewPage } from './overview.page';

/** This file and the overview are part of the first screen: load every other page lazily. */
export const accountRoutes: Routes = [
  { path: '', pathMatch: 'full', component: OverviewPage, canActivate: [withTexts('account', 'services')] },
  {
    path: '',
    canActivateChild: [signedIn],
    loadChildren: async () => (await import('./inner.routes')).innerRoutes,
  },
];
