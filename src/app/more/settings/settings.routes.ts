import type { Routes } from '@angular/router';

export const settingsRoutes: Routes = [
  { path: '', pathMatch: 'full', loadComponent: async () => (await import('./settings.page')).SettingsPage },
];
