import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { IonTextarea } from '@ionic/angular/ion-textarea';
import { lengthWithin, submission } from '../../../shared/forms';
import { LIMITS } from '../../../shared/limits';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ReportEnd } from './report-end';
import { reportControls, reportForm } from './report-form';

@Component({
  selector: 'app-write-page',
  imports: [
    FailureBanner,
    Field,
    IonButton,
    IonInput,
    IonTextarea,
    Page,
    ReactiveFormsModule,
    ReportEnd,
    TextPipe,
  ],
  template: `
    <app-page back="/help" [heading]="'status.report.write' | t">
      <form class="pad stack" [formGroup]="form" (ngSubmit)="send.run()">
        <app-field [label]="'status.report.topic' | t" [hint]="'status.report.topicHint' | t">
          <ion-input formControlName="topic" autocapitalize="sentences" [spellcheck]="true" />
        </app-field>
        <app-field [label]="'status.thread.message' | t" [counter]="limit">
          <ion-textarea
            formControlName="description"
            [rows]="6"
            autocapitalize="sentences"
            [spellcheck]="true"
          />
        </app-field>
        <app-report-end [files]="form.controls.files">
          <app-failure [of]="send.failure()" />
          <ion-button type="submit" [attr.aria-busy]="send.busy()">{{ 'status.thread.send' | t }}</ion-button>
        </app-report-end>
      </form>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class WritePage {
  /** The subject to start with. */
  readonly topic = input<string>();

  protected readonly limit = LIMITS.faultReport;
  protected readonly form = inject(NonNullableFormBuilder).group({
    topic: ['', lengthWithin(LIMITS.reportTopic)],
    ...reportControls(),
  });
  private readonly submit = reportForm(
    this.form,
    () => `other-${encodeURIComponent(this.topic() ?? '')}`,
    () => ({ topic: this.topic() ?? '' }),
  );
  protected readonly send = submission(this.form, ({ topic, description }) => {
    const subject = { kind: 'other', topic: topic.trim() } as const;
    return this.submit({ ...subject, description }, subject);
  });
}
