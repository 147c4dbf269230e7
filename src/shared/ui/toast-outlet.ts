import { ChangeDetectionStrategy, Component, computed, effect, inject, untracked } from '@angular/core';
import { ToastController } from '@ionic/angular/toast-controller';
import { FailurePipe, TextPipe } from './pipes';
import { Toasts, type Message } from './toasts';

/** Presents what `Toasts` holds. It loads after the first screen, which stores can do without. */
@Component({
  selector: 'app-toast-outlet',
  providers: [TextPipe, FailurePipe],
  template: '{{ announcement() }}',
  host: { class: 'sr-only', 'aria-live': 'polite' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ToastOutlet {
  private readonly text = inject(TextPipe);
  private readonly failure = inject(FailurePipe);
  private readonly toasts = inject(Toasts);
  private readonly controller = inject(ToastController);
  private announcements = 0;

  protected readonly announcement = computed(() => {
    const message = this.toasts.announced();
    // A live region is silent when its text stays the same, so a repeat differs by a space.
    return message ? this.words(message) + '\u00a0'.repeat(this.announcements++ % 2) : '';
  });

  constructor() {
    const words = computed(() => {
      const message = this.toasts.shown();
      return message && this.words(message);
    });
    effect((onCleanup) => {
      const message = this.toasts.shown();
      if (!message) return;
      // Its text may belong to a file that is still loading.
      const text = words();
      if (!text) return;
      const presented = untracked(() => this.present(text, message));
      onCleanup(() => void presented.then((toast) => toast.dismiss()));
    });
  }

  private async present(message: string, { action }: Message): Promise<HTMLIonToastElement> {
    const toast = await this.controller.create({
      message,
      cssClass: 'graphite',
      buttons: action ? [{ text: this.text.transform(action.label), handler: action.run }] : [],
    });
    await toast.present();
    return toast;
  }

  private words({ text, params }: Message): string {
    return typeof text === 'string' ? this.text.transform(text, params) : this.failure.transform(text);
  }
}
