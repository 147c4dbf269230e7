import type { Routes } from '@angular/router';

export const newsRoutes: Routes = [
  { path: '', pathMatch: 'full', loadComponent: async () => (await import('./news.page')).NewsPage },
];
