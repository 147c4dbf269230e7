import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { FormControl } from '@angular/forms';
import { IMPORTS } from '../../shared/texts/imports.texts';
import { Field } from '../../shared/ui/field';
import { ImportDraftStore } from '../../store/import-draft.store';
import { boundControl } from './bound-control';

/** The rest of a preset. Each hint names its flag, since the server's refusals do. */
@Component({
  selector: 'staff-reading-fields',
  imports: [Field],
  template: `
    @let automatic = { value: '', label: t.automatic };
    <details>
      <summary class="small">{{ t.howToRead }}</summary>
      <div class="pad stack">
        <div class="columns formats">
          @if (sheets().length > 1) {
            <staff-field hint="--sheet" [control]="sheet" [label]="t.sheet" [choices]="sheets()" />
          }
          <staff-field
            hint="--date-order"
            [control]="dateOrder"
            [label]="t.dateOrder"
            [choices]="[
              automatic,
              { value: 'dmy', label: t.dayFirst },
              { value: 'mdy', label: t.monthFirst },
            ]"
          />
          <staff-field
            hint="--decimal-mark"
            [control]="decimalMark"
            [label]="t.decimalMark"
            [choices]="[automatic, { value: ',', label: '1.234,50' }, { value: '.', label: '1,234.50' }]"
          />
          <staff-field hint="--encoding: windows-1252, utf-16 …" [control]="encoding" [label]="t.encoding" />
          <staff-field hint="--time-zone: Europe/Berlin, UTC …" [control]="timeZone" [label]="t.timeZone" />
        </div>
        <div class="columns">
          <staff-field [control]="set" [label]="t.set" [hint]="t.pairs('--set', 'currency=EUR')" [rows]="2" />
          <staff-field
            [control]="means"
            [label]="t.means"
            [hint]="t.pairs('--means', 'erledigt=paid')"
            [rows]="2"
          />
        </div>
      </div>
    </details>
  `,
  styles: `
    summary {
      padding: 8px 12px;
      border-top: 1px solid var(--hairline);
      font-weight: 600;
      cursor: pointer;
    }
    .formats {
      --column: 12rem;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ReadingFields {
  private readonly draft = inject(ImportDraftStore);

  protected readonly t = IMPORTS;
  protected readonly sheet = this.single('sheet');
  protected readonly dateOrder = this.single('dateOrder');
  protected readonly decimalMark = this.single('decimalMark');
  protected readonly encoding = this.single('encoding', 'blur');
  protected readonly timeZone = this.single('timeZone', 'blur');
  protected readonly set = this.pairs('set');
  protected readonly means = this.pairs('means');
  protected readonly sheets = computed(() => [
    { value: '', label: IMPORTS.automatic },
    ...(this.draft.preview()?.sheets ?? []).map((name) => ({ value: name, label: name })),
  ]);

  private single(
    name: 'sheet' | 'dateOrder' | 'decimalMark' | 'encoding' | 'timeZone',
    updateOn?: 'blur',
  ): FormControl<string> {
    const { reading } = this.draft;
    const write = (value: string): void => reading.set({ ...reading(), [name]: value.trim() || undefined });
    return boundControl(() => reading()[name], write, updateOn);
  }

  private pairs(name: 'set' | 'means'): FormControl<string> {
    const { reading } = this.draft;
    const write = (text: string): void =>
      reading.set({
        ...reading(),
        [name]: text
          .split('\n')
          .map((line) => line.trim())
          .filter(Boolean),
      });
    return boundControl(() => reading()[name].join('\n'), write, 'blur');
  }
}
