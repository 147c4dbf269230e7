import type { Routes } from '@angular/router';
import { withTexts } from '../../shared/i18n/with-texts';
import { FindPage } from './find.page';

const canActivate = [withTexts('find')];

export const findRoutes: Routes = [
  { path: '', pathMatch: 'full', canActivate, component: FindPage },
  { path: 'shops/:id', canActivate, loadComponent: async () => (await import('./shop.page')).ShopPage },
  {
    path: 'hotspots/:id',
    canActivate,
    loadComponent: async () => (await import('./hotspot.page')).HotspotPage,
  },
];
