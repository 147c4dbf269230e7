import {
  ErrorHandler,
  inject,
  provideAppInitializer,
  provideBrowserGlobalErrorListeners,
  type ApplicationConfig,
} from '@angular/core';
import {
  provideRouter,
  RouteReuseStrategy,
  withComponentInputBinding,
  withNavigationErrorHandler,
} from '@angular/router';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { provideIonicAngular } from '@ionic/angular/provide';
import { provideTexts } from '../shared/i18n/translator';
import { platform } from '../shared/platform';
import { ShellStore } from '../store/shell.store';
import { routes } from './app.routes';
import { Faults } from './shell/faults';

export const appConfig: ApplicationConfig = {
  providers: [
    provideBrowserGlobalErrorListeners(),
    { provide: ErrorHandler, useExisting: Faults },
    provideTexts(),
    // An iPhone's screens slide, and follow a swipe back. Elsewhere they fade in by CSS, two frames sooner.
    provideIonicAngular({
      animated: platform() === 'ios' && !matchMedia('(prefers-reduced-motion: reduce)').matches,
    }),
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    provideRouter(
      routes,
      withComponentInputBinding(),
      withNavigationErrorHandler(({ url }) => inject(Faults).noteUnopened(url)),
    ),
    provideAppInitializer(() => inject(ShellStore).restore()),
  ],
};
