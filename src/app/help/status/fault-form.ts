import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { IonSelect } from '@ionic/angular/ion-select';
import { IonSelectOption } from '@ionic/angular/ion-select-option';
import { IonTextarea } from '@ionic/angular/ion-textarea';
import type { Connection } from '../../../shared/contract/services';
import { LIMITS } from '../../../shared/limits';
import { Clock } from '../../../shared/clock';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { lengthWithin, submission } from '../../../shared/forms';
import { TextPipe } from '../../../shared/ui/pipes';
import { StatusStore } from '../../../store/help/status.store';
import { addressPlace, faultPlace } from '../../../utils/notice-areas';
import { matchingNotices } from '../../../utils/notices';
import { hasAddress } from '../../../utils/status-outlook';
import { NoticeView } from './notice-view';
import { ReportEnd } from './report-end';
import { reportControls, reportForm } from './report-form';

const MATCHES_SHOWN = 3;

@Component({
  selector: 'app-fault-form',
  imports: [
    FailureBanner,
    Field,
    IonButton,
    IonInput,
    IonSelect,
    IonSelectOption,
    IonTextarea,
    NoticeView,
    ReactiveFormsModule,
    ReportEnd,
    TextPipe,
  ],
  template: `
    <form [formGroup]="form" (ngSubmit)="send.run()">
      <div class="pad stack">
        <app-field [label]="'services.connection' | t">
          <ion-select formControlName="connectionId" [placeholder]="'status.report.choose' | t">
            @for (line of connections(); track line.id) {
              <ion-select-option [value]="line.id">
                {{ 'services.kind.' + line.kind | t }} · {{ line.displayNumber }}
              </ion-select-option>
            }
          </ion-select>
        </app-field>
        <app-field [label]="'status.place' | t" [hint]="'status.report.placeHint' | t">
          <ion-input formControlName="area" autocomplete="address-level2" autocapitalize="words" />
        </app-field>
      </div>
      <div aria-live="polite">
        @if (matches().length > 0) {
          <h2 class="section-label" data-tone="waiting">{{ 'status.report.known' | t }}</h2>
          <div class="rows">
            @for (notice of matches().slice(0, shown); track notice.id) {
              <app-notice [notice]="notice" [canFollow]="true" />
            }
          </div>
          <p class="footnote">
            @if (matches().length > shown) {
              {{ 'status.report.moreKnown' | t: { count: matches().length - shown } }}
            }
            {{ 'status.report.knownHint' | t }}
          </p>
        }
      </div>
      <div class="pad stack">
        <app-field [label]="'status.report.what' | t" [hint]="'status.report.whatHint' | t" [counter]="limit">
          <ion-textarea
            formControlName="description"
            [rows]="4"
            autocapitalize="sentences"
            [spellcheck]="true"
          />
        </app-field>
        <app-report-end [files]="form.controls.files">
          <app-failure [of]="send.failure()" />
          <ion-button type="submit" [attr.aria-busy]="send.busy()">
            {{ (matches().length > 0 ? 'status.report.sendAnyway' : 'status.report.send') | t }}
          </ion-button>
        </app-report-end>
      </div>
    </form>
  `,
  styles: '.section-label { padding-top: 8px; color: var(--tone); }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FaultForm {
  readonly connections = input.required<Connection[]>();
  /** The connection to start with. */
  readonly chosen = input<string>();
  /** What the guided check found and tried. */
  readonly tried = input<string[]>();

  private readonly status = inject(StatusStore);
  private readonly now = inject(Clock).now;

  protected readonly limit = LIMITS.faultReport;
  protected readonly shown = MATCHES_SHOWN;
  protected readonly form = inject(NonNullableFormBuilder).group({
    connectionId: ['', lengthWithin({ min: 1, max: Infinity })],
    area: ['', lengthWithin({ ...LIMITS.area, min: 0 })],
    ...reportControls(),
  });

  /** A link that names a connection has a draft of its own, so that the text for one line never shows for another. */
  private readonly submit = reportForm(
    this.form,
    () => (this.chosen() ? `fault-${this.chosen()}` : 'fault'),
    () => ({
      connectionId:
        this.connections().find(({ id }, _, all) => all.length === 1 || id === this.chosen())?.id ?? '',
      area: this.status.connections().some(hasAddress) ? '' : this.status.place.value(),
    }),
  );

  private readonly entered = toSignal(this.form.valueChanges);
  private readonly line = computed(() =>
    this.connections().find(({ id }) => id === this.entered()?.connectionId),
  );

  protected readonly matches = computed(() => {
    const line = this.line();
    if (!line) return [];
    const located = this.status.connections().find(({ id }) => id === line.id);
    const address = located && hasAddress(located) ? addressPlace(located.postcode, located.city) : undefined;
    return matchingNotices(
      this.status.all(),
      line.kind,
      faultPlace(line.kind, address, this.entered()?.area),
      this.now(),
    );
  });

  protected readonly send = submission(this.form, async ({ description, ...value }) => {
    const line = this.line();
    if (!line) return this.form.controls.connectionId.setValue('');
    const area = value.area.trim() || undefined;
    await this.submit(
      { kind: 'fault', connectionId: line.id, area, description, tried: this.tried() },
      { kind: 'fault', number: line.number, connectionKind: line.kind, area },
    );
  });
}
