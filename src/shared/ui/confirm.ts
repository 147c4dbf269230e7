import {
  ApplicationRef,
  ChangeDetectionStrategy,
  Component,
  createComponent,
  inject,
  Injectable,
  input,
  output,
} from '@angular/core';
import type { TextParams } from '../i18n/translator';
import { Dialog } from './dialog';
import { TextPipe } from './pipes';

/** `title`, `message`, `confirm` and `cancel` are text keys, and share `params`. */
interface Question {
  title: string;
  message?: string;
  confirm: string;
  cancel?: string;
  params?: TextParams;
  danger?: boolean;
}

@Component({
  selector: 'app-confirm-dialog',
  imports: [Dialog, TextPipe],
  template: `
    @let asked = question();
    <app-dialog [heading]="asked.title | t: asked.params" (dismissed)="answered.emit(false)">
      @if (asked.message) {
        <p class="quiet">{{ asked.message | t: asked.params }}</p>
      }
      <div class="actions">
        <button type="button" class="btn" (click)="answered.emit(false)">
          {{ asked.cancel ?? 'shell.cancel' | t }}
        </button>
        <button
          type="button"
          class="btn"
          [class]="asked.danger ? 'danger' : 'primary'"
          (click)="answered.emit(true)"
        >
          {{ asked.confirm | t: asked.params }}
        </button>
      </div>
    </app-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
class ConfirmDialog {
  readonly question = input.required<Question>();
  readonly answered = output<boolean>();
}

@Injectable({ providedIn: 'root' })
export class Confirm {
  private readonly app = inject(ApplicationRef);

  ask(question: Question): Promise<boolean> {
    const dialog = createComponent(ConfirmDialog, { environmentInjector: this.app.injector });
    const element = dialog.location.nativeElement as HTMLElement;
    dialog.setInput('question', question);
    document.body.append(element);
    this.app.attachView(dialog.hostView);
    return new Promise((resolve) => {
      dialog.instance.answered.subscribe((answer) => {
        dialog.destroy();
        element.remove();
        resolve(answer);
      });
    });
  }
}
