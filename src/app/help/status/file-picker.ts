import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import type { FormControl } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import fileText from 'lucide-static/icons/file-text.svg';
import image from 'lucide-static/icons/image.svg';
import paperclip from 'lucide-static/icons/paperclip.svg';
import x from 'lucide-static/icons/x.svg';
import { startWith, switchMap } from 'rxjs';
import { action } from '../../../shared/action';
import { MAX_MESSAGE_FILES, MAX_MESSAGE_FILE_BYTES, MEGABYTE } from '../../../shared/limits';
import { Banner } from '../../../shared/ui/banner';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { FileSizePipe } from '../../../shared/ui/file-size.pipe';
import { Icon } from '../../../shared/ui/icon';
import { TextPipe } from '../../../shared/ui/pipes';
import { ReportAttachments, type KeptFile, type FileRefusal } from '../../../store/help/report-attachments';

/** Adds photos and PDFs to a form, whose draft keeps them. Its content stands beside the button. */
@Component({
  selector: 'app-file-picker',
  imports: [Banner, FailureBanner, FileSizePipe, Icon, IonButton, TextPipe],
  template: `
    @if (files().length > 0) {
      <ul [attr.aria-label]="'status.files.attached' | t">
        @for (file of files(); track file.id) {
          <li>
            <app-icon class="quiet" [svg]="file.type === 'application/pdf' ? icons.fileText : icons.image" />
            <span class="name small"
              >{{ file.name }} <span class="quiet figure">{{ file.size | fileSize }}</span></span
            >
            <ion-button fill="clear" class="icon-btn" (click)="remove(file)">
              <app-icon [svg]="icons.x" />
              <span class="sr-only">{{ 'status.files.remove' | t: { name: file.name } }}</span>
            </ion-button>
          </li>
        }
      </ul>
    }
    @if (refused(); as it) {
      <app-banner tone="bad">{{
        'status.files.' + it.why | t: { name: it.name, files: limits.files, megabytes: limits.megabytes }
      }}</app-banner>
    }
    <app-failure [of]="add.failure()" />
    <div class="line">
      <input
        #picker
        type="file"
        accept="image/*,application/pdf"
        multiple
        hidden
        (change)="add.run(picker)"
      />
      <ion-button
        [fill]="isCompact() ? 'clear' : 'outline'"
        [class.icon-btn]="isCompact()"
        [attr.aria-busy]="add.busy()"
        (click)="picker.click()"
      >
        <app-icon [svg]="icons.paperclip" />
        <span [class.sr-only]="isCompact()">{{ 'status.files.add' | t }}</span>
      </ion-button>
      <ng-content />
    </div>
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      gap: 8px;
    }
    ul {
      padding: 0;
      list-style: none;
    }
    li {
      display: flex;
      align-items: center;
      gap: 8px;
      border-bottom: 1px solid var(--hairline);
      --icon-size: 20px;
    }
    .name {
      flex: 1;
      min-width: 0;
    }
    .line {
      display: flex;
      align-items: flex-end;
      gap: 4px;
    }
    .line > ion-button:not(.icon-btn) {
      flex: 1;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FilePicker {
  readonly control = input.required<FormControl<KeptFile[]>>();
  readonly isCompact = input(false);

  private readonly attachments = inject(ReportAttachments);

  protected readonly files = toSignal(
    toObservable(this.control).pipe(
      switchMap((control) => control.valueChanges.pipe(startWith(control.value))),
    ),
    { initialValue: [] },
  );
  protected readonly icons = { fileText, image, paperclip, x };
  protected readonly limits = { files: MAX_MESSAGE_FILES, megabytes: MAX_MESSAGE_FILE_BYTES / MEGABYTE };
  protected readonly refused = signal<{ name: string; why: FileRefusal } | undefined>(undefined);

  readonly add = action(async (picker: HTMLInputElement) => {
    const chosen = Array.from(picker.files ?? []);
    picker.value = '';
    this.refused.set(undefined);
    for (const file of chosen) {
      const kept = await this.attachments.keep(file, this.control().value);
      if (typeof kept === 'string') this.refused.set({ name: file.name, why: kept });
      else this.set([...this.control().value, kept]);
    }
  });

  protected remove(file: KeptFile): void {
    this.refused.set(undefined);
    this.set(this.control().value.filter(({ id }) => id !== file.id));
    void this.attachments.drop([file]);
  }

  private set(files: KeptFile[]): void {
    this.control().markAsDirty();
    this.control().setValue(files);
  }
}
