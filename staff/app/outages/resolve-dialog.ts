import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import type { Notice, NoticeReach } from '../../../src/shared/contract/status';
import { LIMITS } from '../../../src/shared/limits';
import { BRAND } from '../../shared/brand';
import { Query } from '../../shared/query';
import { lengthWithin, Submission } from '../../shared/submission';
import { LANGUAGES } from '../../shared/texts/customer.texts';
import { OUTAGES } from '../../shared/texts/outages.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import { Loaded } from '../../shared/ui/loaded';
import type { OutagesStore } from '../../store/outages.store';
import { inLanguages } from '../../utils/notice-form';
import { ReachFigure } from './reach-figure';

const REPLY = lengthWithin({ ...LIMITS.message, min: 0 });

@Component({
  selector: 'staff-resolve-dialog',
  imports: [Dialog, Field, Loaded, ReachFigure],
  template: `
    <staff-dialog
      [heading]="heading()"
      [confirmLabel]="t.resolve"
      [submission]="resolve"
      [disabled]="!reach.value()"
    >
      <staff-reach-figure [query]="reach" />
      <staff-loaded [query]="linked">
        <ul class="effects">
          <li>{{ t.shownAsOver }}</li>
          <li>{{ t.answersLinked(waiting()) }}</li>
        </ul>
        @if (waiting() !== '0') {
          @for (language of languages; track language) {
            <staff-field
              [rows]="2"
              [control]="form.controls[language]"
              [label]="t.reply(names[language])"
              [hint]="t.replyHint"
            />
          }
        }
      </staff-loaded>
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ResolveDialog {
  readonly store = input.required<OutagesStore>();
  readonly notice = input.required<Notice>();
  readonly heading = input.required<string>();

  protected readonly t = OUTAGES;
  protected readonly names = LANGUAGES;
  protected readonly languages = BRAND.languages;
  protected readonly reach = new Query<NoticeReach | undefined>(() => this.store().readReach(this.notice()));
  protected readonly linked = new Query(() => this.store().readLinkedReports(this.notice().id));
  protected readonly waiting = computed(() => {
    const { items = [], next } = this.linked.value() ?? {};
    return `${items.filter(({ state }) => state !== 'resolved').length}${next ? '+' : ''}`;
  });
  protected readonly form = inject(NonNullableFormBuilder).group({ en: ['', REPLY], de: ['', REPLY] });
  protected readonly resolve = new Submission(
    () => this.store().resolve(this.notice().id, { reply: inLanguages(this.form.getRawValue()) }),
    this.form,
  );
}
