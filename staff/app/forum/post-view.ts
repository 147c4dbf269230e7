import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { ModeratedPost } from '../../../src/shared/contract/forum-moderation';
import { COMPLAINT_REASONS, FORUM } from '../../shared/texts/forum.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { AgoPipe, WhenPipe } from '../../shared/ui/pipes';
import { ForumStore } from '../../store/forum.store';
import { BanDialog } from './ban-dialog';
import { RedactDialog } from './redact-dialog';

/** A post in its discussion, with the reports about it and what a moderator can do. */
@Component({
  selector: 'staff-post-view',
  imports: [AgoPipe, IonButton, WhenPipe],
  template: `
    @let shown = post();
    @let isReported = complaints().length > 0;
    <div class="cluster">
      <strong>{{ shown.authorName }}</strong>
      <span class="quiet small">{{ shown.createdAt | when }}</span>
      @if (shown.opening) {
        <span class="lamp" data-tone="quiet">{{ t.opening }}</span>
      }
      @if (shown.staff) {
        <span class="lamp" data-tone="accent">{{ t.staff }}</span>
      }
      @if (shown.hidden || shown.deleted) {
        <span class="lamp" data-tone="bad">{{ shown.deleted ? t.deleted : t.hidden }}</span>
      }
      <span class="cluster end">
        @if (isReported || shown.hidden) {
          <ion-button size="small" fill="outline" (click)="keep()">
            {{ shown.deleted ? t.closeReports : shown.hidden ? t.restore : t.keep }}
          </ion-button>
        }
        @let fill = isReported ? 'outline' : 'clear';
        @if (!shown.deleted) {
          @if (!shown.hidden || isReported) {
            <ion-button size="small" [attr.fill]="fill" (click)="hide()">{{ t.hide }}</ion-button>
          }
          <ion-button size="small" [attr.fill]="fill" (click)="redact()">{{ t.redact }}</ion-button>
        }
        @if (shown.authorId; as memberId) {
          <ion-button size="small" fill="clear" color="danger" (click)="ban(memberId)">{{
            t.ban
          }}</ion-button>
        }
      </span>
    </div>
    <p class="prose">{{ shown.body }}</p>
    @if (isReported) {
      <ul class="effects" [attr.aria-label]="t.reported">
        @for (complaint of complaints(); track complaint.id) {
          <li>
            <strong>{{ reasons[complaint.reason] }}</strong>
            <span class="quiet small"> · {{ complaint.reportedAt | ago }}</span>
            <p class="prose">{{ complaint.note }}</p>
            @if (complaint.reportedBody !== shown.body) {
              <p class="prose quiet">{{ t.asReported }} {{ complaint.reportedBody }}</p>
            }
          </li>
        }
      </ul>
    }
  `,
  styles: `
    :host {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 6px;
    }
    .end {
      --gap: 4px;
    }
    .effects ::marker {
      color: var(--waiting);
    }
  `,
  host: { role: 'article', '[attr.aria-label]': 'post().authorName' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PostView {
  readonly post = input.required<ModeratedPost>();

  private readonly dialogs = inject(Dialogs);
  private readonly store = inject(ForumStore);

  protected readonly t = FORUM;
  protected readonly reasons = COMPLAINT_REASONS;
  protected readonly complaints = computed(() => this.store.complaintsOf(this.post()));

  protected async keep(): Promise<void> {
    await this.dialogs.attempt(this.judge(this.post(), false));
  }

  protected async hide(): Promise<void> {
    const post = this.post();
    await this.dialogs.confirm({
      heading: FORUM.hideHeading(post.authorName),
      effects: [FORUM.hidesPost, ...(post.opening ? [FORUM.hidesDiscussion] : []), FORUM.closesReports],
      confirmLabel: FORUM.hide,
      danger: true,
      run: () => this.judge(post, true),
    });
  }

  protected async redact(): Promise<void> {
    const inputs = { store: this.store, post: this.post() };
    if (await this.dialogs.open(RedactDialog, inputs, { label: FORUM.redact })) this.store.moveOn();
  }

  protected async ban(memberId: string): Promise<void> {
    const heading = FORUM.banHeading(this.post().authorName);
    const state = await this.dialogs.attempt(this.store.readBan(memberId));
    if (!state) return;
    const inputs = { store: this.store, heading, memberId, state };
    const outcome = await this.dialogs.open<BanDialog, string>(BanDialog, inputs, { label: heading });
    if (!outcome) return;
    this.store.moveOn();
    await this.dialogs.toast(outcome);
  }

  private async judge(post: ModeratedPost, hidden: boolean): Promise<void> {
    if (await this.store.judge(post, hidden)) this.store.moveOn();
    else void this.dialogs.toast(FORUM.overtaken);
  }
}
