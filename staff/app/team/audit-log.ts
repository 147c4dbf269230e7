import { ChangeDetectionStrategy, Component, computed, effect, inject, input, signal } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import scroll from 'lucide-static/icons/scroll-text.svg';
import { PagedQuery } from '../../shared/query';
import { COMMON } from '../../shared/texts/common.texts';
import { TEAM } from '../../shared/texts/team.texts';
import { Empty } from '../../shared/ui/empty';
import { Field } from '../../shared/ui/field';
import { Loaded } from '../../shared/ui/loaded';
import { WhenPipe } from '../../shared/ui/pipes';
import { Column, Table } from '../../shared/ui/table';
import { TeamStore } from '../../store/team.store';

@Component({
  selector: 'staff-audit-log',
  imports: [
    Column,
    Empty,
    Field,
    IonButton,
    IonCheckbox,
    Loaded,
    ReactiveFormsModule,
    RouterLink,
    Table,
    WhenPipe,
  ],
  template: `
    <form class="filters" [formGroup]="form" (ngSubmit)="filter()">
      <staff-field
        [control]="form.controls.member"
        [label]="t.person"
        [choices]="people()"
        (ionChange)="filter()"
      />
      <staff-field [control]="form.controls.customer" [label]="t.username" />
      <ion-button type="submit" fill="outline">{{ t.filter }}</ion-button>
      <ion-checkbox labelPlacement="end" (ionChange)="writesOnly.set($event.detail.checked)">{{
        t.writesOnly
      }}</ion-checkbox>
    </form>
    <staff-loaded [query]="log">
      @let entries = log.items();
      <staff-table [label]="t.auditLog" [rows]="entries">
        <span *column="t.when of entries; let entry" class="figure quiet">{{ entry.at | when }}</span>
        <span *column="t.who of entries; let entry" [class.figure]="!entry.memberId">{{
          entry.tokenName
        }}</span>
        <ng-container *column="t.customer of entries; let entry">
          @if (entry.username; as username) {
            <a [routerLink]="['/customers', username]">{{ username }}</a>
          }
        </ng-container>
        <code *column="t.request of entries; let entry"
          >{{ entry.method }} {{ entry.path.replace('/admin/v1', '') }}</code
        >
        <span *column="common.reason of entries; let entry">{{ entry.reason }}</span>
        <ng-container *column="t.outcome of entries; align: 'end'; let entry">
          @if (!entry.status) {
            <span class="lamp" data-tone="waiting">{{ t.unknown }}</span>
          } @else if (entry.status >= 400) {
            <span class="lamp" data-tone="bad">{{ t.refused }} {{ entry.status }}</span>
          } @else {
            <span class="quiet">{{ t.done }}</span>
          }
        </ng-container>
        <staff-empty [icon]="scroll" [text]="t.noEntries" />
      </staff-table>
    </staff-loaded>
  `,
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AuditLog {
  readonly memberId = input<string>();
  readonly username = input<string>();

  private readonly store = inject(TeamStore);
  private readonly router = inject(Router);

  protected readonly t = TEAM;
  protected readonly common = COMMON;
  protected readonly scroll = scroll;
  protected readonly writesOnly = signal(false);
  protected readonly form = inject(NonNullableFormBuilder).group({ member: '', customer: '' });
  protected readonly people = computed(() => [
    { value: '', label: TEAM.everyone },
    ...this.store.members.items().map(({ id, name }) => ({ value: id, label: name })),
  ]);
  protected readonly log = new PagedQuery((cursor) =>
    this.store.readAuditLog({
      cursor,
      memberId: this.memberId(),
      username: this.username(),
      writesOnly: this.writesOnly(),
    }),
  );

  constructor() {
    effect(() => this.form.setValue({ member: this.memberId() ?? '', customer: this.username() ?? '' }));
  }

  /** The filters live in the address, so that a view of the log can be passed on. */
  protected filter(): void {
    const { member, customer } = this.form.getRawValue();
    const queryParams = { tab: 'audit', member: member || undefined, customer: customer.trim() || undefined };
    void this.router.navigate([], { queryParams });
  }
}
