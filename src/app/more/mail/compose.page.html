@let writing = session.signedIn() && !mishap();
@let sending = send.busy();
<app-page #page back="/more/mail" [heading]="'mail.compose.title' | t">
  @if (writing) {
    <ion-button pageActions fill="clear" class="icon-btn" [disabled]="sending" (click)="discard()">
      <app-icon [svg]="icons.trash" />
      <span class="sr-only">{{ 'mail.discard.label' | t }}</span>
    </ion-button>
  }

  @if (mishap(); as result) {
    <app-empty
      role="alert"
      [icon]="icons.circleAlert"
      [heading]="(result.refused.length > 0 ? 'mail.outcome.partly' : 'mail.outcome.sent') | t"
    >
      @if (result.refused.length > 0) {
        <p>{{ 'mail.outcome.refused' | t: { names: result.refused.join(', ') } }}</p>
      }
      @if (result.copyFailed) {
        <p>{{ 'mail.outcome.noCopy' | t }}</p>
      }
      <ion-button (click)="page.goBack()">{{ 'mail.outcome.done' | t }}</ion-button>
    </app-empty>
  } @else if (writing) {
    <!-- It has no submit button, so Enter in a field cannot send a half-written message. -->
    <form class="pad stack" [formGroup]="form">
      <div class="from cluster spread">
        <span class="quiet small">{{ 'mail.from' | t }} {{ session.address() }}</span>
        <ion-button
          fill="clear"
          size="small"
          [style.visibility]="showsCc() ? 'hidden' : null"
          (click)="showCc()"
        >
          {{ 'mail.compose.addCc' | t }}
        </ion-button>
      </div>
      <app-field [label]="'mail.to' | t">
        <ion-input formControlName="to" inputmode="email" [readonly]="sending" />
      </app-field>
      @if (showsCc()) {
        <app-field #ccField [label]="'mail.cc' | t">
          <ion-input formControlName="cc" inputmode="email" [readonly]="sending" />
        </app-field>
      }
      <app-field [label]="'mail.compose.subject' | t">
        <ion-input
          formControlName="subject"
          dir="auto"
          [readonly]="sending"
          autocapitalize="sentences"
          [spellcheck]="true"
          [autocorrect]="true"
        />
      </app-field>
      <!-- Above the text, under which a long quotation would hide them. -->
      @if (draft().files.length > 0) {
        <ul class="rows" [attr.aria-label]="'mail.attachments' | t">
          @for (file of draft().files; track file.id) {
            <li class="row">
              <app-icon [svg]="icons.file" />
              <span class="row-main">
                <span class="row-title">{{ file.name }}</span>
                <span class="row-sub figure">{{ file.size | fileSize }}</span>
              </span>
              <ion-button fill="clear" class="icon-btn" [disabled]="sending" (click)="removeFile(file)">
                <app-icon [svg]="icons.x" />
                <span class="sr-only">{{ 'mail.compose.remove' | t: { name: file.name } }}</span>
              </ion-button>
            </li>
          }
        </ul>
      }
      <app-field #bodyField [label]="'mail.compose.body' | t">
        <ion-textarea
          formControlName="body"
          dir="auto"
          [rows]="10"
          [readonly]="sending"
          autocapitalize="sentences"
          [spellcheck]="true"
        />
      </app-field>
    </form>

    <p class="footnote cluster spread">
      <span>{{ 'mail.compose.limit' | t: { count: limits.files, size: limits.bytes | fileSize } }}</span>
      @if (isSaved()) {
        <span>{{ 'mail.compose.saved' | t }}</span>
      }
    </p>
  } @else {
    <app-mail-sign-in />
  }

  @if (writing) {
    <div pageFooter class="stack">
      @if (tooLarge(); as name) {
        <app-banner tone="bad">
          {{ 'mail.compose.tooLarge' | t: { name, count: limits.files, size: limits.bytes | fileSize } }}
        </app-banner>
      }
      <app-failure [of]="send.failure() ?? attach.failure()" />
      <div class="cluster">
        <input #picker type="file" multiple hidden (change)="attach.run(picker)" />
        <ion-button
          fill="outline"
          [attr.aria-busy]="attach.busy()"
          [disabled]="sending"
          (click)="picker.click()"
        >
          <app-icon [svg]="icons.paperclip" />
          {{ 'mail.compose.attach' | t }}
        </ion-button>
        <ion-button class="send" [attr.aria-busy]="sending" [disabled]="attach.busy()" (click)="send.run()">
          {{ 'mail.compose.send' | t }}
        </ion-button>
      </div>
    </div>
  }
</app-page>
