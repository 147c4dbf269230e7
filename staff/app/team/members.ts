import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import type { StaffInvitation, StaffMember } from '../../../src/shared/contract/staff';
import { COMMON, ROLES } from '../../shared/texts/common.texts';
import { TEAM } from '../../shared/texts/team.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Loaded } from '../../shared/ui/loaded';
import { WhenPipe } from '../../shared/ui/pipes';
import { SecretDialog } from '../../shared/ui/secret-dialog';
import { Column, Table } from '../../shared/ui/table';
import { SessionStore } from '../../store/session.store';
import { TeamStore } from '../../store/team.store';
import { InviteDialog } from './invite-dialog';
import { RoleDialog } from './role-dialog';

@Component({
  selector: 'staff-members',
  imports: [Column, IonButton, Loaded, RouterLink, Table, WhenPipe],
  template: `
    <ion-button class="end" (click)="invite()">{{ t.invite }}</ion-button>
    <staff-loaded [query]="store.members">
      @let members = store.members.items();
      <staff-table [label]="t.people" [rows]="members">
        <a
          *column="t.name of members; sort: 'name'; let member"
          routerLink="."
          [queryParams]="{ tab: 'audit', member: member.id }"
        >
          {{ member.name }}
        </a>
        <span *column="t.email of members; sort: 'email'; let member">{{ member.email }}</span>
        <span *column="t.role of members; sort: 'role'; let member">{{ roles[member.role] }}</span>
        <span
          *column="t.state of members; sort: 'state'; let member"
          class="lamp"
          [attr.data-tone]="tones[member.state]"
        >
          {{ t[member.state] }}
        </span>
        <span *column="t.signedIn of members; sort: 'signedInAt'; let member" class="figure quiet">
          {{ member.signedInAt ? (member.signedInAt | when) : '' }}
        </span>
        <ng-container *column="common.actions of members; align: 'end'; let member">
          @if (member.id === session.profile()?.member?.id) {
            <span class="quiet">{{ t.you }}</span>
          } @else if (member.state !== 'removed') {
            <ion-button size="small" fill="clear" (click)="changeRole(member)">{{ t.changeRole }}</ion-button>
            <ion-button size="small" fill="clear" (click)="inviteAgain(member)">{{
              t.inviteAgain
            }}</ion-button>
            <ion-button size="small" fill="clear" color="danger" (click)="remove(member)">{{
              common.remove
            }}</ion-button>
          }
        </ng-container>
      </staff-table>
    </staff-loaded>
  `,
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Members {
  private readonly dialogs = inject(Dialogs);

  protected readonly store = inject(TeamStore);
  protected readonly session = inject(SessionStore);
  protected readonly t = TEAM;
  protected readonly common = COMMON;
  protected readonly roles = ROLES;
  protected readonly tones = { invited: 'waiting', active: 'good', removed: 'quiet' };

  protected async invite(): Promise<void> {
    const inputs = { store: this.store };
    this.show(
      await this.dialogs.open<InviteDialog, StaffInvitation>(InviteDialog, inputs, { label: TEAM.invite }),
    );
  }

  protected async inviteAgain({ id, name }: StaffMember): Promise<void> {
    this.show(
      await this.dialogs.confirm({
        heading: TEAM.inviteAgainHeading(name),
        effects: [TEAM.credentialsEnd, TEAM.newInvitation],
        confirmLabel: TEAM.inviteAgain,
        needsReason: true,
        run: (reason) => this.store.inviteAgain(id, reason),
      }),
    );
  }

  protected async changeRole({ id, name }: StaffMember): Promise<void> {
    const member = await this.dialogs.attempt(this.store.readMember(id));
    if (member)
      await this.dialogs.open(RoleDialog, { store: this.store, member }, { label: TEAM.roleOf(name) });
  }

  protected async remove({ id, name }: StaffMember): Promise<void> {
    await this.dialogs.confirm({
      heading: TEAM.removeHeading(name),
      effects: [TEAM.credentialsEnd, TEAM.logStays],
      confirmLabel: COMMON.remove,
      danger: true,
      needsReason: true,
      run: (reason) => this.store.remove(id, reason),
    });
  }

  private show(invitation: StaffInvitation | undefined): void {
    if (!invitation) return;
    const heading = TEAM.invitationFor(invitation.member.name);
    const inputs = { heading, advice: TEAM.invitationAdvice, secret: invitation.url };
    void this.dialogs.open(SecretDialog, inputs, { label: heading });
  }
}
