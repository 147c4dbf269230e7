import type { Routes } from '@angular/router';
import { withTexts } from '../../../shared/i18n/with-texts';
import { signedIn } from '../../guards';

const texts = withTexts('status', 'services');

export const statusRoutes: Routes = [
  {
    path: '',
    pathMatch: 'full',
    canActivate: [texts],
    loadComponent: async () => (await import('./status.page')).StatusPage,
  },
  {
    path: 'report',
    canActivate: [signedIn, texts],
    loadComponent: async () => (await import('./report.page')).ReportPage,
  },
  {
    path: 'reports',
    canActivate: [signedIn, texts],
    loadComponent: async () => (await import('./reports.page')).ReportsPage,
  },
  {
    path: 'reports/:id',
    canActivate: [signedIn, texts],
    loadComponent: async () => (await import('./conversation.page')).ConversationPage,
  },
  {
    path: 'reports/:id/visit',
    canActivate: [signedIn, withTexts('repair')],
    loadComponent: async () => (await import('./visit.page')).VisitPage,
  },
  {
    path: 'write',
    canActivate: [signedIn, texts],
    loadComponent: async () => (await import('./write.page')).WritePage,
  },
];
