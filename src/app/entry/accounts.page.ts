import { ChangeDetectionStrategy, Component, inject, input, type OnInit } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import check from 'lucide-static/icons/check.svg';
import house from 'lucide-static/icons/house.svg';
import logOut from 'lucide-static/icons/log-out.svg';
import mailOpen from 'lucide-static/icons/mail-open.svg';
import users from 'lucide-static/icons/users.svg';
import { action } from '../../shared/action';
import { Banner } from '../../shared/ui/banner';
import { Confirm } from '../../shared/ui/confirm';
import { FailureBanner } from '../../shared/ui/failure-banner';
import { Icon } from '../../shared/ui/icon';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { HouseholdStore } from '../../store/more/household.store';
import { SessionStore } from '../../store/shell/session.store';
import { returnPath } from '../../utils/app-path';

/** It lies outside the tabs, so that no screen of the last account is left in their back stacks. */
@Component({
  selector: 'app-accounts-page',
  imports: [Banner, FailureBanner, Icon, Page, RouterLink, TextPipe],
  template: `
    <app-page back="/more" [heading]="'household.accounts.title' | t">
      @if (reason()) {
        <div class="pad">
          <app-banner tone="waiting">{{ 'household.accounts.changed' | t }}</app-banner>
        </div>
      }
      <h2 class="section-label">{{ 'household.accounts.yours' | t }}</h2>
      <div class="rows">
        @for (account of session.accounts(); track account.id) {
          @let isOpen = account.id === session.account()?.id;
          <button type="button" class="row" [attr.aria-current]="isOpen" (click)="show(account.id)">
            <app-icon [svg]="account.role === 'owner' ? icons.house : icons.users" />
            <span class="row-main">
              <span class="row-title">{{ account.name }}</span>
              <span class="row-sub">{{ 'household.you.' + account.role | t }}</span>
            </span>
            @if (account.state !== 'active') {
              <span class="lamp" data-tone="waiting">{{ 'household.state.' + account.state | t }}</span>
            }
            @if (isOpen) {
              <app-icon class="toned" data-tone="accent" [svg]="icons.check" />
            }
          </button>
        }
      </div>
      <div class="rows">
        <a class="row" routerLink="/join">
          <app-icon [svg]="icons.mailOpen" />
          <span class="row-main row-title">{{ 'entry.signIn.invited' | t }}</span>
        </a>
        @if (session.may('leave')) {
          <button type="button" class="row danger" [attr.aria-busy]="leave.busy()" (click)="leave.run()">
            <app-icon [svg]="icons.logOut" />
            <span class="row-main row-title">{{
              'household.leave.action' | t: { name: session.account()?.name ?? '' }
            }}</span>
          </button>
        }
      </div>
      <div class="pad"><app-failure [of]="leave.failure()" /></div>
    </app-page>
  `,
  styles: '.rows + .rows { margin-top: 24px; }',
  host: { class: 'narrow' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AccountsPage implements OnInit {
  /** The account that a link is about, which is opened without asking. */
  readonly open = input<string>();
  readonly returnUrl = input<string>();
  readonly reason = input<string>();

  private readonly router = inject(Router);
  private readonly confirm = inject(Confirm);
  private readonly store = inject(HouseholdStore);

  protected readonly session = inject(SessionStore);
  protected readonly icons = { check, house, logOut, mailOpen, users };
  protected readonly leave = action(async () => {
    const params = { name: this.session.account()?.name ?? '' };
    const question = {
      title: 'household.leave.title',
      message: 'household.leave.text',
      confirm: 'household.leave.confirm',
    };
    if (await this.confirm.ask({ ...question, params, danger: true })) await this.store.leave();
  });

  ngOnInit(): void {
    const linked = this.session.accounts().find(({ id }) => id === this.open());
    if (linked) void this.show(linked.id, this.returnUrl());
    else void this.session.renew();
  }

  protected async show(accountId: string, path?: string): Promise<void> {
    await this.session.openAccount(accountId);
    await this.router.navigateByUrl(returnPath(path), { replaceUrl: true });
  }
}
