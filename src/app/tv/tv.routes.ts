import type { Routes } from '@angular/router';
import { withTexts } from '../../shared/i18n/with-texts';
import { MoviePage } from './movie.page';
import { ProgrammePage } from './programme.page';
import { RemindersPage } from './reminders.page';
import { SchedulePage } from './schedule.page';
import { SearchPage } from './search.page';
import { TvPage } from './tv.page';

// The screens are small and share their parts, so they load as one and opening a channel never waits for code.
export const tvRoutes: Routes = [
  {
    path: '',
    canActivate: [withTexts('tv')],
    children: [
      { path: '', pathMatch: 'full', component: TvPage },
      { path: 'search', component: SearchPage },
      { path: 'reminders', component: RemindersPage },
      { path: 'channels/:channelId/schedule', component: SchedulePage },
      { path: 'channels/:channelId/programmes/:id', component: ProgrammePage },
      { path: 'movies/:id/details', component: MoviePage },
    ],
  },
];
