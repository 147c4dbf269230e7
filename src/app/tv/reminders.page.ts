import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import bell from 'lucide-static/icons/bell.svg';
import { EmptyState } from '../../shared/ui/empty-state';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { GuideStore } from '../../store/tv/guide.store';
import { RemindersStore } from '../../store/tv/reminders.store';
import { MAX_REMINDERS } from '../../utils/reminders';
import { ProgrammeList } from './programme-list';
import { ReminderNotices } from './reminder-notices';

@Component({
  selector: 'app-reminders-page',
  imports: [EmptyState, IonButton, Page, ProgrammeList, ReminderNotices, TextPipe],
  template: `
    <app-page #page back="/tv" [heading]="'tv.reminders.title' | t">
      <app-reminder-notices [everyLimit]="true" />
      @if (programmes().length; as count) {
        <app-programme-list [programmes]="programmes()" [label]="'tv.reminders.title' | t" />
        <p class="footnote">{{ 'tv.reminders.used' | t: { count, max } }}</p>
      } @else {
        <app-empty [icon]="bell" [heading]="'tv.reminders.empty' | t" [text]="'tv.reminders.how' | t">
          <ion-button fill="outline" (click)="page.goBack()">{{ 'tv.browse' | t }}</ion-button>
        </app-empty>
      }
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class RemindersPage {
  private readonly reminders = inject(RemindersStore);

  protected readonly bell = bell;
  protected readonly max = MAX_REMINDERS;
  protected readonly programmes = computed(() => this.reminders.pending().map(({ programme }) => programme));

  constructor() {
    void inject(GuideStore).channels.restore();
    void this.reminders.follow();
  }
}
