import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import chevronLeft from 'lucide-static/icons/chevron-left.svg';
import chevronRight from 'lucide-static/icons/chevron-right.svg';
import { Icon } from '../../shared/ui/icon';
import { TextPipe } from '../../shared/ui/pipes';
import { GuideStore } from '../../store/tv/guide.store';

/** The channels before and after this one. Like a remote control, it goes round. */
@Component({
  selector: 'app-channel-stepper',
  imports: [Icon, TextPipe],
  template: `
    @for (step of steps(); track step.label) {
      <button
        type="button"
        class="btn link compact"
        [attr.aria-label]="step.label | t: { name: step.channel.name }"
        (click)="chosen.emit(step.channel.id)"
      >
        <app-icon [svg]="step.icon" />
        <span data-truncates>{{ step.channel.name }}</span>
      </button>
    }
  `,
  styles: `
    :host {
      display: grid;
      grid-template-columns: repeat(2, minmax(0, 1fr));
      margin: -8px -12px;
    }
    button {
      justify-content: flex-start;
      gap: 4px;
      padding-inline: 8px;
      outline-offset: -2px;
    }
    button + button {
      flex-direction: row-reverse;
    }
    span {
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ChannelStepper {
  readonly channelId = input.required<string>();
  readonly chosen = output<string>();

  private readonly channels = inject(GuideStore).channels.value;

  protected readonly steps = computed(() => {
    const channels = this.channels() ?? [];
    const index = channels.findIndex(({ id }) => id === this.channelId());
    return [
      { label: 'tv.schedule.previous', icon: chevronLeft, channel: channels.at(index - 1) },
      { label: 'tv.schedule.next', icon: chevronRight, channel: channels.at((index + 1) % channels.length) },
    ].flatMap(({ channel, ...step }) => (channel ? [{ ...step, channel }] : []));
  });
}
