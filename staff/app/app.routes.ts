import { inject } from '@angular/core';
import type { Routes } from '@angular/router';
import { SessionStore } from '../store/session.store';
import { SignInPage } from './entry/sign-in.page';
import { Frame } from './frame/frame';
import { NothingHerePage } from './frame/nothing-here.page';
import { SECTIONS } from './sections';

function firstSection(): string {
  const session = inject(SessionStore);
  return SECTIONS.find(({ scopes }) => session.may(...scopes))?.path ?? 'preferences';
}

export const ROUTES: Routes = [
  { path: 'join', loadComponent: async () => (await import('./entry/join.page')).JoinPage },
  {
    path: '',
    canMatch: [() => inject(SessionStore).profile() !== undefined],
    component: Frame,
    children: [
      { path: '', pathMatch: 'full', redirectTo: firstSection },
      ...SECTIONS.map(({ path, scopes, routes }) => ({
        path,
        canMatch: [() => inject(SessionStore).may(...scopes)],
        children: routes,
      })),
      {
        path: 'preferences',
        loadComponent: async () => (await import('./frame/preferences.page')).PreferencesPage,
      },
      { path: '**', component: NothingHerePage },
    ],
  },
  // At the address that was asked for, so that a link from a colleague opens after the sign-in.
  { path: '**', component: SignInPage },
];
