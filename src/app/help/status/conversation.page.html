<app-page
  #page
  back="/help/status/reports"
  [heading]="'status.thread.title' | t: { id: id() }"
  [sources]="[source()]"
>
  <app-resource skeleton="console" [of]="source()">
    @if (source().value(); as it) {
      <section class="console">
        <p class="console-label">
          {{ 'status.kind.' + it.subject.kind | t }}
          @if (it.subject.kind === 'bill') {
            · {{ it.subject.period | day: 'month' }}
          } @else if (it.subject.kind === 'fault' && it.subject.area) {
            · {{ it.subject.area }}
          }
        </p>
        <h2 class="console-title"><app-report-title [subject]="it.subject" /></h2>
        <span class="lamp" [attr.data-tone]="tones[it.state]">{{ 'status.state.' + it.state | t }}</span>
      </section>
      @if (it.subject.kind === 'fault' && it.subject.tried) {
        <h2 class="section-label">{{ 'status.tried' | t }}</h2>
        <ul class="footnote">
          @for (each of it.subject.tried; track $index) {
            <li>{{ each }}</li>
          }
        </ul>
      }
      <app-visit-link class="pad" [report]="it" />
      <div class="pad thread" role="log" [attr.aria-label]="'status.thread.messages' | t">
        @for (message of it.messages; track message.id) {
          <app-thread-message
            [author]="
              message.from === 'staff' ? ('shell.brand' | t) : (message.author ?? ('status.thread.you' | t))
            "
            [at]="message.at"
            [body]="message.body"
            [isOwn]="message.from === 'customer'"
            [status]="$last && receipt() ? (receipt() ?? '' | t) : undefined"
          >
            @for (file of message.attachments; track file.id) {
              <app-attachment [reportId]="it.id" [file]="file" />
            }
          </app-thread-message>
        }
        @for (item of waiting(); track item.id) {
          @let state = store.outbox.sending() === item.id ? 'sending' : 'waiting';
          <app-thread-message
            [author]="'status.thread.you' | t"
            [at]="item.writtenAt"
            [body]="item.message.body"
            [isOwn]="true"
            [status]="item.refusal ?? ('status.state.' + state | t)"
            [tone]="item.refusal ? 'bad' : 'waiting'"
          >
            @for (file of item.files; track file.id) {
              <p class="quiet small">{{ file.name }}</p>
            }
            <ion-button messageActions fill="clear" size="small" (click)="discard(item.id)">{{
              'status.reports.delete' | t
            }}</ion-button>
          </app-thread-message>
        }
        <app-answer-time [by]="it.answerExpectedBy" />
      </div>
      @if (it.asksForRating) {
        <section class="rating stack" aria-labelledby="rating">
          <h2 id="rating" class="row-title">{{ 'status.rating.question' | t }}</h2>
          <div class="cluster">
            <ion-button fill="outline" size="small" (click)="rate.run(true)"
              ><app-icon [svg]="icons.thumbsUp" />{{ 'status.rating.yes' | t }}</ion-button
            >
            <ion-button fill="outline" size="small" (click)="rate.run(false)"
              ><app-icon [svg]="icons.thumbsDown" />{{ 'status.rating.no' | t }}</ion-button
            >
            <ion-button fill="clear" size="small" (click)="rate.run(null)">{{
              'status.rating.skip' | t
            }}</ion-button>
          </div>
          <app-failure [of]="rate.failure()" />
        </section>
      }
      @if (it.state === 'resolved' || it.state === 'closed') {
        <p class="footnote">{{ 'status.thread.' + it.state | t }}</p>
      }
    }
  </app-resource>
  @if (source().value()?.state === 'closed') {
    <ion-button pageFooter fill="outline" routerLink="/help/status/write">{{
      'status.report.write' | t
    }}</ion-button>
  } @else if (source().value()) {
    <app-message-composer pageFooter [reportId]="id()" />
  }
</app-page>
