import { inject } from '@angular/core';
import { Router } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { BackHandlers } from '../../shared/ui/back-handlers';
import { Clock } from '../../shared/ui/clock';
import { Toasts } from '../../shared/ui/toasts';
import { SessionStore } from '../../store/session.store';
import { ShellStore } from '../../store/shell.store';

/** Moves between screens when the cause is not a tap on one: a session's end, a link, the back button. */
export function followAppEvents(): void {
  const router = inject(Router);
  const nav = inject(NavController);
  const toasts = inject(Toasts);
  const backHandlers = inject(BackHandlers);
  const clock = inject(Clock);
  const { lifecycle } = inject(ShellStore);

  inject(SessionStore).ended.subscribe((how) => {
    toasts.dismiss();
    const heading = router.currentNavigation();
    const here = heading ? router.serializeUrl(heading.finalUrl ?? heading.extractedUrl) : router.url;
    const queryParams = how === 'expired' ? { returnUrl: here, reason: how } : { reason: how };
    void router.navigate(['/sign-in'], { queryParams, replaceUrl: true });
  });

  lifecycle.resumed.subscribe(() => clock.tick());
  lifecycle.linkOpened.subscribe((path) => void router.navigateByUrl(path));

  lifecycle.backPressed.subscribe(() => {
    if (backHandlers.run()) return;
    if (/^\/(find|tv|help|more)/.test(router.url)) void nav.navigateRoot('/account');
    else void lifecycle.minimise();
  });
}
