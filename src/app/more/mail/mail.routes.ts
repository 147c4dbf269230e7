import type { Routes } from '@angular/router';

export const mailRoutes: Routes = [
  { path: '', pathMatch: 'full', loadComponent: async () => (await import('./mail.page')).MailPage },
];
