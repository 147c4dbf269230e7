import type { Routes } from '@angular/router';
import { withTexts } from '../../shared/i18n/with-texts';
import { signedIn } from '../guards';
import { FAQ_CATEGORIES } from './categories';

export const helpRoutes: Routes = [
  {
    path: '',
    pathMatch: 'full',
    canActivate: [withTexts('help', 'status', 'services')],
    loadComponent: async () => (await import('./help.page')).HelpPage,
  },
  { path: 'status', loadChildren: async () => (await import('./status/status.routes')).statusRoutes },
  {
    path: 'faqs/:category',
    canMatch: [(_route, segments) => FAQ_CATEGORIES.some((category) => category === segments[1]?.path)],
    canActivate: [withTexts('help')],
    loadComponent: async () => (await import('./faqs/faq-category.page')).FaqCategoryPage,
  },
  {
    path: 'forum',
    canActivate: [withTexts('help', 'forum', 'contests')],
    children: [
      { path: '', loadComponent: async () => (await import('./forum/forum.page')).ForumPage },
      {
        path: 'new',
        canActivate: [signedIn],
        loadComponent: async () => (await import('./forum/new-discussion.page')).NewDiscussionPage,
      },
      {
        path: 'profile',
        canActivate: [signedIn],
        loadComponent: async () => (await import('./forum/forum-profile.page')).ForumProfilePage,
      },
      { path: ':id', loadComponent: async () => (await import('./forum/discussion.page')).DiscussionPage },
    ],
  },
  {
    path: 'contests/:id',
    canActivate: [withTexts('contests')],
    loadComponent: async () => (await import('./contests/contest.page')).ContestPage,
  },
  { path: '**', redirectTo: '' },
];
