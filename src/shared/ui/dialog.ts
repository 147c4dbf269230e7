import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  inject,
  input,
  output,
  viewChild,
  type OnDestroy,
} from '@angular/core';
import { IonModal } from '@ionic/angular/ion-modal';

/** A sheet on a phone and a window on a wide screen, open while it is in the template: put it in an `@if`. */
@Component({
  selector: 'app-dialog',
  imports: [IonModal],
  template: `
    <ion-modal
      [isOpen]="true"
      [keepContentsMounted]="true"
      [breakpoints]="sheet ? [0, 1] : undefined"
      [initialBreakpoint]="sheet ? 1 : undefined"
      [expandToScroll]="false"
      handleBehavior="none"
      [attr.aria-label]="heading()"
      (didDismiss)="destroyRef.destroyed || dismissed.emit()"
    >
      <ng-template>
        <div class="stack ion-content-scroll-host">
          <h2>{{ heading() }}</h2>
          <ng-content />
        </div>
      </ng-template>
    </ion-modal>
  `,
  styles: `
    :host {
      display: contents;
    }
    .stack {
      padding: 24px var(--margin) calc(var(--margin) + var(--safe-bottom));
      overflow-y: auto;
    }
    @media (min-width: 40rem) {
      .stack {
        padding: 24px;
      }
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Dialog implements OnDestroy {
  readonly heading = input.required<string>();
  /** Escape, the backdrop, a swipe down, Android's back button, or a move to another screen. */
  readonly dismissed = output();

  private readonly modal = viewChild.required(IonModal);
  protected readonly destroyRef = inject(DestroyRef);
  protected readonly sheet = !matchMedia('(min-width: 40rem)').matches;

  ngOnDestroy(): void {
    // Ionic holds the focus until the sheet has left, so a screen that moves it at once gets it then.
    let wanted: EventTarget | undefined;
    const note = (event: Event): void => {
      if (event.target instanceof Element && !event.target.closest('ion-modal'))
        wanted = event.composedPath()[0];
    };
    addEventListener('focus', note, { capture: true });
    void this.modal()
      .dismiss()
      .then(() => {
        removeEventListener('focus', note, { capture: true });
        if (wanted instanceof HTMLElement) wanted.focus({ preventScroll: true });
      });
  }
}
