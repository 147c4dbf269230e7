import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  inject,
  input,
  output,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { NavigationStart, Router } from '@angular/router';
import { BackHandlers } from './back-handlers';

let dialogs = 0;

/** A modal sheet that is open for as long as it is in the template: put it inside an `@if`. */
@Component({
  selector: 'app-dialog',
  template: `
    <dialog #dialog [attr.aria-labelledby]="headingId" (close)="dismissed.emit()">
      <div class="stack">
        <h2 tabindex="-1" [id]="headingId">{{ heading() }}</h2>
        <ng-content />
      </div>
    </dialog>
  `,
  styles: `
    dialog {
      width: 100%;
      max-width: 28rem;
      max-height: calc(100% - var(--safe-top) - var(--keyboard, 0px) - 16px);
      margin: auto auto var(--keyboard, 0px);
      padding: 0;
      border: 1px solid var(--hairline);
      border-radius: 14px 14px 0 0;
      background: var(--surface);
      color: var(--text);
    }
    dialog::backdrop {
      background: rgb(0 0 0 / 60%);
      animation: fade-in 150ms;
    }
    .stack {
      padding: 24px var(--margin) calc(var(--margin) + var(--safe-bottom));
    }
    @media (min-width: 40rem) {
      dialog {
        margin: auto;
        border-radius: 14px;
      }
      .stack {
        padding: 24px;
      }
    }
  `,
  host: { '(click)': 'dismissOnBackdrop($event)' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Dialog {
  readonly heading = input.required<string>();
  /** Escape, the backdrop, Android's back button, or a move to another screen. */
  readonly dismissed = output();

  private readonly dialog = viewChild.required<ElementRef<HTMLDialogElement>>('dialog');
  protected readonly headingId = `dialog-${++dialogs}`;

  constructor() {
    const opener = document.activeElement as HTMLElement | null;
    const close = (): void => this.dialog().nativeElement.close();
    const removeBackHandler = inject(BackHandlers).add(close);
    // Left open on a hidden screen, it would block the whole app.
    const navigation = inject(Router).events.subscribe((event) => {
      if (event instanceof NavigationStart) close();
    });
    afterNextRender(() => this.dialog().nativeElement.showModal());
    inject(DestroyRef).onDestroy(() => {
      removeBackHandler();
      navigation.unsubscribe();
      queueMicrotask(() => opener?.focus({ preventScroll: true }));
    });
  }

  protected dismissOnBackdrop({ target }: Event): void {
    if (target === this.dialog().nativeElement) this.dialog().nativeElement.close();
  }
}
