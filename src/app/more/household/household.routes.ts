import type { Routes } from '@angular/router';
import { withTexts } from '../../../shared/i18n/with-texts';
import { permitted } from '../../guards';
import { HouseholdPage } from './household.page';
import { InvitePage } from './invite.page';
import { PersonPage } from './person.page';

const canActivate = [permitted('manage-account'), withTexts('household', 'settings')];

export const householdRoutes: Routes = [
  { path: '', pathMatch: 'full', component: HouseholdPage, canActivate },
  { path: 'invite', component: InvitePage, canActivate },
  { path: 'people/:id', component: PersonPage, canActivate },
];
