import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import phone from 'lucide-static/icons/phone.svg';
import router from 'lucide-static/icons/router.svg';
import smartphone from 'lucide-static/icons/smartphone.svg';
import tv from 'lucide-static/icons/tv.svg';
import type { Connection } from '../../../shared/contract/services';
import { Icon } from '../../../shared/ui/icon';
import { TextPipe } from '../../../shared/ui/pipes';

@Component({
  selector: 'app-connection-row',
  imports: [Icon, RouterLink, TextPipe],
  template: `
    @let line = connection();
    <a class="row" [routerLink]="['/account/connections', line.id]">
      <app-icon [svg]="icons[line.kind]" />
      <span class="row-main">
        <span class="figure">{{ line.number }}</span>
        <span class="row-sub">{{ 'services.kind.' + line.kind | t }} · {{ line.plan }}</span>
      </span>
    </a>
  `,
  styles: '.figure { white-space: normal; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ConnectionRow {
  readonly connection = input.required<Connection>();

  protected readonly icons = { mobile: smartphone, fixed: phone, internet: router, tv };
}
