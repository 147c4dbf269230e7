import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import bell from 'lucide-static/icons/bell.svg';
import bellRing from 'lucide-static/icons/bell-ring.svg';
import { action } from '../../../shared/action';
import { Clock } from '../../../shared/clock';
import type { Notice } from '../../../shared/contract/status';
import { Translator } from '../../../shared/i18n/translator';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Icon } from '../../../shared/ui/icon';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { Toasts } from '../../../shared/ui/toasts';
import type { Tone } from '../../../shared/ui/tone';
import { StatusStore } from '../../../store/help/status.store';
import { noticeText, phaseOf } from '../../../utils/notices';
import { SignInGate } from '../../sign-in-gate';

const TONES = { outage: 'bad', work: 'waiting', upcoming: 'neutral', over: 'good' } satisfies Record<
  string,
  Tone
>;

@Component({
  selector: 'app-notice',
  imports: [FailureBanner, Icon, InstantPipe, IonButton, TextPipe],
  template: `
    @let it = notice();
    <article class="row">
      <div class="row-main">
        <div class="cluster spread">
          <h3 class="row-title">{{ words().title }}</h3>
          <span class="lamp" [attr.data-tone]="isMine() ? tones[state()] : 'neutral'">{{
            'status.notice.' + state() | t
          }}</span>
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
        @if (canFollow() && state() !== 'over') {
          <ion-button
            size="small"
            [fill]="isFollowing() ? 'clear' : 'outline'"
            [attr.aria-busy]="follow.busy()"
            (click)="follow.run()"
          >
            <app-icon [svg]="isFollowing() ? icons.bellRing : icons.bell" />
            {{
              (isFollowing()
                ? 'status.notice.following'
                : it.kind === 'outage'
                  ? 'status.notice.follow'
                  : 'status.notice.followWork'
              ) | t
            }}
          </ion-button>
          <app-failure [of]="follow.failure()" />
        }
      </div>
    </article>
  `,
  styles: `
    .row-main {
      gap: 4px;
      padding-block: 4px;
    }
    ion-button {
      align-self: flex-start;
      margin-top: 4px;
      --icon-size: 18px;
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
  /** Only what touches the customer's own connection is coloured. */
  readonly isMine = input(false);
  readonly canFollow = input(false);

  private readonly store = inject(StatusStore);
  private readonly gate = inject(SignInGate);
  private readonly toasts = inject(Toasts);
  private readonly translator = inject(Translator);
  private readonly now = inject(Clock).now;

  protected readonly tones = TONES;
  protected readonly icons = { bell, bellRing };
  protected readonly isFollowing = computed(() => this.store.isFollowing(this.notice().id));
  protected readonly follow = action(async () => {
    if (!this.gate.pass()) return;
    const isWanted = !this.isFollowing();
    await this.store.follow(this.notice().id, isWanted);
    this.toasts.show(isWanted ? 'status.notice.followed' : 'status.notice.unfollowed');
  });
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
