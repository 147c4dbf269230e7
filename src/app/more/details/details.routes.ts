import type { Routes } from '@angular/router';
import { withTexts } from '../../../shared/i18n/with-texts';
import { permitted } from '../../guards';
import { AddressPage } from './address.page';
import { DetailsPage } from './details.page';
import { EmailPage } from './email.page';

const texts = withTexts('household', 'settings', 'entry');

export const detailsRoutes: Routes = [
  { path: '', pathMatch: 'full', component: DetailsPage, canActivate: [texts] },
  { path: 'email', component: EmailPage, canActivate: [texts] },
  { path: 'address', component: AddressPage, canActivate: [permitted('manage-account'), texts] },
];
