import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import circleAlert from 'lucide-static/icons/circle-alert.svg';
import cloudOff from 'lucide-static/icons/cloud-off.svg';
import { isConnectionFailure, type Failure } from '../failure';
import type { Source } from '../source';
import { Banner } from './banner';
import { EmptyState } from './empty-state';
import { FailurePipe, InstantPipe, TextPipe } from './pipes';

/** What to do next. A refusal says that itself. */
const HINTS: Partial<Record<Failure['kind'], string>> = {
  offline: 'shell.offlineHint',
  timeout: 'shell.offlineHint',
  portal: 'shell.portalHint',
  server: 'shell.serverHint',
};

/**
 * Shows its content once there is data. Until then it is a skeleton, or the failure with a retry; a
 * saved copy that could not be refreshed gets its "Last updated" stamp. While `empty`, it shows its
 * `<app-empty>` in place of the rest.
 */
@Component({
  selector: 'app-resource',
  imports: [Banner, EmptyState, FailurePipe, InstantPipe, IonButton, TextPipe],
  templateUrl: './resource-view.html',
  styles: `
    :host {
      display: contents;
    }
    app-banner {
      margin: 4px var(--margin) 8px;
      padding-inline-end: 0;
    }
    .rows {
      margin-top: 16px;
    }
    .row-main {
      gap: 8px;
      padding-block: 6px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ResourceView {
  /** Several sources count as one: all must be there, and the oldest gives the stamp. */
  readonly of = input.required<Source | readonly Source[]>();
  readonly empty = input(false);
  readonly skeleton = input<'rows' | 'console'>('rows');

  private readonly sources = computed(() => [this.of()].flat());
  private readonly states = computed(() => this.sources().map((source) => source.state()));

  protected readonly icons = { circleAlert, cloudOff };
  protected readonly hints = HINTS;
  protected readonly widths = [52, 68, 44, 60, 48];
  protected readonly loading = computed(() => this.states().some((state) => state.loading));
  protected readonly failure = computed(() => this.states().find((state) => state.failure)?.failure);
  protected readonly offline = computed(() => {
    const failure = this.failure();
    return failure !== undefined && isConnectionFailure(failure);
  });
  /** Zero while any source has nothing to show. */
  protected readonly fetchedAt = computed(() =>
    Math.min(...this.states().map((state) => state.snapshot?.fetchedAt ?? 0)),
  );

  protected retry(): void {
    for (const source of this.sources()) void source.refresh();
  }
}
