import { inject } from '@angular/core';
import { Router, type CanActivateFn } from '@angular/router';
import { BRAND } from '../shared/brand';
import { SessionStore } from '../store/shell/session.store';
import { SettingsStore } from '../store/more/settings.store';
import { returnPath } from '../utils/app-path';
import type { Permission } from '../utils/permissions';
import { isOffered } from '../utils/features';

/** Sends a guest to Sign in, and from there back to this route. */
export const signedIn: CanActivateFn = (_route, { url }) =>
  inject(SessionStore).signedIn() ||
  inject(Router).createUrlTree(['/sign-in'], { queryParams: { returnUrl: url } });

/** For a screen that only some roles may see. The others land on the overview. */
export function permitted(permission: Permission): CanActivateFn {
  return () => inject(SessionStore).may(permission) || inject(Router).parseUrl('/account');
}

export const guestsOnly: CanActivateFn = ({ queryParamMap }) =>
  !inject(SessionStore).signedIn() ||
  inject(Router).parseUrl(returnPath(queryParamMap.get('returnUrl') ?? undefined));

export const welcomed: CanActivateFn = (_route, { url }) =>
  inject(SettingsStore).welcomed.value() ||
  inject(Router).createUrlTree(['/welcome'], { queryParams: { returnUrl: url } });

/** An old link or notification may lead to a feature that the operator has switched off. */
export const offered: CanActivateFn = (_route, { url }) =>
  isOffered(url, inject(BRAND).features) || inject(Router).parseUrl('/account');
