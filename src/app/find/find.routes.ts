import type { Routes } from '@angular/router';

export const findRoutes: Routes = [
  { path: '', pathMatch: 'full', loadComponent: async () => (await import('./find.page')).FindPage },
];
