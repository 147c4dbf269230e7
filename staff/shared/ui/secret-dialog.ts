import { ChangeDetectionStrategy, Component, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { COMMON } from '../texts/common.texts';
import { Dialog } from './dialog';

/** Something that is shown only this once, to be copied. */
@Component({
  selector: 'staff-secret-dialog',
  imports: [Dialog, IonButton],
  template: `
    <staff-dialog [heading]="heading()">
      <p>{{ advice() }}</p>
      <code class="secret">{{ secret() }}</code>
      <ion-button dialogActions (click)="copy()">{{ isCopied() ? t.copied : t.copy }}</ion-button>
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SecretDialog {
  readonly heading = input.required<string>();
  readonly advice = input.required<string>();
  readonly secret = input.required<string>();

  protected readonly t = COMMON;
  protected readonly isCopied = signal(false);

  protected async copy(): Promise<void> {
    await navigator.clipboard.writeText(this.secret());
    this.isCopied.set(true);
  }
}
