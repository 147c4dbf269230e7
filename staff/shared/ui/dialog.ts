import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  inject,
  input,
  signal,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Submission } from '../submission';
import { COMMON } from '../texts/common.texts';
import { Notice } from './notice';

const FIRST_FIELD = 'input:not([type=hidden]), textarea';

/**
 * The root of a component that `Dialogs.open` shows. With a `submission` it is a form, and closes with
 * the result once that succeeds. It asks before typed text is lost.
 */
@Component({
  selector: 'staff-dialog',
  imports: [IonButton, Notice],
  template: `
    <form class="stack" novalidate (submit)="$event.preventDefault(); submit()">
      <h2>{{ heading() }}</h2>
      <ng-content />
      @if (submission()?.failure(); as failure) {
        <staff-notice>{{ failure }}</staff-notice>
      }
      @if (isAsking()) {
        <staff-notice tone="waiting">
          {{ t.discardHeading }}
          <span class="cluster">
            <ion-button size="small" fill="clear" (click)="isAsking.set(false)">{{
              t.keepEditing
            }}</ion-button>
            <ion-button size="small" fill="outline" color="danger" (click)="close()">{{
              t.discard
            }}</ion-button>
          </span>
        </staff-notice>
      }
      <footer class="cluster">
        <ng-content select="[dialogActions]" />
        <ion-button class="end" fill="outline" (click)="modal()?.dismiss(undefined, 'cancel')">
          {{ submission() ? t.cancel : t.close }}
        </ion-button>
        @if (submission(); as submission) {
          <ion-button
            type="submit"
            [color]="danger() ? 'danger' : undefined"
            [class.busy]="submission.busy()"
            [disabled]="disabled()"
          >
            {{ confirmLabel() ?? t.save }}
          </ion-button>
        }
      </footer>
    </form>
  `,
  styles: `
    :host {
      display: block;
      max-height: 90dvh;
      padding: 20px 24px;
      overflow-y: auto;
    }
    footer {
      margin-top: 4px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Dialog {
  readonly heading = input.required<string>();
  readonly submission = input<Submission>();
  readonly confirmLabel = input<string>();
  readonly danger = input(false);
  readonly disabled = input(false);

  protected readonly t = COMMON;
  protected readonly isAsking = signal(false);
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  constructor() {
    afterNextRender(() => {
      const modal = this.modal();
      if (!modal) return;
      modal.canDismiss = (_data, role) => Promise.resolve(role === 'done' || this.mayCancel());
      modal.addEventListener('didPresent', () => {
        // Someone quick is already typing in another field.
        if (!this.host.matches(':focus-within')) this.host.querySelector<HTMLElement>(FIRST_FIELD)?.focus();
      });
    });
  }

  close(result?: unknown): void {
    void this.modal()?.dismiss(result, 'done');
  }

  protected modal(): HTMLIonModalElement | null {
    return this.host.closest('ion-modal');
  }

  protected async submit(): Promise<void> {
    const done = this.disabled() ? undefined : await this.submission()?.run();
    if (done) this.close(done.result ?? true);
    else this.host.querySelector('.ion-invalid')?.querySelector<HTMLElement>(FIRST_FIELD)?.focus();
  }

  /** Work under way cannot be called back, so the dialog stays to show how it ends. */
  private mayCancel(): boolean {
    const submission = this.submission();
    if (submission?.busy()) return false;
    if (!submission?.form?.dirty || this.isAsking()) return true;
    this.isAsking.set(true);
    return false;
  }
}
