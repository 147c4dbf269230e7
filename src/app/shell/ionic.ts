import { provideAppInitializer, type EnvironmentProviders, type Provider } from '@angular/core';
import { RouteReuseStrategy } from '@angular/router';
import { ConfigToken, IonicRouteStrategy, provideComponentInputBinding } from '@ionic/angular/common';
import { initialize } from '@ionic/core/components';
import { platform } from '../../shared/platform';

/** `provideIonicAngular` without its modal and popover, which no screen uses and every start would load. */
export function provideIonic(): (Provider | EnvironmentProviders)[] {
  // An iPhone's screens slide, and follow a swipe back. Elsewhere they fade in by CSS, two frames sooner.
  const config = {
    animated: platform() === 'ios' && !matchMedia('(prefers-reduced-motion: reduce)').matches,
  };
  return [
    { provide: ConfigToken, useValue: config },
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    provideComponentInputBinding(),
    provideAppInitializer(() => {
      document.documentElement.classList.add('ion-ce');
      initialize(config);
    }),
  ];
}
