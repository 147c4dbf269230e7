import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { Failure } from '../failure';
import type { TextParams } from '../i18n/translator';
import { FailurePipe, TextPipe } from './pipes';
import { Toasts } from './toasts';

@Component({
  selector: 'app-toast-outlet',
  imports: [TextPipe],
  providers: [TextPipe, FailurePipe],
  template: `
    <div aria-live="polite">
      @if (toasts.shown(); as toast) {
        <div class="toast graphite">
          <span>{{ words(toast) }}</span>
          @if (toast.action; as action) {
            <button type="button" class="btn link compact" (click)="toasts.dismiss(); action.run()">
              {{ action.label | t }}
            </button>
          }
        </div>
      }
    </div>
    <div class="sr-only" aria-live="polite">{{ announcement() }}</div>
  `,
  styles: `
    :host {
      position: absolute;
      inset: auto var(--margin) calc(max(72px + var(--safe-bottom), var(--keyboard, 0px) + 8px));
      z-index: 20;
      pointer-events: none;
    }
    .toast {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      justify-content: space-between;
      max-width: 28rem;
      margin-inline: auto;
      padding: 2px 4px 2px 16px;
      border: 1px solid var(--outline);
      border-radius: 8px;
      background: var(--raised);
      color: var(--text);
    }
    span {
      flex: 1 1 10rem;
      padding: 11px 12px 11px 0;
    }
    button {
      pointer-events: auto;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ToastOutlet {
  private readonly text = inject(TextPipe);
  private readonly failure = inject(FailurePipe);
  private announcements = 0;

  protected readonly toasts = inject(Toasts);
  protected readonly announcement = computed(() => {
    const message = this.toasts.announced();
    // A live region is silent when its text stays the same, so a repeat differs by a space.
    return message ? this.words(message) + '\u00a0'.repeat(this.announcements++ % 2) : '';
  });

  protected words({ text, params }: { text: string | Failure; params?: TextParams }): string {
    return typeof text === 'string' ? this.text.transform(text, params) : this.failure.transform(text);
  }
}
