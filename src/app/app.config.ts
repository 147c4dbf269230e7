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
  UrlSerializer,
  withComponentInputBinding,
  withNavigationErrorHandler,
} from '@angular/router';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { provideIonicAngular } from '@ionic/angular/provide';
import { isPhone } from '../shared/platform';
import { restoreFirstScreen } from '../store/shell/first-screen';
import { routes } from './app.routes';
import { Faults } from './shell/faults';
import { PhoneUrls } from './shell/phone-urls';

export const appConfig: ApplicationConfig = {
  providers: [
    provideBrowserGlobalErrorListeners(),
    { provide: ErrorHandler, useExisting: Faults },
    provideIonicAngular({ animated: !matchMedia('(prefers-reduced-motion: reduce)').matches }),
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    isPhone() ? { provide: UrlSerializer, useClass: PhoneUrls } : [],
    provideRouter(
      routes,
      withComponentInputBinding(),
      withNavigationErrorHandler(({ url }) => inject(Faults).noteUnopened(url)),
    ),
    provideAppInitializer(restoreFirstScreen),
  ],
};
