@let mail = message();
<app-page back="/more/mail" [heading]="'mail.message.title' | t" [sources]="sources()">
  @if (mail) {
    <ng-container pageActions>
      <ion-button
        fill="clear"
        class="icon-btn"
        [attr.aria-busy]="busyWith() === 'unread'"
        (click)="markUnread(mail)"
      >
        <app-icon [svg]="icons.unread" />
        <span class="sr-only">{{ 'mail.message.markUnread' | t }}</span>
      </ion-button>
      <ion-button
        fill="clear"
        class="icon-btn"
        [attr.aria-busy]="busyWith() === 'delete'"
        (click)="delete(mail)"
      >
        <app-icon [svg]="icons.trash" />
        <span class="sr-only">{{ 'mail.delete.action' | t }}</span>
      </ion-button>
    </ng-container>
  }

  @if (session.signedIn()) {
    <app-resource [of]="resource()">
      @if (mail) {
        <div class="head pad stack">
          <h2 class="subject" dir="auto">{{ mail.subject || ('mail.noSubject' | t) }}</h2>
          <div>
            <div class="sender">
              <strong
                ><bdi>{{ sender().name || sender().address || ('mail.noSender' | t) }}</bdi></strong
              >
              <time class="figure quiet" [dateTime]="mail.date">{{ mail.date | instant }}</time>
            </div>
            <dl class="quiet small">
              @if (sender().name && sender().address) {
                <dt>{{ 'mail.from' | t }}</dt>
                <dd>{{ sender().address }}</dd>
              }
              @if (mail.to.length > 0) {
                <dt>{{ 'mail.to' | t }}</dt>
                <dd>{{ mail.to.join(', ') }}</dd>
              }
              @if (mail.cc.length > 0) {
                <dt>{{ 'mail.cc' | t }}</dt>
                <dd>{{ mail.cc.join(', ') }}</dd>
              }
            </dl>
            @if (hasOthers()) {
              <ion-button fill="clear" size="small" class="under-header" (click)="reply(mail, true)">
                <app-icon [svg]="icons.replyAll" />
                {{ 'mail.message.replyAll' | t }}
              </ion-button>
            }
            @if (mail.html) {
              <ion-button fill="clear" size="small" class="under-header" (click)="asText.set(!asText())">
                <app-icon [svg]="icons.letters" />
                {{ (asText() ? 'mail.message.formatted' : 'mail.message.plain') | t }}
              </ion-button>
            }
          </div>
          @if (mail.partial) {
            <app-banner tone="waiting">{{ 'mail.message.partial' | t }}</app-banner>
          }
          @if (mail.hasRemoteImages && !remoteImages() && !asText()) {
            <app-banner tone="accent" [icon]="icons.imageOff">
              {{ 'mail.message.imagesHidden' | t }}
              <ion-button fill="clear" size="small" (click)="remoteImages.set(true)">
                <span aria-hidden="true">{{ 'mail.message.show' | t }}</span><span class="sr-only">{{
                  'mail.message.showImages' | t
                }}</span>
              </ion-button>
            </app-banner>
          }
        </div>

        <div class="body">
          @if (mail.html && !asText()) {
            <app-html-frame [html]="mail.html" [remoteImages]="remoteImages()" />
          } @else if (mail.body) {
            <p class="text" dir="auto">
              @for (part of text(); track $index) {
                @if (part.href) {
                  <a target="_blank" rel="noopener noreferrer" [href]="part.href">{{ part.text }}</a>
                } @else {
                  <ng-container>{{ part.text }}</ng-container>
                }
              }
            </p>
          } @else {
            <p class="pad quiet">{{ 'mail.message.noText' | t }}</p>
          }
        </div>

        @if (files().length > 0) {
          <h2 class="section-label">{{ 'mail.attachments' | t }}</h2>
          <ul class="rows">
            @for (file of files(); track file.id) {
              <li>
                <button
                  type="button"
                  class="row"
                  [attr.aria-busy]="busyWith() === file.id"
                  (click)="openFile(mail, file)"
                >
                  <app-icon [svg]="icons.file" />
                  <span class="row-main">
                    <span class="row-title">{{ file.name }}</span>
                    <span class="row-sub figure">
                      {{ busyWith() === file.id ? ('shell.loading' | t) : (file.size | fileSize) }}
                    </span>
                  </span>
                  <app-icon [svg]="icons.download" />
                </button>
              </li>
            }
          </ul>
        }
      }
    </app-resource>
  } @else {
    <app-mail-sign-in />
  }

  @if (mail) {
    <div pageFooter class="actions">
      <ion-button (click)="reply(mail, false)">
        {{ 'mail.message.reply' | t }}
      </ion-button>
      <ion-button fill="outline" (click)="forward(mail)">{{ 'mail.message.forward' | t }}</ion-button>
    </div>
  }
</app-page>
