<app-page #page back="/help/forum" [heading]="'forum.discussion' | t" [sources]="sources()">
  @let discussion = summary().value();
  <app-resource skeleton="console" [of]="[summary(), posts()]" [empty]="gone()">
    <app-empty [icon]="icons.eyeOff" [heading]="'forum.gone' | t" />
    @if (discussion) {
      <section class="console">
        <p class="console-label">{{ 'help.category.' + discussion.category | t }}</p>
        <h2 class="console-title">{{ discussion.withdrawn ? ('forum.withdrawn' | t) : discussion.title }}</h2>
        @if (discussion.solved || discussion.locked) {
          <p class="cluster">
            @if (discussion.solved) {
              <span class="lamp" data-tone="good">{{ 'forum.solved' | t }}</span>
            }
            @if (discussion.locked) {
              <span class="lamp">{{ 'forum.closed' | t }}</span>
            }
          </p>
        }
      </section>
      @if (opening(); as post) {
        <div class="rows"><app-post-view [post]="post" (chosen)="chosen.set(post)" /></div>
      } @else {
        <p class="footnote">
          {{ (discussion.authorName ? 'forum.openingBlocked' : 'forum.openingDeleted') | t }}
        </p>
      }
      @for (pin of pins(); track pin.post.id) {
        <h2 class="section-label">{{ pin.label | t }}</h2>
        <div class="rows">
          <app-post-view
            [post]="pin.post"
            [solution]="pin.post.id === discussion.solution?.id"
            (chosen)="chosen.set(pin.post)"
          />
        </div>
      }
      <h2 class="section-label">{{ 'forum.replies' | t: { count: discussion.replyCount } }}</h2>
      @if (discussion.replyCount === 0 && !discussion.locked) {
        <p class="footnote">{{ (discussion.mine ? 'forum.noRepliesMine' : 'forum.noReplies') | t }}</p>
      }
      <app-virtual-list #list [rowHeight]="140" [label]="'forum.repliesLabel' | t">
        <app-post-view
          *appRow="let post of replies()"
          [post]="post"
          [solution]="post.id === discussion.solution?.id"
          (chosen)="chosen.set(post)"
        />
      </app-virtual-list>
      <app-load-more [of]="posts()" />
      @if (discussion.mine && !discussion.solved && discussion.replyCount > 0) {
        <p class="footnote">{{ 'forum.solutionHint' | t }}</p>
      }
      @if (chosen(); as post) {
        <app-post-options
          [post]="post"
          [discussion]="discussion"
          (closed)="chosen.set(undefined)"
          (removed)="pinnedId.set(undefined); $event && page.goBack()"
        />
      }
    }
  </app-resource>
  @if (writing()) {
    <app-post-form
      pageFooter
      kind="reply"
      [draftName]="draftName()"
      [submitLabel]="'forum.send' | t"
      [send]="send"
      (closed)="stopReply()"
    />
  } @else if (discussion?.locked) {
    <p pageFooter class="quiet small">{{ 'forum.closedText' | t }}</p>
  } @else if (discussion && !gone()) {
    <ion-button #replyButton pageFooter (click)="startReply()">
      <app-icon [svg]="icons.reply" />{{ 'forum.reply' | t }}
    </ion-button>
  }
</app-page>
