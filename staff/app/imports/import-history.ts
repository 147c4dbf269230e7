import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { ImportRecord } from '../../../src/shared/contract/imports';
import { count } from '../../shared/figures';
import { COMMON } from '../../shared/texts/common.texts';
import { IMPORTS, kindLabel } from '../../shared/texts/imports.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Loaded } from '../../shared/ui/loaded';
import { WhenPipe } from '../../shared/ui/pipes';
import { Column, Table } from '../../shared/ui/table';
import { ImportDraftStore } from '../../store/import-draft.store';
import { ImportsStore } from '../../store/imports.store';

@Component({
  selector: 'staff-import-history',
  imports: [Column, IonButton, Loaded, Table, WhenPipe],
  template: `
    <h2>{{ t.history }}</h2>
    <staff-loaded [query]="store.history">
      @let records = store.history.items();
      <staff-table [label]="t.history" [rows]="records">
        <span *column="t.when of records; let record" class="figure quiet">{{
          record.createdAt | when: 'dayTime'
        }}</span>
        <span *column="t.kind of records; let record">{{ kindLabel(record.kind) }}</span>
        <code *column="t.file of records; let record">{{ record.fileName }}</code>
        <span *column="t.who of records; let record">{{ record.actor }}</span>
        @for (name of counts; track name) {
          <span
            *column="t[name] of records; align: 'end'; let record"
            class="figure"
            [class.quiet]="!record[name]"
            >{{ count(record[name]) }}</span
          >
        }
        <ng-container *column="common.actions of records; align: 'end'; let record">
          @if (record.undoneAt) {
            <span class="lamp">{{ t.undone }}</span>
          } @else if (record.undoable) {
            <ion-button size="small" fill="clear" (click)="undo(record)">{{ t.undo }}</ion-button>
          }
        </ng-container>
        <p class="pad quiet">{{ t.noImports }}</p>
      </staff-table>
    </staff-loaded>
  `,
  host: { class: 'panel' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ImportHistory {
  private readonly dialogs = inject(Dialogs);
  private readonly draft = inject(ImportDraftStore);

  protected readonly store = inject(ImportsStore);
  protected readonly t = IMPORTS;
  protected readonly common = COMMON;
  protected readonly count = count;
  protected readonly kindLabel = kindLabel;
  protected readonly counts = ['added', 'changed', 'removed', 'rejectedCount'] as const;

  protected async undo({ id, kind, fileName, added, changed, removed }: ImportRecord): Promise<void> {
    const undone = await this.dialogs.confirm({
      heading: IMPORTS.undoHeading(fileName ?? kindLabel(kind)),
      effects: [IMPORTS.undoEffect(count(added), count(changed + removed)), IMPORTS.undoLimit],
      confirmLabel: IMPORTS.undo,
      danger: true,
      needsReason: true,
      run: (reason) => this.store.undo(id, reason),
    });
    // Neither a dry run nor "published" need be true any more.
    if (undone) this.draft.outcome.set(undefined);
  }
}
