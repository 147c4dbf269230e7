import type { Routes } from '@angular/router';

export const usageRoutes: Routes = [
  { path: '', pathMatch: 'full', loadComponent: async () => (await import('./usage.page')).UsagePage },
];
