import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Notice } from '../../../shared/contract/status';
import { Translator } from '../../../shared/i18n/translator';
import { Clock } from '../../../shared/clock';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import type { Tone } from '../../../shared/ui/tone';
import { noticeText, phaseOf } from '../../../utils/notices';

const TONES = { outage: 'bad', work: 'waiting', upcoming: 'neutral', over: 'good' } satisfies Record<
  string,
  Tone
>;

@Component({
  selector: 'app-notice',
  imports: [InstantPipe, TextPipe],
  template: `
    @let it = notice();
    <article class="row">
      <div class="row-main">
        <div class="cluster spread">
          <h3 class="row-title">{{ words().title }}</h3>
          <span class="lamp" [attr.data-tone]="tones[state()]">{{ 'status.notice.' + state() | t }}</span>
        </div>
        <p class="row-sub">{{ words().services }} · {{ it.areas.join(', ') || ('status.everywhere' | t) }}</p>
        @if (words().body) {
          <p class="prose small">{{ words().body }}</p>
        }
        @let start = it.startsAt | instant: 'weekdayTime';
        <p class="row-sub">
          @if (it.resolvedAt) {
            {{ 'status.notice.resolvedAt' | t: { time: it.resolvedAt | instant: 'weekdayTime' } }}
          } @else if (it.kind === 'planned' && it.endsAt) {
            {{ start }} – {{ it.endsAt | instant: 'weekdayTime' }}
          } @else {
            {{ (state() === 'upcoming' ? 'status.notice.from' : 'status.notice.since') | t: { time: start } }}
            @if (expectedEnd(); as end) {
              <br />{{ 'status.notice.expected' | t: { time: end | instant: 'weekdayTime' } }}
            }
          }
        </p>
      </div>
    </article>
  `,
  styles: `
    .row-main {
      gap: 4px;
      padding-block: 4px;
    }
    h3 {
      font-size: 1rem;
      font-weight: 600;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class NoticeView {
  readonly notice = input.required<Notice>();

  private readonly translator = inject(Translator);
  private readonly now = inject(Clock).now;

  protected readonly tones = TONES;
  protected readonly state = computed<keyof typeof TONES>(() => {
    const phase = phaseOf(this.notice(), this.now());
    if (phase !== 'ongoing') return phase;
    return this.notice().kind === 'outage' ? 'outage' : 'work';
  });
  protected readonly words = computed(() => {
    const { title, body, services } = this.notice();
    const language = this.translator.language();
    return {
      title: noticeText(title, language),
      body: noticeText(body, language),
      services: services.map((kind) => this.translator.t(`services.kind.${kind}`)).join(', '),
    };
  });
  /** An estimate that has passed would only mislead. */
  protected readonly expectedEnd = computed(() => {
    const { endsAt } = this.notice();
    return endsAt !== undefined && Date.parse(endsAt) > this.now() ? endsAt : undefined;
  });
}
