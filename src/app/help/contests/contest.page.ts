import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import gift from 'lucide-static/icons/gift.svg';
import scrollText from 'lucide-static/icons/scroll-text.svg';
import ticket from 'lucide-static/icons/ticket.svg';
import { action } from '../../../shared/action';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Icon } from '../../../shared/ui/icon';
import { Page } from '../../../shared/ui/page';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { ContestsStore } from '../../../store/help/contests.store';
import { SignInGate } from '../../sign-in-gate';
import { RichText } from '../rich-text';
import { ContestLamp } from './contest-lamp';
import { DrawRecord } from './draw-record';

@Component({
  selector: 'app-contest-page',
  imports: [
    ContestLamp,
    DrawRecord,
    FailureBanner,
    Icon,
    InstantPipe,
    IonButton,
    Page,
    ResourceView,
    RichText,
    TextPipe,
  ],
  templateUrl: './contest.page.html',
  styles: `
    .text {
      flex-direction: column;
      align-items: stretch;
      gap: 8px;
      padding-block: 16px;
    }
    .code {
      font-family: var(--mono);
      font-weight: 500;
    }
    [role='status']:empty {
      margin-top: -8px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ContestPage {
  readonly id = input.required<string>();

  private readonly gate = inject(SignInGate);
  protected readonly store = inject(ContestsStore);
  protected readonly icons = { gift, scrollText, ticket };
  protected readonly showsRecord = signal(false);
  protected readonly source = computed(() => this.store.contest(this.id()));
  protected readonly enter = action(async () => {
    if (this.gate.pass()) await this.store.enter(this.id());
  });
}
