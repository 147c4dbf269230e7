import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import type { FaqItem } from '../../../shared/contract/faqs';
import { TextPipe } from '../../../shared/ui/pipes';
import { FaqsStore } from '../../../store/help/faqs.store';

/** Under an answer: the way to the screen that does the thing, and "Did this help?". */
@Component({
  selector: 'app-faq-footer',
  imports: [IonButton, RouterLink, TextPipe],
  template: `
    @let faq = item();
    @let helped = store.helped(faq);
    @if (faq.link; as link) {
      <ion-button size="small" (click)="router.navigateByUrl(link)">
        {{ faq.linkLabel ?? ('help.openScreen' | t) }}
      </ion-button>
    }
    <div class="cluster vote">
      <p #question class="quiet small" role="status" tabindex="-1">
        {{ (helped === undefined ? 'help.didItHelp' : helped ? 'help.thanks' : 'help.sorry') | t }}
        @if (helped === false) {
          <a routerLink="/more/contact">{{ 'help.contact' | t }}</a>
        }
      </p>
      @if (helped === undefined) {
        <ion-button fill="outline" size="small" (click)="question.focus(); store.vote(faq, true)">
          {{ 'help.yes' | t }}
        </ion-button>
        <ion-button fill="outline" size="small" (click)="question.focus(); store.vote(faq, false)">
          {{ 'help.no' | t }}
        </ion-button>
      }
    </div>
  `,
  styles: `
    :host {
      display: grid;
      justify-items: start;
      gap: 12px;
      margin-top: 4px;
    }
    .vote {
      justify-self: stretch;
      min-height: 44px;
    }
    p {
      margin-inline-end: auto;
      outline: none;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FaqFooter {
  readonly item = input.required<FaqItem>();

  protected readonly store = inject(FaqsStore);
  protected readonly router = inject(Router);
}
