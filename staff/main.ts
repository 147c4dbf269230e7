import { inject, provideAppInitializer, provideBrowserGlobalErrorListeners } from '@angular/core';
import { bootstrapApplication } from '@angular/platform-browser';
import { provideRouter, withComponentInputBinding, withRouterConfig } from '@angular/router';
import { provideIonicAngular } from '@ionic/angular/provide';
import { App } from './app/app';
import { ROUTES } from './app/app.routes';
import { SessionStore } from './store/session.store';

void bootstrapApplication(App, {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideIonicAngular({ mode: 'md', animated: false, rippleEffect: false, useSetInputAPI: true }),
    provideRouter(ROUTES, withComponentInputBinding(), withRouterConfig({ onSameUrlNavigation: 'reload' })),
    provideAppInitializer(() => inject(SessionStore).resume()),
  ],
});
