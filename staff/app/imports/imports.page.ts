import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IMPORTS } from '../../shared/texts/imports.texts';
import { Loaded } from '../../shared/ui/loaded';
import { Screen } from '../../shared/ui/screen';
import { ImportDraftStore } from '../../store/import-draft.store';
import { ImportsStore } from '../../store/imports.store';
import { FileDrop } from './file-drop';
import { ImportHistory } from './import-history';
import { KindAndPreset } from './kind-and-preset';
import { Matching } from './matching';
import { Publishing } from './publishing';

@Component({
  selector: 'staff-imports',
  imports: [FileDrop, ImportHistory, KindAndPreset, Loaded, Matching, Publishing, Screen],
  providers: [ImportsStore],
  template: `
    <staff-screen [heading]="t.imports">
      <staff-loaded [query]="store.kinds" [inert]="!!draft.progress()">
        <staff-file-drop>
          <staff-kind-and-preset />
        </staff-file-drop>
        @if (draft.file() && !draft.isPublished()) {
          @if (draft.kind()) {
            <staff-matching />
          } @else {
            <p class="quiet">{{ t.chooseKind }}</p>
          }
        }
      </staff-loaded>
      @if (draft.file() && draft.kind()) {
        <staff-publishing />
      }
      <staff-import-history />
    </staff-screen>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ImportsPage {
  protected readonly store = inject(ImportsStore);
  protected readonly draft = inject(ImportDraftStore);
  protected readonly t = IMPORTS;
}
