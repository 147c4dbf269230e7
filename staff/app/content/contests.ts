import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import gift from 'lucide-static/icons/gift.svg';
import type { List } from '../../../src/shared/contract/common';
import type { StaffContest, Winner } from '../../../src/shared/contract/contests';
import { COMMON } from '../../shared/texts/common.texts';
import { ADD, CONTENT, CONTESTS, FIELDS } from '../../shared/texts/content.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Empty } from '../../shared/ui/empty';
import { Loaded } from '../../shared/ui/loaded';
import { WhenPipe } from '../../shared/ui/pipes';
import { Column, Table } from '../../shared/ui/table';
import { ContestsStore } from '../../store/contests.store';
import { RecordsStore } from '../../store/records.store';
import { RecordEditor } from './record-editor';
import { WinnersDialog } from './winners-dialog';

@Component({
  selector: 'staff-contests',
  imports: [Column, Empty, IonButton, Loaded, Table, WhenPipe],
  providers: [ContestsStore, RecordEditor, RecordsStore],
  template: `
    <ion-button class="end" (click)="add()">{{ addLabels.contests }}</ion-button>
    <staff-loaded [query]="store.contests">
      @let rows = store.contests.items();
      <staff-table [label]="content.contests" [rows]="rows">
        <ng-container *column="fields.title of rows; sort: 'title'; let contest">
          @if (contest.state === 'drawn') {
            {{ contest.title }}
          } @else {
            <button class="opens" type="button" (click)="edit(contest)">{{ contest.title }}</button>
          }
        </ng-container>
        <span
          *column="content.state of rows; sort: 'state'; let contest"
          class="lamp"
          [attr.data-tone]="tones[contest.state]"
          >{{ t[contest.state] }}</span
        >
        <span *column="fields.endsAt of rows; sort: 'endsAt'; let contest" class="figure quiet">{{
          contest.endsAt | when
        }}</span>
        <span *column="t.entries of rows; sort: 'entries'; align: 'end'; let contest" class="figure">{{
          contest.entries
        }}</span>
        <span *column="fields.winners of rows; align: 'end'; let contest" class="figure">{{
          contest.winnerCount
        }}</span>
        <ng-container *column="common.actions of rows; align: 'end'; let contest">
          @if (contest.state === 'closed') {
            <ion-button size="small" (click)="draw(contest)">{{ t.draw }}</ion-button>
          } @else if (contest.state === 'drawn') {
            <ion-button size="small" fill="clear" (click)="showWinners(contest)">{{
              fields.winners
            }}</ion-button>
          }
          <ion-button
            size="small"
            fill="clear"
            (click)="dialogs.attempt(store.downloadEntries(contest.id))"
            >{{ t.exportEntries }}</ion-button
          >
        </ng-container>
        <staff-empty [icon]="icon" [text]="content.nothingYet" />
      </staff-table>
    </staff-loaded>
  `,
  styleUrl: './lists.css',
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Contests {
  private readonly editor = inject(RecordEditor);

  protected readonly dialogs = inject(Dialogs);
  protected readonly store = inject(ContestsStore);
  protected readonly t = CONTESTS;
  protected readonly content = CONTENT;
  protected readonly common = COMMON;
  protected readonly fields = FIELDS;
  protected readonly addLabels = ADD;
  protected readonly icon = gift;
  protected readonly tones = { open: 'good', closed: 'waiting', drawn: 'quiet' };
  protected readonly add = this.store.contests.after(() => this.editor.add('contests'));
  protected readonly edit = this.store.contests.after(({ id, title }: StaffContest) =>
    this.editor.edit('contests', id, title),
  );

  protected async draw(contest: StaffContest): Promise<void> {
    const winners = await this.dialogs.confirm({
      heading: CONTESTS.drawHeading(contest.title),
      effects: [CONTESTS.drawsFrom(contest.winnerCount, contest.entries), CONTESTS.drawsOnce],
      confirmLabel: CONTESTS.draw,
      run: () => this.store.draw(contest.id),
    });
    await this.show(contest, winners);
  }

  protected async showWinners(contest: StaffContest): Promise<void> {
    await this.show(contest, await this.dialogs.attempt(this.store.draw(contest.id)));
  }

  private async show({ id, title }: StaffContest, winners: List<Winner> | undefined): Promise<void> {
    if (!winners) return;
    const heading = CONTESTS.winnersOf(title);
    const inputs = { store: this.store, contestId: id, heading, winners: winners.items };
    await this.dialogs.open(WinnersDialog, inputs, { label: heading, size: 'wide' });
  }
}
