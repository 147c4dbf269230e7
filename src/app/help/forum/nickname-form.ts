import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  inject,
  input,
  output,
  signal,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import {
  NonNullableFormBuilder,
  ReactiveFormsModule,
  Validators,
  type AbstractControl,
} from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { IonInput } from '@ionic/angular/ion-input';
import chevronDown from 'lucide-static/icons/chevron-down.svg';
import { LIMITS } from '../../../shared/limits';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { lengthWithin, submission } from '../../../shared/forms';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Drafts } from '../../../store/cache/drafts';
import { ForumProfileStore } from '../../../store/help/forum-profile.store';
import { RichText } from '../rich-text';
import { Icon } from '../../../shared/ui/icon';

@Component({
  selector: 'app-nickname-form',
  imports: [
    FailureBanner,
    Field,
    Icon,
    IonButton,
    IonCheckbox,
    IonInput,
    ReactiveFormsModule,
    ResourceView,
    RichText,
    TextPipe,
  ],
  template: `
    <form class="stack" [formGroup]="form" (ngSubmit)="save.run()">
      <app-field [label]="'forum.nickname' | t" [hint]="'forum.nicknameHint' | t"
        ><ion-input formControlName="nickname" autocomplete="nickname"
      /></app-field>
      <app-resource [of]="store.terms">
        @if (store.terms.value(); as terms) {
          <details [open]="!joined()">
            <summary>{{ 'forum.terms' | t }}<app-icon class="quiet" [svg]="chevronDown" /></summary>
            <app-rich-text class="small" [text]="terms.text" />
          </details>
          @if (!joined()) {
            <ion-checkbox formControlName="acceptsTerms" labelPlacement="end" justify="start">{{
              'forum.accept' | t
            }}</ion-checkbox>
            @if (unaccepted()) {
              <p class="small toned unaccepted" data-tone="bad" role="alert">
                {{ 'forum.acceptNeeded' | t }}
              </p>
            }
          }
          <app-failure [of]="save.failure()" />
          <ion-button type="submit" [attr.aria-busy]="save.busy()" (click)="tried.set(true)">
            {{ submitLabel() }}
          </ion-button>
        }
      </app-resource>
    </form>
  `,
  styles: `
    ion-checkbox {
      font-weight: 600;
    }
    summary {
      display: flex;
      align-items: center;
      justify-content: space-between;
      padding-block: 12px;
      font-weight: 600;
      cursor: pointer;
    }
    summary::-webkit-details-marker {
      display: none;
    }
    [open] app-icon {
      rotate: 180deg;
    }
    details {
      margin-block: -8px;
    }
    .unaccepted {
      margin-top: -16px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class NicknameForm {
  readonly submitLabel = input.required<string>();
  readonly saved = output();

  protected readonly store = inject(ForumProfileStore);
  protected readonly chevronDown = chevronDown;
  private readonly nickname = computed(() => this.store.profile.value()?.nickname);
  protected readonly joined = computed(() => this.nickname() !== undefined);
  protected readonly form = inject(NonNullableFormBuilder).group({
    nickname: ['', lengthWithin(LIMITS.nickname)],
    acceptsTerms: [false, (control: AbstractControl) => Validators.requiredTrue(control)],
  });
  private readonly kept = inject(Drafts).keep(
    this.form,
    () => 'nickname',
    () => ({ nickname: this.nickname() ?? '', acceptsTerms: this.joined() }),
  );
  private readonly accepted = toSignal(this.form.controls.acceptsTerms.valueChanges);
  protected readonly tried = signal(false);
  protected readonly unaccepted = computed(() => this.tried() && !this.accepted());
  protected readonly save = submission(this.form, async (change) => {
    await this.store.save(change);
    await this.kept.discard();
    this.saved.emit();
  });

  constructor() {
    inject(DestroyRef).onDestroy(this.store.terms.watch());
  }
}
