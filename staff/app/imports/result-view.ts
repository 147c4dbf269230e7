import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { ImportResult } from '../../../src/shared/contract/imports';
import { count } from '../../shared/figures';
import { COMMON } from '../../shared/texts/common.texts';
import { IMPORTS } from '../../shared/texts/imports.texts';
import { Column, Table } from '../../shared/ui/table';

@Component({
  selector: 'staff-result-view',
  imports: [Column, IonButton, Table],
  template: `
    @let shown = result();
    <div class="console">
      <dl class="columns">
        @for (name of counts; track name) {
          <div>
            <dt class="label">{{ t[name] }}</dt>
            <dd class="console-figure toned" [attr.data-tone]="shown[name] ? tones[name] : 'quiet'">
              {{ count(shown[name]) }}
            </dd>
          </div>
        }
      </dl>
    </div>
    <div class="columns">
      @for (list of sentences(); track list.heading) {
        <section>
          <h3 class="label">{{ list.heading }}</h3>
          <ul class="effects">
            @for (sentence of list.items; track $index) {
              <li>{{ sentence }}</li>
            }
          </ul>
        </section>
      }
    </div>
    @let rows = rowNotes();
    @if (rows.length > 0) {
      <div class="cluster">
        <h3 class="label">{{ t.rowNotes }}</h3>
        @if (shown.rejectedCount > shown.rejected.length) {
          <span class="quiet small">{{
            t.firstOf(count(shown.rejected.length), count(shown.rejectedCount))
          }}</span>
        }
        <ion-button class="end" size="small" fill="clear" (click)="download.emit()">{{
          t.download
        }}</ion-button>
      </div>
      <staff-table [label]="t.rowNotes" [rows]="rows">
        <span *column="t.row of rows; sort: 'row'; let note" class="figure">{{ note.row }}</span>
        <span
          *column="t.state of rows; sort: 'isRejected'; let note"
          class="lamp"
          [attr.data-tone]="note.isRejected ? 'bad' : 'waiting'"
          >{{ note.isRejected ? t.rejectedCount : t.warning }}</span
        >
        <span *column="common.reason of rows; sort: 'reason'; let note" lang="en">{{ note.reason }}</span>
      </staff-table>
    }
  `,
  styles: `
    .console {
      --column: 9rem;
    }
    section > h3 {
      margin-bottom: 4px;
    }
    .columns:empty {
      display: none;
    }
    staff-table {
      max-height: 24rem;
      overflow-y: auto;
      border: 1px solid var(--hairline);
    }
  `,
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ResultView {
  readonly result = input.required<ImportResult>();
  readonly download = output();

  protected readonly t = IMPORTS;
  protected readonly common = COMMON;
  protected readonly count = count;
  protected readonly counts = ['added', 'changed', 'unchanged', 'removed', 'rejectedCount'] as const;
  protected readonly tones = {
    added: 'good',
    changed: 'accent',
    unchanged: 'quiet',
    removed: 'waiting',
    rejectedCount: 'bad',
  };
  protected readonly sentences = computed(() => {
    const { notices, notes, peopleToTell } = this.result();
    const told = peopleToTell === undefined ? [] : [IMPORTS.peopleToTell(count(peopleToTell))];
    return [
      { heading: IMPORTS.notices, items: [...notices, ...told] },
      { heading: IMPORTS.notes, items: notes },
    ].filter(({ items }) => items.length > 0);
  });
  protected readonly rowNotes = computed(() => [
    ...this.result().rejected.map((note) => ({ ...note, isRejected: true })),
    ...this.result().warnings.map((note) => ({ ...note, isRejected: false })),
  ]);
}
