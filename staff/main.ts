import { inject, provideAppInitializer, provideBrowserGlobalErrorListeners } from '@angular/core';
import { bootstrapApplication } from '@angular/platform-browser';
import {
  provideRouter,
  type NavigationError,
  withComponentInputBinding,
  withNavigationErrorHandler,
  withRouterConfig,
} from '@angular/router';
import { provideIonicAngular } from '@ionic/angular/provide';
import { App } from './app/app';
import { ROUTES } from './app/app.routes';
import { SessionStore } from './store/session.store';

/** After an upgrade, the files of screens that were not yet opened are gone. The session outlives the load. */
function loadAnew({ url, id }: NavigationError): void {
  const isFirstNavigation = id === 1;
  if (!isFirstNavigation && navigator.onLine) location.assign(`/staff${url}`);
}

void bootstrapApplication(App, {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideIonicAngular({ mode: 'md', animated: false, rippleEffect: false, useSetInputAPI: true }),
    provideRouter(
      ROUTES,
      withComponentInputBinding(),
      withRouterConfig({ onSameUrlNavigation: 'reload' }),
      withNavigationErrorHandler(loadAnew),
    ),
    provideAppInitializer(() => inject(SessionStore).resume()),
  ],
});
