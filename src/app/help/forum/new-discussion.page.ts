import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Router } from '@angular/router';
import type { NewDiscussion } from '../../../shared/contract/forum';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import type { Posting } from '../../../store/help/forum-drafts.store';
import { ForumStore } from '../../../store/help/forum.store';
import { PostForm } from './post-form';
import { Suggestions } from './suggestions';

@Component({
  selector: 'app-new-discussion-page',
  imports: [Page, PostForm, Suggestions, TextPipe],
  template: `
    <app-page #page back="/help/forum" [heading]="'forum.new' | t">
      <div class="pad">
        <app-post-form
          #form
          kind="discussion"
          draftName="new"
          [initial]="initial"
          [submitLabel]="'forum.post' | t"
          [send]="send"
          (closed)="leave(page)"
        >
          <app-suggestions [title]="form.title()" />
        </app-post-form>
      </div>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class NewDiscussionPage {
  private readonly store = inject(ForumStore);
  private readonly router = inject(Router);
  private startedId: string | undefined;
  protected readonly initial = { category: this.store.category() ?? 'general' };
  protected readonly send = async (fields: NewDiscussion, posting: Posting): Promise<void> => {
    this.startedId = await this.store.start(fields, posting);
  };

  protected async leave(page: Page): Promise<void> {
    if (this.startedId === undefined) await page.goBack();
    else await this.router.navigate(['/help/forum', this.startedId], { replaceUrl: true });
    this.startedId = undefined;
  }
}
