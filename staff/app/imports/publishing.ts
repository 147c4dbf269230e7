import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { IMPORTS } from '../../shared/texts/imports.texts';
import { Notice } from '../../shared/ui/notice';
import { ImportDraftStore, type ImportFlags } from '../../store/import-draft.store';
import { ImportsStore } from '../../store/imports.store';
import { ResultView } from './result-view';

const FLAGS = { skipInvalid: '--skip-invalid', silent: '--silent', replace: '--replace', force: '--force' };

@Component({
  selector: 'staff-publishing',
  imports: [IonButton, IonCheckbox, Notice, ResultView],
  template: `
    @let progress = draft.progress();
    <h2>{{ t.check }}</h2>
    <div class="pad stack">
      @if (!draft.isPublished()) {
        <div class="cluster flags">
          @for (flag of offered(); track flag) {
            <ion-checkbox
              labelPlacement="end"
              [disabled]="!!progress"
              [checked]="!!draft.flags()[flag]"
              (ionChange)="set(flag, $event.detail.checked)"
            >
              {{ t[flag] }} <code class="quiet">{{ flags[flag] }}</code>
            </ion-checkbox>
          }
          <span class="cluster end">
            <ion-button
              [fill]="draft.mayPublish() ? 'outline' : 'solid'"
              (click)="progress ? draft.stop() : draft.run({ isDryRun: true })"
              >{{ progress ? t.stop : t.dryRun }}</ion-button
            >
            <ion-button [disabled]="!draft.mayPublish()" (click)="publish()">{{ t.publish }}</ion-button>
          </span>
        </div>
      }
      @if (progress) {
        @let step = progress === 'sending' ? progress : progress.step;
        <p class="quiet" role="status">{{ t[step] }}</p>
        <progress
          [attr.aria-label]="t[step]"
          [attr.value]="progress !== 'sending' && step === 'reading' ? progress.read : null"
        ></progress>
      } @else if (draft.outcome(); as outcome) {
        <staff-notice [tone]="outcome.failure ? 'bad' : outcome.isDryRun ? 'accent' : 'good'">
          {{ outcome.failure ?? (outcome.isDryRun ? t.wouldPass : t.published) }}
        </staff-notice>
        @if (outcome.result; as result) {
          <staff-result-view [result]="result" (download)="draft.exportRowNotes(result)" />
        }
      } @else {
        <p class="quiet">{{ t.dryRunFirst }}</p>
      }
    </div>
  `,
  styles: `
    .flags {
      column-gap: 24px;
    }
  `,
  host: { class: 'panel' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Publishing {
  protected readonly draft = inject(ImportDraftStore);
  protected readonly t = IMPORTS;
  protected readonly flags = FLAGS;
  protected readonly offered = computed(() =>
    (Object.keys(FLAGS) as (keyof ImportFlags)[]).filter(
      (flag) => flag !== 'force' || this.draft.flags().replace,
    ),
  );
  protected readonly publish = inject(ImportsStore).history.after(() => this.draft.run({ isDryRun: false }));

  protected set(flag: keyof ImportFlags, isOn: boolean): void {
    this.draft.flags.update((flags) => ({ ...flags, [flag]: isOn }));
  }
}
