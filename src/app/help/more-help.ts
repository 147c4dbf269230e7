import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import headset from 'lucide-static/icons/headset.svg';
import messagesSquare from 'lucide-static/icons/messages-square.svg';
import { BRAND } from '../../shared/brand';
import { Icon } from '../../shared/ui/icon';
import { TextPipe } from '../../shared/ui/pipes';

/** Where to turn when the FAQs have no answer. */
@Component({
  selector: 'app-more-help',
  imports: [Icon, RouterLink, TextPipe],
  template: `
    <h2 class="section-label">{{ 'help.moreHelp' | t }}</h2>
    <div class="rows">
      @if (hasForum) {
        <a class="row" routerLink="/help/forum"
          ><app-icon [svg]="icons.messagesSquare" /><span class="row-main"
            ><span class="row-title">{{ 'help.forum' | t }}</span
            ><span class="row-sub">{{ 'help.forumAbout' | t }}</span></span
          ></a
        >
      }
      <a class="row" routerLink="/more/contact"
        ><app-icon [svg]="icons.headset" /><span class="row-main"
          ><span class="row-title">{{ 'help.contact' | t }}</span
          ><span class="row-sub">{{ 'help.contactAbout' | t }}</span></span
        ></a
      >
    </div>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MoreHelp {
  protected readonly hasForum = inject(BRAND).features.forum;
  protected readonly icons = { headset, messagesSquare };
}
