import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  signal,
  untracked,
  DestroyRef,
} from '@angular/core';
import fileText from 'lucide-static/icons/file-text.svg';
import image from 'lucide-static/icons/image.svg';
import { action } from '../../../shared/action';
import type { Attachment } from '../../../shared/contract/reports';
import { toFailure } from '../../../shared/failure';
import { FileSizePipe } from '../../../shared/ui/file-size.pipe';
import { Icon } from '../../../shared/ui/icon';
import { Toasts } from '../../../shared/ui/toasts';
import { ReportAttachments } from '../../../store/help/report-attachments';

/** A photo's preview, or a file's name. Pressing it opens the file outside the app. */
@Component({
  selector: 'app-attachment',
  imports: [FileSizePipe, Icon],
  template: `
    <button type="button" [attr.aria-busy]="open.busy()" (click)="open.run()">
      @if (isPhoto()) {
        <span class="frame">
          @if (preview(); as source) {
            <img alt="" [src]="source" />
          } @else {
            <app-icon class="quiet" [svg]="icons.image" />
          }
        </span>
      }
      <span class="name small">
        @if (!isPhoto()) {
          <app-icon [svg]="icons.fileText" />
        }
        <span
          >{{ file().name }} <span class="quiet figure">{{ file().size | fileSize }}</span></span
        >
      </span>
    </button>
  `,
  styles: `
    button {
      display: flex;
      flex-direction: column;
      justify-content: center;
      gap: 6px;
      max-width: 100%;
      min-height: 44px;
      text-align: start;
    }
    button:active,
    button[aria-busy='true'] {
      opacity: 0.6;
    }
    .frame {
      display: grid;
      place-items: center;
      width: 220px;
      max-width: 100%;
      height: 150px;
      overflow: hidden;
      border-radius: 8px;
      background: var(--raised);
    }
    img {
      width: 100%;
      height: 150px;
      object-fit: cover;
    }
    .name {
      display: flex;
      align-items: center;
      gap: 8px;
      --icon-size: 20px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AttachmentView {
  readonly reportId = input.required<string>();
  readonly file = input.required<Attachment>();

  private readonly attachments = inject(ReportAttachments);
  private readonly toasts = inject(Toasts);
  private content: Promise<Blob> | undefined;

  protected readonly icons = { fileText, image };
  protected readonly isPhoto = computed(() => this.file().type !== 'application/pdf');
  protected readonly preview = signal<string | undefined>(undefined);
  protected readonly open = action(async () => {
    try {
      await this.attachments.open(this.file(), await this.load());
    } catch (error) {
      this.toasts.show(toFailure(error));
    }
  });

  constructor() {
    effect(() => {
      // Offline the frame stays empty, until the conversation is next fetched.
      this.file();
      if (this.isPhoto()) untracked(() => void this.load().catch(() => undefined));
    });
    inject(DestroyRef).onDestroy(() => URL.revokeObjectURL(this.preview() ?? ''));
  }

  private async load(): Promise<Blob> {
    this.content ??= this.attachments.fetch(this.reportId(), this.file()).catch((error: unknown) => {
      this.content = undefined;
      throw error;
    });
    const content = await this.content;
    if (this.isPhoto()) this.preview.update((source) => source ?? URL.createObjectURL(content));
    return content;
  }
}
