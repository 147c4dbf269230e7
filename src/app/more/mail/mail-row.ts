import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import paperclip from 'lucide-static/icons/paperclip.svg';
import type { MailSummary } from '../../../shared/contract/mail';
import { Clock } from '../../../shared/clock';
import { Icon } from '../../../shared/ui/icon';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { dayOf, type DateStyle } from '../../../utils/dates';
import { splitNameAndAddress } from '../../../utils/mail-address';

@Component({
  selector: 'app-mail-row',
  imports: [Icon, InstantPipe, RouterLink, TextPipe],
  template: `
    @let mail = message();
    <a class="row plain message" [class.unread]="!mail.seen" [routerLink]="['/more/mail/messages', mail.id]">
      @if (!mail.seen) {
        <span class="sr-only">{{ 'mail.unread' | t }}</span>
      }
      <span class="row-main">
        <span class="line">
          <bdi class="row-title" data-truncates>
            {{ party() || ((mail.folder === 'sent' ? 'mail.noRecipient' : 'mail.noSender') | t) }}
          </bdi>
          <time class="figure" [dateTime]="mail.date">{{ mail.date | instant: dateStyle() }}</time>
        </span>
        <span class="line">
          <bdi class="row-sub" data-truncates>{{ mail.subject || ('mail.noSubject' | t) }}</bdi>
          @if (mail.hasAttachments) {
            <app-icon [svg]="paperclip" />
            <span class="sr-only">{{ 'mail.withAttachment' | t }}</span>
          }
        </span>
      </span>
    </a>
  `,
  styles: `
    .row {
      min-height: 64px;
    }
    .line {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 0 12px;
    }
    bdi {
      flex: 1 1 4rem;
      overflow: hidden;
      text-align: left;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
    time,
    app-icon {
      color: var(--quiet);
      font-size: 0.75rem;
      --icon-size: 16px;
    }
    .unread .row-sub {
      color: var(--text);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MailRow {
  readonly message = input.required<MailSummary>();

  private readonly clock = inject(Clock);

  protected readonly paperclip = paperclip;
  protected readonly party = computed(() => {
    const { folder, from, to } = this.message();
    const { name, address } = splitNameAndAddress(from);
    return folder === 'sent' ? to.join(', ') : name || address;
  });
  protected readonly dateStyle = computed((): DateStyle => {
    const [day, today] = [dayOf(this.message().date), dayOf(this.clock.now())];
    if (day === today) return 'time';
    return day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium';
  });
}
