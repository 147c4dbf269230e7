import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  viewChild,
  type OnInit,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { FormControl, FormRecord } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import type { Point } from '../../../src/utils/distance';
import { Editing } from '../../shared/editing';
import type { ContentKind, ContentRecord, RecordFields } from '../../shared/records';
import { COMMON } from '../../shared/texts/common.texts';
import { CONTENT, FIELDS } from '../../shared/texts/content.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Dialogs } from '../../shared/ui/dialogs';
import { Field } from '../../shared/ui/field';
import { Overtaken } from '../../shared/ui/overtaken';
import { PlaceMap } from '../../shared/ui/place-map';
import { RichText } from '../../shared/ui/rich-text';
import type { Versioned } from '../../shared/versioned';
import type { RecordsStore } from '../../store/records.store';
import { RECORD_FIELDS, type RecordField } from './record-fields';

export type Typed = Partial<Record<string, string>>;

/** About a metre. */
const DEGREE_DECIMALS = 5;

/** Adds, changes or removes a record of any kind of content. */
@Component({
  selector: 'staff-record-dialog',
  imports: [Dialog, Field, IonButton, Overtaken, PlaceMap, RichText],
  template: `
    <staff-dialog [heading]="heading()" [submission]="editing.save">
      <div class="columns">
        <div class="fields">
          @for (row of rows; track row.field.name) {
            @let field = row.field;
            <staff-field
              [class.short]="field.short"
              [control]="row.control"
              [label]="labels[field.name]"
              [hint]="field.hint"
              [type]="field.type ?? 'text'"
              [rows]="field.rows"
              [choices]="field.choices"
            />
          }
        </div>
        @if (kind() === 'faqs') {
          <section class="stack preview" [attr.aria-label]="t.preview">
            <span class="label">{{ t.preview }}</span>
            <strong>{{ typed()['question'] }}</strong>
            <staff-rich-text [text]="typed()['answer'] ?? ''" />
            @if (typed()['link']) {
              <span class="toned" data-tone="accent">{{ typed()['linkLabel'] || typed()['link'] }} →</span>
            }
          </section>
        } @else if (form.contains('lat')) {
          <div class="stack map">
            <staff-place-map
              [places]="pin()"
              [around]="pin().length > 0 ? pin() : around()"
              (picked)="place($event)"
            />
            <p class="quiet small">{{ t.pickHint }}</p>
          </div>
        }
      </div>
      @if (editing.clashes(); as clashes) {
        <staff-overtaken [clashes]="clashes" [labels]="labels" />
      }
      @if (editing.saved(); as saved) {
        <ion-button dialogActions fill="clear" color="danger" (click)="remove(saved)">{{
          common.remove
        }}</ion-button>
      }
    </staff-dialog>
  `,
  styles: `
    .columns {
      --column: 20rem;
    }
    .fields {
      display: flex;
      flex-wrap: wrap;
      gap: 10px 12px;
    }
    staff-field {
      flex: 1 1 100%;
      min-width: 0;
    }
    .short {
      flex-basis: 11rem;
    }
    .preview,
    .map {
      align-self: stretch;
    }
    .preview {
      padding: 16px;
      border-radius: 8px;
      background: var(--ground);
    }
    staff-place-map {
      flex: 1;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class RecordDialog implements OnInit {
  readonly store = input.required<RecordsStore>();
  readonly kind = input.required<ContentKind>();
  readonly heading = input.required<string>();
  readonly record = input<Versioned<ContentRecord>>();
  /** What a new record starts with. It may name the `id`. */
  readonly draft = input<Typed>({});
  /** Where the map of a new place starts. */
  readonly around = input<readonly Point[]>([]);

  private readonly dialogs = inject(Dialogs);
  private readonly dialog = viewChild.required(Dialog);
  private readonly newId = crypto.randomUUID();

  protected readonly t = CONTENT;
  protected readonly common = COMMON;
  protected readonly labels = FIELDS;
  protected readonly form = new FormRecord<FormControl<string>>({});
  protected rows: { field: RecordField; control: FormControl<string> }[] = [];
  protected readonly typed = toSignal(this.form.valueChanges, { initialValue: this.form.value });
  protected readonly pin = computed(() => {
    const { lat, lng, name } = this.toFields(this.typed());
    const isOnEarth = lat && lng && Math.abs(Number(lat)) <= 90 && Math.abs(Number(lng)) <= 180;
    return isOnEarth ? [{ name: name ?? '', lat: Number(lat), lng: Number(lng) }] : [];
  });

  protected readonly editing = new Editing<ContentRecord, Typed>(this.form, {
    valuesOf: (record) => this.toTyped(record),
    read: ({ key }) => this.store().read(this.kind(), key),
    add: (typed) => {
      const id = this.form.contains('code') ? undefined : { id: this.draft()['id'] ?? this.newId };
      return this.store().add(this.kind(), { ...id, ...this.toFields(typed) });
    },
    change: (saved, changes) => this.store().change(this.kind(), saved, this.toFields(changes)),
  });

  ngOnInit(): void {
    this.rows = RECORD_FIELDS[this.kind()]().map((field) => {
      const state = {
        value: this.draft()[field.name] ?? field.initial ?? '',
        disabled: field.fixed === true && (this.record() ?? this.draft()[field.name]) !== undefined,
      };
      return { field, control: new FormControl(state, { nonNullable: true, validators: field.rules }) };
    });
    for (const { field, control } of this.rows) this.form.addControl(field.name, control);
    this.editing.start(this.record());
  }

  protected place({ lat, lng }: Point): void {
    this.form.patchValue({ lat: lat.toFixed(DEGREE_DECIMALS), lng: lng.toFixed(DEGREE_DECIMALS) });
    this.form.markAsDirty();
  }

  protected async remove(saved: Versioned<ContentRecord>): Promise<void> {
    const isRemoved = await this.dialogs.confirm({
      heading: CONTENT.removeHeading(this.heading()),
      effects: [CONTENT.removeEffect],
      confirmLabel: COMMON.remove,
      danger: true,
      run: () => this.store().remove(this.kind(), saved),
    });
    if (isRemoved) this.dialog().close(true);
  }

  private toTyped(record: ContentRecord): Typed {
    const entries = this.rows.map(({ field: { name, show = String } }) => {
      const stored = record[name] ?? null;
      return [name, stored === null ? '' : show(stored)] as const;
    });
    return Object.fromEntries(entries);
  }

  /** Only the fields that `typed` has. An empty one clears its value. */
  private toFields(typed: Typed): RecordFields {
    const entries = this.rows.flatMap(({ field: { name, store = String } }) => {
      const text = typed[name]?.trim();
      return text === undefined ? [] : [[name, text === '' ? null : store(text)] as const];
    });
    return Object.fromEntries(entries);
  }
}
