import type { Routes } from '@angular/router';
import { withTexts } from '../../../shared/i18n/with-texts';

const canActivate = [withTexts('news')];

export const newsRoutes: Routes = [
  {
    path: '',
    pathMatch: 'full',
    canActivate,
    loadComponent: async () => (await import('./news.page')).NewsPage,
  },
  { path: ':id', canActivate, loadComponent: async () => (await import('./news-item.page')).NewsItemPage },
];
