import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { FormControl, NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonTextarea } from '@ionic/angular/ion-textarea';
import sendHorizontal from 'lucide-static/icons/send-horizontal.svg';
import { action } from '../../../shared/action';
import { LIMITS } from '../../../shared/limits';
import { Banner } from '../../../shared/ui/banner';
import { Icon } from '../../../shared/ui/icon';
import { TextPipe } from '../../../shared/ui/pipes';
import { Drafts } from '../../../store/cache/drafts';
import type { KeptFile } from '../../../store/help/report-attachments';
import { ReportsStore } from '../../../store/help/reports.store';
import { textLength } from '../../../utils/text-length';
import { FilePicker } from './file-picker';

@Component({
  selector: 'app-message-composer',
  imports: [Banner, FilePicker, Icon, IonButton, IonTextarea, ReactiveFormsModule, TextPipe],
  template: `
    <form [formGroup]="form" (ngSubmit)="send.run()">
      @if (isTooLong()) {
        <app-banner tone="bad">{{ 'shell.tooLong' | t: { count: limit.max } }}</app-banner>
      }
      <app-file-picker #picker [control]="form.controls.files" [isCompact]="true">
        <ion-textarea
          formControlName="body"
          autocapitalize="sentences"
          [attr.aria-label]="'status.thread.message' | t"
          [placeholder]="'status.thread.message' | t"
          [rows]="1"
          [autoGrow]="true"
          [spellcheck]="true"
          (keydown.control.enter)="send.run()"
          (keydown.meta.enter)="send.run()"
        />
        <ion-button type="submit" class="send" [attr.aria-busy]="send.busy()" [disabled]="picker.add.busy()">
          <app-icon [svg]="icons.sendHorizontal" />
          <span class="sr-only">{{ 'status.thread.send' | t }}</span>
        </ion-button>
      </app-file-picker>
    </form>
  `,
  styles: `
    :host {
      min-width: 0;
    }
    form {
      display: flex;
      flex-direction: column;
      gap: 8px;
    }
    ion-textarea {
      flex: 1;
      min-width: 0;
      --placeholder-color: var(--quiet);
    }
    .send {
      flex: none;
      width: 48px;
      margin-inline-start: 4px;
      --padding-start: 0;
      --padding-end: 0;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MessageComposer {
  readonly reportId = input.required<string>();

  private readonly store = inject(ReportsStore);

  protected readonly icons = { sendHorizontal };
  protected readonly limit = LIMITS.message;
  protected readonly form = inject(NonNullableFormBuilder).group({
    body: '',
    files: new FormControl<KeptFile[]>([], { nonNullable: true }),
  });
  private readonly kept = inject(Drafts).keep(this.form, () => `message-${this.reportId()}`);
  private readonly body = toSignal(this.form.controls.body.valueChanges, { initialValue: '' });
  protected readonly isTooLong = computed(() => textLength(this.body()) > this.limit.max);
  protected readonly send = action(async () => {
    const { body, files } = this.form.getRawValue();
    if (this.isTooLong() || (body.trim() === '' && files.length === 0)) return;
    if (await this.store.write(this.reportId(), body.trim(), files)) await this.kept.discard();
  });
}
