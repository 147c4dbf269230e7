import { afterNextRender, EnvironmentInjector, inject, runInInjectionContext } from '@angular/core';
import { NavigationEnd, NavigationError, Router } from '@angular/router';
import { filter, take } from 'rxjs';
import { afterPaint } from '../../shared/ui/after-paint';
import { ShellStore } from '../../store/shell/shell.store';

/** Work that goes on whichever screen is open. Each runs once, in an injection context. */
const BACKGROUND: (() => Promise<() => void>)[] = [
  async () => (await import('./keyboard')).keepFieldsAboveKeyboard,
  async () => (await import('../background/payments')).startPayments,
  async () => (await import('../background/reminders')).startReminders,
  async () => (await import('../background/news')).startNews,
  async () => (await import('../background/reports')).startReports,
  async () => (await import('../background/mail')).startMail,
  async () => (await import('../background/warm-up')).startWarmUp,
];

/** Lifts the splash when the first screen has been drawn, and then starts the background work. */
export function afterFirstScreen(): void {
  const injector = inject(EnvironmentInjector);
  const shell = inject(ShellStore);

  async function start(): Promise<void> {
    document.getElementById('splash')?.remove();
    performance.mark('first-screen');
    await new Promise<void>(afterPaint);
    await shell.settle();
    await Promise.all(
      BACKGROUND.map(async (load) => {
        // A browser that lost its connection this early does without; the screens still work.
        const task = await load().catch(() => undefined);
        if (task) runInInjectionContext(injector, task);
      }),
    );
  }

  inject(Router)
    .events.pipe(
      filter((event) => event instanceof NavigationEnd || event instanceof NavigationError),
      take(1),
    )
    .subscribe(() => afterNextRender(() => void start(), { injector }));
}
