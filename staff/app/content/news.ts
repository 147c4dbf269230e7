import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import newspaper from 'lucide-static/icons/newspaper.svg';
import type { StaffNews } from '../../../src/shared/contract/news';
import { COMMON } from '../../shared/texts/common.texts';
import { CONTENT } from '../../shared/texts/content.texts';
import { NEWS } from '../../shared/texts/news.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Empty } from '../../shared/ui/empty';
import { Loaded } from '../../shared/ui/loaded';
import { WhenPipe } from '../../shared/ui/pipes';
import { Column, Table } from '../../shared/ui/table';
import { NewsStore } from '../../store/news.store';
import { NewsDialog } from './news-dialog';

@Component({
  selector: 'staff-news',
  imports: [Column, Empty, IonButton, Loaded, Table, WhenPipe],
  providers: [NewsStore],
  template: `
    <ion-button class="end" (click)="write()">{{ t.write }}</ion-button>
    <staff-loaded [query]="store.news">
      @let rows = store.news.items();
      <staff-table [label]="content.news" [rows]="rows">
        <div *column="t.title of rows; let item">
          @if (item.state === 'withdrawn') {
            {{ item.title }}
          } @else {
            <button class="opens" type="button" (click)="edit(item)">{{ item.title }}</button>
          }
          <span class="brief">{{ item.body }}</span>
        </div>
        <span *column="t.topic of rows; let item">{{ t[item.topic] }}</span>
        <span *column="content.state of rows; let item" class="lamp" [attr.data-tone]="tones[item.state]">{{
          t[item.state]
        }}</span>
        <span *column="t.publishAt of rows; let item" class="figure">{{ item.publishAt | when }}</span>
        <ng-container *column="t.push of rows; let item">
          @if (item.pushedAt) {
            <span class="figure quiet">{{ item.pushedAt | when: 'dayTime' }}</span>
          } @else if (item.pushError) {
            <span class="toned small" data-tone="bad">{{ t.pushFailed }}: {{ item.pushError }}</span>
          }
        </ng-container>
        <ng-container *column="common.actions of rows; align: 'end'; let item">
          @if (item.state !== 'withdrawn') {
            <ion-button size="small" fill="clear" color="danger" (click)="withdraw(item)">{{
              t.withdraw
            }}</ion-button>
          }
        </ng-container>
        <staff-empty [icon]="icon" [text]="content.nothingYet" />
      </staff-table>
    </staff-loaded>
  `,
  styleUrl: './lists.css',
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class News {
  private readonly dialogs = inject(Dialogs);

  protected readonly store = inject(NewsStore);
  protected readonly t = NEWS;
  protected readonly content = CONTENT;
  protected readonly common = COMMON;
  protected readonly icon = newspaper;
  protected readonly tones = { scheduled: 'waiting', published: 'good', withdrawn: 'quiet' };

  protected async write(): Promise<void> {
    const heading = NEWS.write;
    await this.dialogs.open(NewsDialog, { store: this.store, heading }, { label: heading, size: 'wide' });
  }

  protected async edit({ id }: StaffNews): Promise<void> {
    const item = await this.dialogs.attempt(this.store.read(id));
    if (!item) return;
    const heading = item.value.state === 'scheduled' ? NEWS.edit : NEWS.correct;
    await this.dialogs.open(
      NewsDialog,
      { store: this.store, heading, item },
      { label: heading, size: 'wide' },
    );
  }

  protected async withdraw({ id }: StaffNews): Promise<void> {
    const item = await this.dialogs.attempt(this.store.read(id));
    if (!item) return;
    await this.dialogs.confirm({
      heading: NEWS.withdrawHeading(item.value.title),
      effects: [NEWS.withdrawEffect],
      confirmLabel: NEWS.withdraw,
      danger: true,
      run: () => this.store.withdraw(item),
    });
  }
}
