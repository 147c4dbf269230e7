import type { Routes } from '@angular/router';
import { withTexts } from '../../../shared/i18n/with-texts';
import { signedIn } from '../../guards';
import { SessionsPage } from './sessions.page';
import { PasswordPage } from './password.page';
import { SettingsPage } from './settings.page';

export const settingsRoutes: Routes = [
  { path: '', pathMatch: 'full', component: SettingsPage, canActivate: [withTexts('settings')] },
  { path: 'password', component: PasswordPage, canActivate: [signedIn, withTexts('settings', 'entry')] },
  { path: 'devices', component: SessionsPage, canActivate: [signedIn, withTexts('settings')] },
  {
    path: 'two-step',
    loadComponent: async () => (await import('./two-step.page')).TwoStepPage,
    canActivate: [signedIn, withTexts('settings', 'entry')],
  },
];
