import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import chevronLeft from 'lucide-static/icons/chevron-left.svg';
import chevronRight from 'lucide-static/icons/chevron-right.svg';
import { Icon } from '../../shared/ui/icon';
import { TextPipe } from '../../shared/ui/pipes';
import { GuideStore } from '../../store/tv/guide.store';

/** The channels before and after this one. Like a remote control, it goes round. */
@Component({
  selector: 'app-channel-stepper',
  imports: [Icon, IonButton, TextPipe],
  template: `
    @for (step of steps(); track step.label) {
      <ion-button fill="clear" size="small" (click)="chosen.emit(step.channel.id)">
        <app-icon [svg]="step.icon" />
        <span class="sr-only">{{ step.label | t: { name: step.channel.name } }}</span>
        <span data-truncates aria-hidden="true">{{ step.channel.name }}</span>
      </ion-button>
    }
  `,
  styles: `
    :host {
      display: grid;
      grid-template-columns: repeat(2, minmax(0, 1fr));
      margin: -8px -12px;
    }
    ion-button {
      justify-self: start;
      max-width: 100%;
      --padding-start: 8px;
      --padding-end: 8px;
    }
    ion-button + ion-button {
      justify-self: end;
    }
    ion-button + ion-button > app-icon {
      order: 1;
      margin-inline: 8px 0;
    }
    [data-truncates] {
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
