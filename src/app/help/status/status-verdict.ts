import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Translator } from '../../../shared/i18n/translator';
import { TextPipe } from '../../../shared/ui/pipes';
import type { Tone } from '../../../shared/ui/tone';
import { noticeText } from '../../../utils/notices';
import type { Outlook, Verdict } from '../../../utils/status-outlook';
import { placesOf } from './notice-words';

const TONES: Record<Verdict, Tone | undefined> = {
  'my-outage': 'bad',
  'my-work': 'waiting',
  named: undefined,
  'none-listed': undefined,
  'mine-fine': 'good',
  'all-fine': 'good',
};
const CAUSES_NAMED = 3;

/** What an outlook comes to, in words, for a console. */
@Component({
  selector: 'app-status-verdict',
  imports: [TextPipe],
  template: `
    @let verdict = outlook().verdict;
    <span class="console-title" [class.toned]="tones[verdict]" [attr.data-tone]="tones[verdict]">{{
      heading()
    }}</span>
    @for (line of details(); track $index) {
      <span class="quiet small">{{ line }}</span>
    }
    @if (verdict === 'none-listed') {
      <span class="quiet small">{{ 'status.verdict.elsewhere' | t }}</span>
    }
  `,
  styles: ':host { display: flex; flex-direction: column; gap: 4px; min-width: 0; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class StatusVerdict {
  readonly outlook = input.required<Outlook>();
  /** The place that was typed, if the outlook rests on one. */
  readonly place = input('');

  private readonly translator = inject(Translator);

  protected readonly tones = TONES;
  protected readonly heading = computed(() => {
    const { verdict, causes } = this.outlook();
    const [only] = causes;
    if (verdict === 'named' && only && causes.length === 1) {
      return this.translator.t(
        `status.verdict.${only.kind}${only.areas.length > 0 ? 'In' : 'Everywhere'}`,
        placesOf(only, this.translator),
      );
    }
    return this.translator.t(`status.verdict.${verdict}`, {
      count: causes.length,
      place: this.place().trim(),
    });
  });
  protected readonly details = computed(() => {
    const { verdict, causes } = this.outlook();
    return causes.slice(0, CAUSES_NAMED).map((notice) => {
      const { services, areas } = placesOf(notice, this.translator);
      const more =
        verdict === 'named' && causes.length > 1
          ? areas
          : noticeText(notice.title, this.translator.language());
      return `${services} · ${more}`;
    });
  });
}
