import type { Routes } from '@angular/router';
import { withTexts } from '../shared/i18n/with-texts';
import { accountRoutes } from './account/account.routes';
import { guestsOnly, offered, signedIn, welcomed } from './guards';
import { Tabs } from './shell/tabs';

export const routes: Routes = [
  {
    path: 'welcome',
    canActivate: [withTexts('entry')],
    loadComponent: async () => (await import('./entry/welcome.page')).WelcomePage,
  },
  {
    path: 'sign-in',
    canActivate: [guestsOnly, withTexts('entry')],
    children: [
      { path: '', loadComponent: async () => (await import('./entry/sign-in.page')).SignInPage },
      {
        path: 'password',
        loadComponent: async () => (await import('./entry/set-password.page')).SetPasswordPage,
      },
    ],
  },
  {
    path: 'join',
    canActivate: [withTexts('entry', 'household')],
    loadComponent: async () => (await import('./entry/join.page')).JoinPage,
  },
  {
    path: 'accounts',
    canActivate: [signedIn, withTexts('entry', 'household')],
    loadComponent: async () => (await import('./entry/accounts.page')).AccountsPage,
  },
  {
    path: '',
    component: Tabs,
    canActivate: [welcomed],
    canActivateChild: [offered],
    children: [
      { path: '', pathMatch: 'full', redirectTo: 'account' },
      // The first screen ships with the shell, which saves it a round trip. Everything else is lazy.
      { path: 'account', children: accountRoutes },
      { path: 'find', loadChildren: async () => (await import('./find/find.routes')).findRoutes },
      { path: 'tv', loadChildren: async () => (await import('./tv/tv.routes')).tvRoutes },
      { path: 'help', loadChildren: async () => (await import('./help/help.routes')).helpRoutes },
      { path: 'more', loadChildren: async () => (await import('./more/more.routes')).moreRoutes },
    ],
  },
  { path: '**', redirectTo: 'account' },
];
