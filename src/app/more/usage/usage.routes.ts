import type { Routes } from '@angular/router';
import { withTexts } from '../../../shared/i18n/with-texts';
import { UsagePage } from './usage.page';

export const usageRoutes: Routes = [
  { path: '', pathMatch: 'full', component: UsagePage, canActivate: [withTexts('usage', 'services')] },
];
