import {
  ErrorHandler,
  inject,
  provideAppInitializer,
  provideBrowserGlobalErrorListeners,
  type ApplicationConfig,
} from '@angular/core';
import { provideRouter, withComponentInputBinding, withNavigationErrorHandler } from '@angular/router';
import { provideTexts } from '../shared/i18n/translator';
import { restoreFirstScreen } from '../store/first-screen';
import { routes } from './app.routes';
import { Faults } from './shell/faults';
import { provideIonic } from './shell/ionic';

export const appConfig: ApplicationConfig = {
  providers: [
    provideBrowserGlobalErrorListeners(),
    { provide: ErrorHandler, useExisting: Faults },
    provideTexts(),
    provideIonic(),
    provideRouter(
      routes,
      withComponentInputBinding(),
      withNavigationErrorHandler(({ url }) => inject(Faults).noteUnopened(url)),
    ),
    provideAppInitializer(restoreFirstScreen),
  ],
};
