import { Location } from '@angular/common';
import { inject } from '@angular/core';
import { NavigationStart, Router } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { Platform } from '@ionic/angular/platform';
import { BACK_PRIORITY } from '../../shared/back-priority';
import { Crossings } from '../../shared/crossings';
import { Clock } from '../../shared/clock';
import { Toasts } from '../../shared/ui/toasts';
import { SessionStore, type SessionEnd } from '../../store/shell/session.store';
import { ShellStore } from '../../store/shell/shell.store';
import { tabOf } from '../../utils/app-path';
import { closeOverlays } from './overlays';

/** Moves between screens when the cause is not a tap on one: a session's end, a link, the back button. */
export function followAppEvents(): void {
  const router = inject(Router);
  const location = inject(Location);
  const session = inject(SessionStore);
  const nav = inject(NavController);
  const toasts = inject(Toasts);
  // It must see the first navigation.
  inject(Crossings);
  const clock = inject(Clock);
  const { lifecycle } = inject(ShellStore);

  const toSignIn = (reason: SessionEnd): void => {
    toasts.dismiss();
    const heading = router.currentNavigation();
    const here = heading ? router.serializeUrl(heading.finalUrl ?? heading.extractedUrl) : location.path();
    const queryParams = reason === 'expired' ? { returnUrl: here, reason } : { reason };
    void router.navigate(['/sign-in'], { queryParams, replaceUrl: true });
  };
  session.ended.subscribe(toSignIn);
  session.accessChanged.subscribe(
    () => void router.navigateByUrl('/accounts?reason=changed', { replaceUrl: true }),
  );
  if (session.hasExpired) toSignIn('expired');

  lifecycle.resumed.subscribe(() => clock.tick());
  lifecycle.linkOpened.subscribe((path) => void router.navigateByUrl(path));

  router.events.subscribe((event) => {
    if (event instanceof NavigationStart) closeOverlays();
  });

  inject(Platform).backButton.subscribeWithPriority(BACK_PRIORITY.tab, () => {
    if ((tabOf(router.url) ?? 'account') !== 'account') void nav.navigateRoot('/account');
    else void lifecycle.minimise();
  });
}
