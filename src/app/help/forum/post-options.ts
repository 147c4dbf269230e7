import { ChangeDetectionStrategy, Component, computed, inject, input, output, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import ban from 'lucide-static/icons/ban.svg';
import circleCheck from 'lucide-static/icons/circle-check.svg';
import flag from 'lucide-static/icons/flag.svg';
import pencil from 'lucide-static/icons/pencil.svg';
import trash2 from 'lucide-static/icons/trash-2.svg';
import type { DiscussionDetail, NewDiscussion, Post } from '../../../shared/contract/forum';
import { action } from '../../../shared/action';
import { Confirm } from '../../../shared/ui/confirm';
import { Dialog } from '../../../shared/ui/dialog';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Icon } from '../../../shared/ui/icon';
import { TextPipe } from '../../../shared/ui/pipes';
import { Toasts } from '../../../shared/ui/toasts';
import { ForumStore } from '../../../store/help/forum.store';
import { SignInGate } from '../../sign-in-gate';
import { PostForm } from './post-form';
import { ComplaintForm } from './complaint-form';

/** What a customer can do with one post. */
@Component({
  selector: 'app-post-options',
  imports: [ComplaintForm, Dialog, FailureBanner, Icon, IonButton, PostForm, TextPipe],
  templateUrl: './post-options.html',
  styles: `
    .rows {
      margin-inline: calc(-1 * var(--margin));
    }
    .row {
      border-inline: 0;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PostOptions {
  readonly post = input.required<Post>();
  readonly discussion = input.required<DiscussionDetail>();
  readonly closed = output();
  /** The post is no longer there for this customer. True when the whole discussion went with it. */
  readonly removed = output<boolean>();

  private readonly store = inject(ForumStore);
  private readonly confirm = inject(Confirm);
  private readonly toasts = inject(Toasts);
  protected readonly gate = inject(SignInGate);
  protected readonly icons = { ban, circleCheck, flag, pencil, trash2 };
  protected readonly step = signal<'menu' | 'edit' | 'report'>('menu');
  protected readonly isSolution = computed(() => this.discussion().solution?.id === this.post().id);
  protected readonly perform = action(async (choice: 'solve' | 'remove' | 'block') => {
    if (!this.gate.pass()) return;
    await this[choice](this.post());
    this.closed.emit();
  });
  protected readonly saveEdit = ({ title, body }: NewDiscussion): Promise<void> =>
    this.store.edit(this.post(), this.post().opening ? { title, body } : { body });

  private solve({ id, discussionId }: Post): Promise<void> {
    return this.store.solve(discussionId, this.isSolution() ? null : id);
  }

  private async remove(post: Post): Promise<void> {
    const message =
      post.opening && this.discussion().replyCount > 0 ? 'forum.deleteOpeningText' : 'forum.deleteText';
    if (
      !(await this.confirm.ask({
        title: 'forum.deleteTitle',
        message,
        confirm: 'forum.delete',
        danger: true,
      }))
    )
      return;
    this.removed.emit(await this.store.remove(post));
    this.toasts.show('forum.deleted');
  }

  private async block({ authorId = '', authorName, discussionId, opening }: Post): Promise<void> {
    const params = { name: authorName };
    const question = {
      title: 'forum.blockTitle',
      message: 'forum.blockText',
      confirm: 'forum.blockConfirm',
      params,
      danger: true,
    };
    if (!(await this.confirm.ask(question))) return;
    await this.store.block(authorId, discussionId);
    this.removed.emit(opening);
    this.toasts.show('forum.blocked', params);
  }
}
