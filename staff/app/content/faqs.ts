import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import help from 'lucide-static/icons/circle-help.svg';
import type { Language } from '../../../src/shared/contract/common';
import { fold } from '../../../src/utils/fold';
import { groupBy } from '../../../src/utils/group-by';
import { BRAND } from '../../shared/brand';
import type { FaqRecord } from '../../shared/records';
import { ADD, CONTENT, FAQ_CATEGORIES, FIELDS } from '../../shared/texts/content.texts';
import { LANGUAGES } from '../../shared/texts/customer.texts';
import { Empty } from '../../shared/ui/empty';
import { Loaded } from '../../shared/ui/loaded';
import { Column, Table } from '../../shared/ui/table';
import { RecordsStore } from '../../store/records.store';
import { ListBar } from './list-bar';
import { RecordEditor } from './record-editor';

/** A question with its translations, which share its id. */
interface Question {
  id: string;
  first: FaqRecord;
  versions: FaqRecord[];
}

const CATEGORIES = Object.getOwnPropertyNames(FAQ_CATEGORIES);

function inOrder({ first: one }: Question, { first: other }: Question): number {
  const byCategory = CATEGORIES.indexOf(one.category) - CATEGORIES.indexOf(other.category);
  return byCategory || (one.position ?? Number.MAX_VALUE) - (other.position ?? Number.MAX_VALUE);
}

@Component({
  selector: 'staff-faqs',
  imports: [Column, Empty, ListBar, Loaded, Table],
  providers: [RecordEditor, RecordsStore],
  template: `
    <staff-list-bar [addLabel]="add.faqs" (searched)="search.set($event)" (added)="editor.add('faqs')">
      @if (untranslated() > 0) {
        <span class="lamp" data-tone="waiting">{{ t.untranslated(untranslated()) }}</span>
      }
    </staff-list-bar>
    <staff-loaded [query]="store.records">
      @let rows = shown();
      <staff-table [label]="t.faqs" [rows]="rows">
        <span *column="fields.category of rows; let row" class="quiet">{{
          categories[row.first.category]
        }}</span>
        @for (language of languages; track language) {
          <ng-container *column="names[language] of rows; let row">
            @if (versionIn(row, language); as faq) {
              <button class="opens" type="button" (click)="editor.edit('faqs', faq.key, faq.question)">
                {{ faq.question }}
              </button>
              @if (faq.language === 'all') {
                <span class="brief">{{ t.allLanguages }}</span>
              }
            } @else {
              <button class="lamp" type="button" data-tone="waiting" (click)="translate(row, language)">
                {{ t.translate }}
              </button>
            }
          </ng-container>
        }
        <staff-empty [icon]="icon" [text]="search() ? t.nothingFound : t.nothingYet" />
      </staff-table>
    </staff-loaded>
  `,
  styleUrl: './lists.css',
  styles: 'button.lamp { min-height: 24px; border: 0; }',
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Faqs {
  protected readonly store = inject<RecordsStore<FaqRecord>>(RecordsStore);
  protected readonly editor = inject(RecordEditor);
  protected readonly t = CONTENT;
  protected readonly add = ADD;
  protected readonly fields = FIELDS;
  protected readonly categories = FAQ_CATEGORIES;
  protected readonly names = LANGUAGES;
  protected readonly languages = BRAND.languages;
  protected readonly icon = help;
  /** Searched here and not on the server, so that a match keeps its translations beside it. */
  protected readonly search = signal('');

  private readonly questions = computed(() =>
    [...groupBy(this.store.records.items(), ({ id }) => id)]
      .flatMap(([id, versions]) => (versions[0] ? { id, first: versions[0], versions } : []))
      .sort(inOrder),
  );
  protected readonly shown = computed(() => {
    const words = fold(this.search()).split(/\s+/);
    return this.questions().filter(({ versions }) => {
      const text = fold(versions.map(({ question, answer }) => `${question} ${answer}`).join(' '));
      return words.every((word) => text.includes(word));
    });
  });
  protected readonly untranslated = computed(
    () => this.questions().filter((row) => this.languages.some((each) => !this.versionIn(row, each))).length,
  );

  constructor() {
    this.store.kind.set('faqs');
  }

  protected versionIn({ versions }: Question, language: Language): FaqRecord | undefined {
    return (
      versions.find((faq) => faq.language === language) ?? versions.find((faq) => faq.language === 'all')
    );
  }

  /** Starts from the text that exists, to be typed over. */
  protected translate({ first }: Question, language: Language): Promise<void> {
    const original = Object.fromEntries(
      Object.entries(first).map(([name, value]) => [name, String(value ?? '')]),
    );
    return this.editor.add('faqs', { heading: CONTENT.translate, draft: { ...original, language } });
  }
}
