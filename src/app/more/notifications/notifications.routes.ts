import { inject } from '@angular/core';
import { Router, type Routes, type CanActivateFn } from '@angular/router';
import { toFailure, isConnectionFailure } from '../../../shared/failure';
import { withTexts } from '../../../shared/i18n/with-texts';
import { InboxStore } from '../../../store/more/inbox.store';
import { SessionStore } from '../../../store/shell/session.store';
import { returnPath } from '../../../utils/app-path';
import { signedIn } from '../../guards';

/** Marks a notification as read and leads on to its screen, in the account that it is about. */
const toItsScreen: CanActivateFn = async ({ paramMap, queryParamMap }) => {
  const [inbox, router, session] = [inject(InboxStore), inject(Router), inject(SessionStore)];
  try {
    const { path, accountId: open } = await inbox.open(paramMap.get('id') ?? '');
    if (open === undefined || open === session.account()?.id) return router.parseUrl(path);
    return router.createUrlTree(['/accounts'], { queryParams: { open, returnUrl: path } });
  } catch (error) {
    // Offline, a push's own word on its screen will do. Otherwise it was meant for someone else, or is gone.
    const hint = isConnectionFailure(toFailure(error)) ? queryParamMap.get('path') : null;
    return router.parseUrl(hint ? returnPath(hint) : '/more/notifications');
  }
};

const canActivate = [signedIn, withTexts('notifications', 'settings')];

export const notificationsRoutes: Routes = [
  {
    path: '',
    pathMatch: 'full',
    canActivate,
    loadComponent: async () => (await import('./inbox.page')).InboxPage,
  },
  { path: 'choices', canActivate, loadComponent: async () => (await import('./choices.page')).ChoicesPage },
  { path: ':id', canActivate: [signedIn, toItsScreen], children: [] },
];
