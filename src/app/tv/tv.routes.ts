import type { Routes } from '@angular/router';

export const tvRoutes: Routes = [
  { path: '', pathMatch: 'full', loadComponent: async () => (await import('./tv.page')).TvPage },
];
