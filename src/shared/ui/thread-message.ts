import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { InstantPipe } from './pipes';
import type { Tone } from './tone';

/** One message of a thread, on its writer's side. Its content follows the text, and `messageActions` stand below. */
@Component({
  selector: 'app-thread-message',
  imports: [InstantPipe],
  template: `
    <p class="meta">
      <span class="who">{{ author() }}</span>
      <span>{{ at() | instant: 'dayTime' }}</span>
    </p>
    <div class="bubble">
      @if (body()) {
        <p class="prose" dir="auto">{{ body() }}</p>
      }
      <ng-content />
    </div>
    @if (status()) {
      <p class="meta" [class.toned]="tone()" [attr.data-tone]="tone()">{{ status() }}</p>
    }
    <ng-content select="[messageActions]" />
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      align-items: flex-start;
      gap: 4px;
    }
    :host(.own) {
      align-items: flex-end;
      text-align: end;
    }
    .meta {
      display: flex;
      flex-wrap: wrap;
      gap: 0 8px;
      font-size: 0.75rem;
    }
    .meta:not(.toned) {
      color: var(--quiet);
    }
    .who {
      color: var(--text);
      font-weight: 600;
    }
    .bubble {
      display: flex;
      flex-direction: column;
      gap: 8px;
      max-width: min(88%, 32rem);
      padding: 10px 14px;
      border: 1px solid var(--hairline);
      border-radius: 4px 14px 14px;
      background: var(--surface);
      text-align: start;
    }
    :host(.own) .bubble {
      border-color: color-mix(in srgb, var(--accent) 35%, var(--surface));
      border-radius: 14px 4px 14px 14px;
      background: color-mix(in srgb, var(--accent) 10%, var(--surface));
    }
  `,
  host: { role: 'article', '[class.own]': 'isOwn()' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ThreadMessage {
  readonly author = input.required<string>();
  readonly at = input.required<string | number>();
  readonly body = input.required<string>();
  readonly isOwn = input(false);
  /** Such as "Read", or "Waiting to send". */
  readonly status = input<string>();
  readonly tone = input<Tone>();
}
