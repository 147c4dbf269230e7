import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { BRAND } from '../../shared/brand';
import { ToastOutlet } from '../../shared/ui/toast-outlet';
import { ShellStore } from '../../store/shell/shell.store';
import { keepFieldsAboveKeyboard } from '../shell/keyboard';
import { startMail } from './mail';
import { startNews } from './news';
import { startNotifications } from './notifications';
import { startOfflineEssentials } from './offline';
import { startPayments } from './payments';
import { startReminders } from './reminders';
import { startWarmUp } from './warm-up';

/** What goes on whichever screen is open. The shell defers it until the first screen has been drawn. */
@Component({
  selector: 'app-background',
  imports: [ToastOutlet],
  template: '<app-toast-outlet />',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Background {
  constructor() {
    const { features } = inject(BRAND);
    void inject(ShellStore).updates.keepOffline();
    keepFieldsAboveKeyboard();
    startPayments();
    if (features.tv) startReminders();
    if (features.news) startNews();
    startNotifications();
    if (features.mail) startMail();
    startOfflineEssentials();
    startWarmUp();
  }
}
