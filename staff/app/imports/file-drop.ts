import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import fileUp from 'lucide-static/icons/file-up.svg';
import { kindNamedBy } from '../../utils/import-reading';
import { IMPORTS } from '../../shared/texts/imports.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Icon } from '../../shared/ui/icon';
import { ImportDraftStore } from '../../store/import-draft.store';
import { ImportsStore } from '../../store/imports.store';

/** Takes a file that is dropped anywhere on the screen, and then shows its content beside it. */
@Component({
  selector: 'staff-file-drop',
  imports: [Icon, IonButton],
  template: `
    @let file = draft.file();
    <div class="cluster file">
      <staff-icon [svg]="fileUp" />
      <div>
        <h2>{{ file?.name ?? t.drop }}</h2>
        @if (!file) {
          <p class="quiet">{{ t.formats }}</p>
        }
      </div>
      <ion-button [fill]="file ? 'clear' : 'solid'" (click)="picker.click()">{{
        file ? t.chooseAnother : t.choose
      }}</ion-button>
      <input #picker type="file" hidden (change)="take(picker.files); picker.value = ''" />
    </div>
    @if (file) {
      <ng-content />
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      align-items: flex-end;
      justify-content: space-between;
      gap: 8px 24px;
      padding: 12px;
      border: 1px solid var(--hairline);
      background: var(--surface);
    }
    :host(.waiting) {
      justify-content: center;
      padding-block: 36px;
      border: 1px dashed var(--outline);
      --icon-size: 2rem;
    }
    :host(.waiting) .file {
      justify-content: center;
      --gap: 12px 20px;
    }
    :host(.over) {
      outline: 2px solid var(--accent);
      outline-offset: -2px;
    }
    h2 {
      overflow-wrap: anywhere;
    }
    staff-icon {
      color: var(--accent);
    }
  `,
  host: {
    '[class.waiting]': '!draft.file()',
    '[class.over]': 'isOver()',
    '(document:dragover)': 'hover($event)',
    '(document:dragleave)': 'isOver.set(false)',
    '(document:drop)': 'drop($event)',
  },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FileDrop {
  private readonly store = inject(ImportsStore);
  private readonly dialogs = inject(Dialogs);

  protected readonly draft = inject(ImportDraftStore);
  protected readonly t = IMPORTS;
  protected readonly fileUp = fileUp;
  protected readonly isOver = signal(false);

  protected hover(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    this.isOver.set(true);
  }

  protected drop(event: DragEvent): void {
    if (!event.dataTransfer?.files.length) return;
    // The browser would leave the app to show the file.
    event.preventDefault();
    this.isOver.set(false);
    this.take(event.dataTransfer.files);
  }

  protected take(files: FileList | null): void {
    const file = files?.[0];
    if (!file || this.draft.progress()) return;
    if (files.length > 1) return void this.dialogs.toast(IMPORTS.oneFile);
    this.draft.file.set(file);
    const kinds = this.store.kinds.items();
    const named = kindNamedBy(
      file.name,
      kinds.map(({ name }) => name),
    );
    if (named) this.draft.kind.set(kinds.find(({ name }) => name === named));
  }
}
