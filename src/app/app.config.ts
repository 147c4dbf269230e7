import {
  ErrorHandler,
  inject,
  provideAppInitializer,
  provideBrowserGlobalErrorListeners,
  type ApplicationConfig,
} from '@angular/core';
import { REMOVE_STYLES_ON_COMPONENT_DESTROY } from '@angular/platform-browser';
import { provideRouter, withComponentInputBinding, withNavigationErrorHandler } from '@angular/router';
import { provideTexts } from '../shared/i18n/translator';
import { restoreFirstScreen } from '../store/shell/first-screen';
import { routes } from './app.routes';
import { Faults } from './shell/faults';
import { provideIonic } from './shell/ionic';

export const appConfig: ApplicationConfig = {
  providers: [
    provideBrowserGlobalErrorListeners(),
    { provide: ErrorHandler, useExisting: Faults },
    // Adding a screen's styles anew makes the browser match them against all that is on the page.
    { provide: REMOVE_STYLES_ON_COMPONENT_DESTROY, useValue: false },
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
