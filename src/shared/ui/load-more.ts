import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  effect,
  ElementRef,
  inject,
  input,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Pages } from '../source';
import { FailureBanner } from './failure-banner';
import { TextPipe } from './pipes';

/** Goes under a paged list. It loads the next page on coming into view, and is a button as well. */
@Component({
  selector: 'app-load-more',
  imports: [FailureBanner, IonButton, TextPipe],
  template: `
    @let more = of().more();
    @if (more.available) {
      <div class="pad stack">
        <app-failure [of]="more.failure" />
        <ion-button fill="clear" [attr.aria-busy]="more.loading" (click)="of().loadMore()">
          {{ (more.failure ? 'shell.retry' : 'shell.loadMore') | t }}
        </ion-button>
      </div>
    }
  `,
  // As the scroll anchor, this would stay in view while rows arrive above it, and so load every page.
  styles: ':host { display: block; overflow-anchor: none; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class LoadMore {
  readonly of = input.required<Pages>();
  /** Turn it off where more content follows the list, which could otherwise never be reached. */
  readonly automatic = input(true);

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const observer = new IntersectionObserver((entries) => {
      if (entries.at(-1)?.isIntersecting) void this.of().loadMore();
    });
    inject(DestroyRef).onDestroy(() => observer.disconnect());
    effect((onCleanup) => {
      const { available, loading, failure } = this.of().more();
      if (!this.automatic() || !available || loading || failure) return;
      // A frame later, the rows that just arrived have pushed this out of view.
      const frame = requestAnimationFrame(() => observer.observe(host));
      onCleanup(() => {
        cancelAnimationFrame(frame);
        observer.disconnect();
      });
    });
  }
}
