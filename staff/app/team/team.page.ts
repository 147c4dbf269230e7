import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { Router } from '@angular/router';
import { TEAM } from '../../shared/texts/team.texts';
import { Screen } from '../../shared/ui/screen';
import { Tabs } from '../../shared/ui/tabs';
import { TeamStore } from '../../store/team.store';
import { AuditLog } from './audit-log';
import { Members } from './members';
import { Tokens } from './tokens';

@Component({
  selector: 'staff-team',
  imports: [AuditLog, Members, Screen, Tabs, Tokens],
  providers: [TeamStore],
  template: `
    <staff-screen [heading]="t.team">
      <staff-tabs
        [label]="t.team"
        [choices]="[
          { value: 'people', label: t.people },
          { value: 'tokens', label: t.tokens },
          { value: 'audit', label: t.auditLog },
        ]"
        [value]="tab() ?? 'people'"
        (valueChange)="router.navigate([], { queryParams: { tab: $event } })"
      />
      @switch (tab()) {
        @case ('tokens') {
          <staff-tokens />
        }
        @case ('audit') {
          <staff-audit-log [memberId]="member()" [username]="customer()" />
        }
        @default {
          <staff-members />
        }
      }
    </staff-screen>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class TeamPage {
  readonly tab = input<string>();
  readonly member = input<string>();
  readonly customer = input<string>();

  protected readonly router = inject(Router);
  protected readonly t = TEAM;
}
