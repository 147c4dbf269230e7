import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonSelect } from '@ionic/angular/ion-select';
import { IonSelectOption } from '@ionic/angular/ion-select-option';
import { COMMON } from '../../shared/texts/common.texts';
import { IMPORTS } from '../../shared/texts/imports.texts';
import { Notice } from '../../shared/ui/notice';
import { ImportDraftStore } from '../../store/import-draft.store';
import { IGNORED, UNMATCHED, useOf, withUse } from '../../utils/import-reading';
import { ReadingFields } from './reading-fields';

/** The file's first rows, each column under the field that it is read as. */
@Component({
  selector: 'staff-matching',
  imports: [IonSelect, IonSelectOption, Notice, ReadingFields],
  template: `
    <header>
      <h2>{{ t.columns }}</h2>
      <span class="cluster" role="status" [attr.aria-busy]="draft.isPreviewing()">
        @if (draft.isPreviewing()) {
          <span class="quiet small">{{ common.loading }}</span>
        } @else if (draft.preview()) {
          @for (field of missing(); track field.name) {
            <span class="lamp" data-tone="bad">{{ t.missing(field.name) }}</span>
          }
          <span class="quiet small">{{ t.matched(matchedCount(), columns().length) }}</span>
        }
      </span>
    </header>
    @if (draft.previewFailure() ?? draft.preview()?.problem; as problem) {
      <div class="pad">
        <staff-notice tone="waiting">{{ problem }}</staff-notice>
      </div>
    }
    @if (draft.preview(); as preview) {
      <div class="scroller" role="region" tabindex="0" [attr.aria-label]="t.firstRows">
        <table>
          <thead>
            <tr>
              @for (column of columns(); track $index) {
                <th scope="col" [class.matched]="column.isMatched">
                  <span>{{ column.name || '–' }}</span>
                  <ion-select
                    interface="popover"
                    [label]="t.useOf(column.name)"
                    [disabled]="!column.name"
                    [value]="column.use"
                    (ionChange)="use(column.name, $event.detail.value)"
                  >
                    <ion-select-option [value]="unmatched">{{ t.unmatched }}</ion-select-option>
                    <ion-select-option [value]="ignored">{{ t.ignored }}</ion-select-option>
                    @for (field of preview.fields; track field.name) {
                      <ion-select-option [value]="field.name">{{ field.name }}</ion-select-option>
                    }
                  </ion-select>
                </th>
              }
            </tr>
          </thead>
          <tbody>
            @for (row of preview.rows; track $index) {
              <tr>
                @for (column of columns(); track $index) {
                  <td [class.quiet]="!column.isMatched">
                    <code>{{ row[$index] }}</code>
                  </td>
                }
              </tr>
            }
          </tbody>
        </table>
      </div>
    }
    <staff-reading-fields />
  `,
  styleUrls: ['../../shared/ui/table.css', './matching.css'],
  host: { class: 'panel' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Matching {
  protected readonly draft = inject(ImportDraftStore);
  protected readonly t = IMPORTS;
  protected readonly common = COMMON;
  protected readonly unmatched = UNMATCHED;
  protected readonly ignored = IGNORED;
  private readonly fields = computed(() => this.draft.preview()?.fields ?? []);
  protected readonly columns = computed(() =>
    (this.draft.preview()?.header ?? []).map((name) => {
      const use = useOf(name, this.draft.reading(), this.fields());
      return { name, use, isMatched: use !== UNMATCHED && use !== IGNORED };
    }),
  );
  protected readonly matchedCount = computed(
    () => this.columns().filter(({ isMatched }) => isMatched).length,
  );
  protected readonly missing = computed(() => {
    const isSet = (name: string): boolean =>
      this.draft.reading().set.some((pair) => pair.startsWith(`${name}=`));
    return this.fields().filter(
      ({ name, isRequired, column }) => isRequired && column === null && !isSet(name),
    );
  });

  protected use(column: string, use: unknown): void {
    this.draft.reading.update((reading) => withUse(reading, this.fields(), column, String(use)));
  }
}
