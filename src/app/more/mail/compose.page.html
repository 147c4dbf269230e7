@let writing = session.signedIn() && !mishap();
@let sending = send.busy();
<app-page #page back="/more/mail" [heading]="'mail.compose.title' | t">
  @if (writing) {
    <button
      pageActions
      type="button"
      class="icon-btn"
      [attr.aria-label]="'mail.discard.label' | t"
      [disabled]="sending"
      (click)="discard()"
    >
      <app-icon [svg]="icons.trash" />
    </button>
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
      <button type="button" class="btn primary" (click)="page.goBack()">{{ 'mail.outcome.done' | t }}</button>
    </app-empty>
  } @else if (writing) {
    <!-- It has no submit button, so Enter in a field cannot send a half-written message. -->
    <form class="pad stack" [formGroup]="form">
      <div class="from cluster spread">
        <span class="quiet small">{{ 'mail.from' | t }} {{ session.address() }}</span>
        <button
          type="button"
          class="btn link compact"
          [style.visibility]="showsCc() ? 'hidden' : null"
          (click)="showCc()"
        >
          {{ 'mail.compose.addCc' | t }}
        </button>
      </div>
      <app-field [label]="'mail.to' | t">
        <input
          formControlName="to"
          inputmode="email"
          autocomplete="off"
          autocapitalize="none"
          autocorrect="off"
          spellcheck="false"
          [readOnly]="sending"
        />
      </app-field>
      @if (showsCc()) {
        <app-field [label]="'mail.cc' | t">
          <input
            #ccField
            formControlName="cc"
            inputmode="email"
            autocomplete="off"
            autocapitalize="none"
            autocorrect="off"
            spellcheck="false"
            [readOnly]="sending"
          />
        </app-field>
      }
      <app-field [label]="'mail.compose.subject' | t">
        <input formControlName="subject" dir="auto" autocomplete="off" [readOnly]="sending" />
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
              <button
                type="button"
                class="icon-btn"
                [attr.aria-label]="'mail.compose.remove' | t: { name: file.name }"
                [disabled]="sending"
                (click)="removeFile(file)"
              >
                <app-icon [svg]="icons.x" />
              </button>
            </li>
          }
        </ul>
      }
      <app-field [label]="'mail.compose.body' | t">
        <textarea #bodyField formControlName="body" dir="auto" rows="10" [readOnly]="sending"></textarea>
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
        <button
          type="button"
          class="btn"
          [attr.aria-busy]="attach.busy()"
          [disabled]="sending"
          (click)="picker.click()"
        >
          <app-icon [svg]="icons.paperclip" />
          {{ 'mail.compose.attach' | t }}
        </button>
        <button
          type="button"
          class="btn primary send"
          [attr.aria-busy]="sending"
          [disabled]="attach.busy()"
          (click)="send.run()"
        >
          {{ 'mail.compose.send' | t }}
        </button>
      </div>
    </div>
  }
</app-page>
