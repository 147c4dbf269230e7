import { ChangeDetectionStrategy, Component, computed, inject, input, type OnInit } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder } from '@angular/forms';
import { map } from 'rxjs';
import type { NewsTopic, StaffNews } from '../../../src/shared/contract/news';
import { LIMITS } from '../../../src/shared/limits';
import { BRAND } from '../../shared/brand';
import { Editing } from '../../shared/editing';
import { lengthWithin } from '../../shared/submission';
import { COMMON } from '../../shared/texts/common.texts';
import { CONTENT, HINTS } from '../../shared/texts/content.texts';
import { EDITING } from '../../shared/texts/editing.texts';
import { NEWS } from '../../shared/texts/news.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import { Overtaken } from '../../shared/ui/overtaken';
import { WhenPipe } from '../../shared/ui/pipes';
import { RichText } from '../../shared/ui/rich-text';
import type { Versioned } from '../../shared/versioned';
import type { NewsStore } from '../../store/news.store';
import { fromWallTime, toWallTime } from '../../utils/wall-time';
import { webAddress } from './record-fields';

type NewsValues = Record<'title' | 'body' | 'url' | 'publishAt', string> & { topic: NewsTopic };

function instantOf(wallTime: string): string {
  return wallTime ? fromWallTime(wallTime, BRAND.timeZone) : new Date().toISOString();
}

@Component({
  selector: 'staff-news-dialog',
  imports: [Dialog, Field, Overtaken, RichText, WhenPipe],
  template: `
    <staff-dialog [heading]="heading()" [confirmLabel]="confirmLabel()" [submission]="editing.save">
      <div class="columns">
        <div class="stack">
          <staff-field [control]="form.controls.title" [label]="t.title" />
          <staff-field [rows]="7" [control]="form.controls.body" [label]="t.body" [hint]="hints.richText" />
          <staff-field [control]="form.controls.url" [label]="t.url" />
          @if (!isOut()) {
            <div class="columns pair">
              <staff-field [control]="form.controls.topic" [label]="t.topic" [choices]="topics" />
              <staff-field
                type="datetime-local"
                [control]="form.controls.publishAt"
                [label]="t.publishAt"
                [hint]="timeHint"
              />
            </div>
          }
        </div>
        @let item = typed();
        <section class="stack preview" [attr.aria-label]="content.preview">
          <span class="label">{{ content.preview }}</span>
          <div class="console">
            <span class="label">{{ t[item.topic] }} · {{ publishAt() | when }}</span>
            <p class="headline">{{ item.title || t.title }}</p>
          </div>
          <staff-rich-text [text]="item.body" />
          <p class="toned prose" data-tone="accent">{{ item.url }}</p>
        </section>
      </div>
      <p class="quiet small">{{ isOut() ? t.noSecondPush : t.pushes }}</p>
      @if (editing.clashes(); as clashes) {
        <staff-overtaken [clashes]="clashes" [labels]="labels" />
      }
    </staff-dialog>
  `,
  styles: `
    .columns {
      --column: 20rem;
    }
    .pair {
      --column: 11.5rem;
    }
    .preview {
      align-self: stretch;
      padding: 16px;
      border-radius: 8px;
      background: var(--ground);
    }
    .headline {
      font-size: 1.25rem;
      font-weight: 600;
      line-height: 1.25;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class NewsDialog implements OnInit {
  readonly store = input.required<NewsStore>();
  readonly heading = input.required<string>();
  readonly item = input<Versioned<StaffNews>>();

  protected readonly t = NEWS;
  protected readonly content = CONTENT;
  protected readonly hints = HINTS;
  protected readonly timeHint = `${NEWS.nowHint} ${EDITING.inZone(BRAND.timeZone)}`;
  protected readonly topics = (['news', 'offers'] as const).map((value) => ({ value, label: NEWS[value] }));
  protected readonly labels = {
    topic: NEWS.topic,
    title: NEWS.title,
    body: NEWS.body,
    url: NEWS.url,
    publishAt: NEWS.publishAt,
  };

  private readonly builder = inject(NonNullableFormBuilder);
  protected readonly form = this.builder.group({
    topic: this.builder.control<NewsTopic>('news'),
    title: ['', lengthWithin(LIMITS.newsTitle)],
    body: ['', lengthWithin(LIMITS.newsBody)],
    url: ['', webAddress],
    publishAt: '',
  });
  protected readonly typed = toSignal(this.form.valueChanges.pipe(map(() => this.form.getRawValue())), {
    initialValue: this.form.getRawValue(),
  });
  protected readonly publishAt = computed(() => instantOf(this.typed().publishAt));

  protected readonly editing = new Editing<StaffNews, NewsValues>(this.form, {
    valuesOf: ({ topic, title, body, url = '', publishAt }) => ({
      ...{ topic, title, body, url },
      publishAt: toWallTime(publishAt, BRAND.timeZone),
    }),
    read: ({ id }) => this.store().read(id),
    add: ({ url, publishAt, ...rest }) =>
      this.store().publish({
        ...rest,
        url: url.trim() || undefined,
        publishAt: publishAt ? instantOf(publishAt) : undefined,
      }),
    change: (saved, { url, publishAt, ...rest }) =>
      this.store().correct(saved, {
        ...rest,
        ...(url !== undefined && { url: url.trim() || null }),
        // It may have gone out while the form was open.
        ...(this.isOut()
          ? { topic: undefined }
          : publishAt !== undefined && { publishAt: instantOf(publishAt) }),
      }),
  });

  protected readonly isOut = computed(
    (): boolean => (this.editing.saved()?.value.state ?? 'scheduled') !== 'scheduled',
  );
  protected readonly confirmLabel = computed(() => {
    if (this.isOut()) return COMMON.save;
    return Date.parse(this.publishAt()) > Date.now() ? NEWS.schedule : NEWS.publishNow;
  });

  ngOnInit(): void {
    this.editing.start(this.item());
  }
}
