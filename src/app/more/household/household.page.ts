import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import mail from 'lucide-static/icons/mail.svg';
import smartphone from 'lucide-static/icons/smartphone.svg';
import userCog from 'lucide-static/icons/user-cog.svg';
import userPlus from 'lucide-static/icons/user-plus.svg';
import users from 'lucide-static/icons/users.svg';
import x from 'lucide-static/icons/x.svg';
import { action } from '../../../shared/action';
import type { Invitation, Place } from '../../../shared/contract/household';
import { Confirm } from '../../../shared/ui/confirm';
import { EmptyState } from '../../../shared/ui/empty-state';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Icon } from '../../../shared/ui/icon';
import { Page } from '../../../shared/ui/page';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { ServicesStore } from '../../../store/account/services.store';
import { HouseholdStore } from '../../../store/more/household.store';
import { SessionStore } from '../../../store/shell/session.store';

@Component({
  selector: 'app-household-page',
  imports: [
    EmptyState,
    FailureBanner,
    Icon,
    InstantPipe,
    IonButton,
    IonRouterLink,
    Page,
    ResourceView,
    RouterLink,
    TextPipe,
  ],
  templateUrl: './household.page.html',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class HouseholdPage {
  private readonly confirm = inject(Confirm);

  protected readonly store = inject(HouseholdStore);
  protected readonly session = inject(SessionStore);
  protected readonly connections = inject(ServicesStore).connections;
  protected readonly icons = { mail, manager: userCog, member: smartphone, userPlus, users, x };
  protected readonly withdraw = action(async ({ id, email }: Invitation) => {
    const question = {
      title: 'household.withdraw.title',
      message: 'household.withdraw.text',
      confirm: 'household.withdraw.action',
    };
    if (await this.confirm.ask({ ...question, params: { email }, danger: true }))
      await this.store.withdraw(id);
  });

  protected numberOf({ connectionId }: Place): string | undefined {
    return this.connections.value()?.find(({ id }) => id === connectionId)?.displayNumber;
  }
}
