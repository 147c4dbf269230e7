import type { Routes } from '@angular/router';

export const helpRoutes: Routes = [
  { path: '', pathMatch: 'full', loadComponent: async () => (await import('./help.page')).HelpPage },
  { path: 'status', loadChildren: async () => (await import('./status/status.routes')).statusRoutes },
];
