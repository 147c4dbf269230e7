@let item = post();
@switch (step()) {
  @case ('menu') {
    <app-dialog [heading]="'forum.postBy' | t: { name: item.authorName }" (dismissed)="closed.emit()">
      <div class="rows">
        @if (discussion().mine && !item.opening) {
          <button type="button" class="row" (click)="perform.run('solve')">
            <app-icon [svg]="icons.circleCheck" />{{
              (isSolution() ? 'forum.unmarkSolution' : 'forum.markSolution') | t
            }}
          </button>
        }
        @if (item.mine) {
          @if (!discussion().locked) {
            <button type="button" class="row" (click)="step.set('edit')">
              <app-icon [svg]="icons.pencil" />{{ 'forum.edit' | t }}
            </button>
          }
          <button type="button" class="row danger" (click)="perform.run('remove')">
            <app-icon [svg]="icons.trash2" />{{ 'forum.delete' | t }}
          </button>
        } @else {
          <button type="button" class="row" (click)="gate.pass() && step.set('report')">
            <app-icon [svg]="icons.flag" />{{ 'forum.report' | t }}
          </button>
          @if (item.authorId) {
            <button type="button" class="row danger" (click)="perform.run('block')">
              <app-icon [svg]="icons.ban" />{{ 'forum.block' | t: { name: item.authorName } }}
            </button>
          }
        }
      </div>
      <app-failure [of]="perform.failure()" />
      <ion-button fill="outline" [attr.aria-busy]="perform.busy()" (click)="closed.emit()">
        {{ 'shell.cancel' | t }}
      </ion-button>
    </app-dialog>
  }
  @case ('edit') {
    <app-dialog [heading]="'forum.edit' | t" (dismissed)="closed.emit()">
      <app-post-form
        [kind]="item.opening ? 'opening' : 'reply'"
        [draftName]="'edit-' + item.id"
        [initial]="{ title: item.opening ? discussion().title : '', body: item.body }"
        [submitLabel]="'forum.save' | t"
        [send]="saveEdit"
        (closed)="closed.emit()"
      />
    </app-dialog>
  }
  @case ('report') {
    <app-dialog [heading]="'forum.report' | t" (dismissed)="closed.emit()"
      ><app-complaint-form [postId]="item.id" (closed)="closed.emit()"
    /></app-dialog>
  }
}
