import { inject, InjectionToken } from '@angular/core';
import { merge, type Observable } from 'rxjs';
import { Lifecycle } from '../../services/device/lifecycle';
import { Network } from '../../services/device/network';

/** The moments to catch up with the server: the app was resumed, or the connection came back. */
export const WAKE_UPS = new InjectionToken<Observable<void>>('Wake-ups', {
  factory: () => merge(inject(Lifecycle).resumed, inject(Network).reconnected),
});
