import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import arrowLeftRight from 'lucide-static/icons/arrow-left-right.svg';
import { Translator } from '../../shared/i18n/translator';
import { Banner } from '../../shared/ui/banner';
import { Icon } from '../../shared/ui/icon';
import { TextPipe } from '../../shared/ui/pipes';
import { SessionStore } from '../../store/shell/session.store';

/** Says whose account is open, where that could be mistaken, and when it is not active. */
@Component({
  selector: 'app-account-note',
  imports: [Banner, Icon, RouterLink, TextPipe],
  template: `
    @let account = session.account();
    @if (account && hasTexts()) {
      @if (session.accounts().length > 1 || account.role !== 'owner') {
        <div class="rows">
          <a class="row" routerLink="/accounts">
            <app-icon [svg]="icons.arrowLeftRight" />
            <span class="row-main">
              <span class="row-title">{{ account.name }}</span>
              <span class="row-sub">{{ 'household.you.' + account.role | t }}</span>
            </span>
          </a>
        </div>
      }
      @if (account.state !== 'active') {
        <app-banner tone="waiting">
          {{ 'household.note.' + account.state | t }}
          <a routerLink="/more/contact">{{ 'household.note.contact' | t }}</a>
        </app-banner>
      }
    }
  `,
  styles: `
    .rows {
      margin-bottom: 12px;
    }
    app-banner {
      margin: 0 var(--margin) 12px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AccountNote {
  protected readonly session = inject(SessionStore);
  protected readonly icons = { arrowLeftRight };
  protected readonly hasTexts = signal(false);

  constructor() {
    inject(Translator)
      .load('household')
      .then(
        () => this.hasTexts.set(true),
        () => undefined,
      );
  }
}
