import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import doorOpen from 'lucide-static/icons/door-open.svg';
import { BRAND } from '../../../shared/brand';
import { Icon } from '../../../shared/ui/icon';
import { TextPipe } from '../../../shared/ui/pipes';
import { SessionStore } from '../../../store/shell/session.store';

/** Stands wherever something can be ordered, so that cancelling is as easy to find. */
@Component({
  selector: 'app-contract-link',
  imports: [Icon, RouterLink, TextPipe],
  template: `
    @if ((features.moving || features.cancelling) && session.may('read-bills')) {
      <div class="rows continued">
        <a class="row" routerLink="/account/contract" [queryParams]="{ connection: connection() }">
          <app-icon [svg]="icons.doorOpen" />
          <span class="row-main row-title">{{ 'services.moveOrCancel' | t }}</span>
        </a>
      </div>
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ContractLink {
  readonly connection = input<string>();

  protected readonly features = inject(BRAND).features;
  protected readonly session = inject(SessionStore);
  protected readonly icons = { doorOpen };
}
