import { ChangeDetectionStrategy, Component, computed, inject, input, type OnInit } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, type FormControl } from '@angular/forms';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import type { ConnectionKind, Language } from '../../../src/shared/contract/common';
import type { NewNotice, Notice, PublishedNotice } from '../../../src/shared/contract/status';
import { LIMITS } from '../../../src/shared/limits';
import { BRAND } from '../../shared/brand';
import { Editing } from '../../shared/editing';
import { Query } from '../../shared/query';
import { lengthWithin } from '../../shared/submission';
import { LANGUAGES, LINE_KINDS } from '../../shared/texts/customer.texts';
import { EDITING } from '../../shared/texts/editing.texts';
import { OUTAGES } from '../../shared/texts/outages.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import { Overtaken } from '../../shared/ui/overtaken';
import type { Versioned } from '../../shared/versioned';
import type { OutagesStore } from '../../store/outages.store';
import { noticeChange, noticeValues, splitAreas, type NoticeValues } from '../../utils/notice-form';
import { ReachFigure } from './reach-figure';

const SERVICES: ConnectionKind[] = ['internet', 'mobile', 'fixed', 'tv'];
const TYPING_PAUSE_MS = 350;
const [USUAL] = BRAND.languages;

function titleLimit(language: Language): ReturnType<typeof lengthWithin> {
  return lengthWithin({ ...LIMITS.noticeTitle, min: language === USUAL ? 1 : 0 });
}

@Component({
  selector: 'staff-notice-dialog',
  imports: [Dialog, Field, IonCheckbox, Overtaken, ReachFigure],
  template: `
    <staff-dialog
      [heading]="notice() ? t.updateHeading : t.newNotice"
      [confirmLabel]="notice() ? t.update : t.publish"
      [submission]="editing.save"
      [disabled]="!reach.value()"
    >
      <div class="columns">
        <div class="stack">
          @for (language of languages; track language) {
            <staff-field [control]="text('title', language)" [label]="t.title(names[language])" />
            <staff-field [rows]="6" [control]="text('body', language)" [label]="t.body(names[language])" />
          }
        </div>
        <div class="stack">
          <staff-field [control]="form.controls.kind" [label]="t.kind" [choices]="kinds" />
          <fieldset class="cluster">
            <legend>{{ t.services }}</legend>
            @for (service of services; track service) {
              <ion-checkbox
                labelPlacement="end"
                [checked]="chosen().includes(service)"
                (ionChange)="choose(service, $event.detail.checked)"
                >{{ serviceNames[service] }}</ion-checkbox
              >
            }
          </fieldset>
          <staff-field [rows]="1" [control]="form.controls.areas" [label]="t.areas" [hint]="t.areasHint" />
          <div class="columns times">
            <staff-field
              type="datetime-local"
              [control]="form.controls.startsAt"
              [label]="t.startsAt"
              [hint]="notice() ? undefined : t.startHint"
            />
            <staff-field
              type="datetime-local"
              [control]="form.controls.endsAt"
              [label]="t.endsAt"
              [hint]="zone"
            />
          </div>
          <staff-reach-figure [query]="reach" />
        </div>
      </div>
      @if (editing.clashes(); as clashes) {
        <staff-overtaken [clashes]="clashes" [labels]="labels" />
      }
    </staff-dialog>
  `,
  styles: `
    .columns {
      --column: 20rem;
    }
    .times {
      --column: 11.5rem;
    }
    fieldset {
      margin: 0;
      padding: 0;
      border: 0;
      --gap: 4px 16px;
    }
    legend {
      margin-bottom: 4px;
      padding: 0;
      font-size: 0.8125rem;
      font-weight: 600;
    }
    ion-checkbox {
      min-height: 24px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class NoticeDialog implements OnInit {
  readonly store = input.required<OutagesStore>();
  readonly notice = input<Versioned<Notice>>();
  readonly suggestion = input<Partial<NoticeValues>>();

  protected readonly t = OUTAGES;
  protected readonly names = LANGUAGES;
  protected readonly languages = BRAND.languages;
  protected readonly services = SERVICES;
  protected readonly serviceNames = LINE_KINDS;
  protected readonly zone = EDITING.inZone(BRAND.timeZone);
  protected readonly kinds = (['outage', 'planned'] as const).map((value) => ({
    value,
    label: OUTAGES[value],
  }));
  protected readonly labels = {
    kind: OUTAGES.kind,
    services: OUTAGES.services,
    areas: OUTAGES.areas,
    startsAt: OUTAGES.startsAt,
    endsAt: OUTAGES.endsAt,
    ...Object.fromEntries(
      BRAND.languages.flatMap((language) =>
        (['title', 'body'] as const).map(
          (part) => [`${part}-${language}`, OUTAGES[part](LANGUAGES[language])] as const,
        ),
      ),
    ),
  };

  private readonly newId = crypto.randomUUID();
  private readonly builder = inject(NonNullableFormBuilder);
  protected readonly form = this.builder.group({
    kind: this.builder.control<Notice['kind']>('outage'),
    services: this.builder.control<ConnectionKind[]>([]),
    areas: '',
    startsAt: '',
    endsAt: '',
    'title-en': ['', titleLimit('en')],
    'title-de': ['', titleLimit('de')],
    'body-en': ['', lengthWithin({ ...LIMITS.noticeBody, min: 0 })],
    'body-de': ['', lengthWithin({ ...LIMITS.noticeBody, min: 0 })],
  });
  private readonly typed = toSignal(this.form.valueChanges);
  private readonly areas = computed(() => this.typed()?.areas ?? '');
  protected readonly chosen = computed(() => this.typed()?.services ?? []);

  /** Dropped at each edit of the scope, so nothing is published under a count that was for another. */
  protected readonly reach = new Query(() => {
    const [services, areas] = [this.chosen(), this.areas()];
    if (services.length === 0) return undefined;
    return new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS)).then(() =>
      services === this.chosen() && areas === this.areas()
        ? this.store().readReach({ services, areas: splitAreas(areas) })
        : undefined,
    );
  });

  protected readonly editing = new Editing<Notice, NoticeValues, PublishedNotice>(this.form, {
    valuesOf: (notice) => noticeValues(notice, USUAL, BRAND.timeZone),
    read: ({ id }) => this.store().read(id),
    add: (values) => {
      const { body, endsAt, ...rest } = noticeChange(values, values, BRAND.timeZone);
      const notice = { ...rest, body: body ?? undefined, endsAt: endsAt ?? undefined };
      return this.store().publish(this.newId, notice as NewNotice);
    },
    change: (saved, changes, values) =>
      this.store().change(saved, noticeChange(values, changes, BRAND.timeZone)),
  });

  ngOnInit(): void {
    this.form.patchValue(this.suggestion() ?? {});
    this.editing.start(this.notice());
  }

  protected text(part: 'title' | 'body', language: Language): FormControl<string> {
    return this.form.controls[`${part}-${language}`];
  }

  protected choose(service: ConnectionKind, isChosen: boolean): void {
    const { services } = this.form.controls;
    services.setValue(
      SERVICES.filter((each) => (each === service ? isChosen : services.value.includes(each))),
    );
    services.markAsDirty();
  }
}
