import type { Routes } from '@angular/router';

export const statusRoutes: Routes = [
  { path: '', pathMatch: 'full', loadComponent: async () => (await import('./status.page')).StatusPage },
];
