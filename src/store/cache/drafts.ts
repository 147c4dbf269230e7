import { effect, inject, Injectable, untracked } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { FormGroup } from '@angular/forms';
import { FORM_DRAFT } from '../../storage/keys/drafts.keys';
import { memberKey } from '../../storage/storage-key';
import { SessionStore } from '../shell/session.store';
import { Persistence } from './persistence';

/** Where one form's unsent value is kept. */
export interface Draft<T> {
  load(): Promise<Partial<T> | undefined>;
  set(value: T): Promise<unknown>;
  clear(): Promise<unknown>;
}

export interface KeptForm {
  /** Forgets the draft and puts the form back to its start: after sending, or giving up. */
  discard(): Promise<void>;
}

type ValueOf<F extends FormGroup> = ReturnType<F['getRawValue']>;

/**
 * The one way to keep what a customer types, through an ended session and a restart. The whole value is
 * kept, so that a text never comes back beside other choices than it was written for.
 */
@Injectable({ providedIn: 'root' })
export class Drafts {
  private readonly persistence = inject(Persistence);
  private readonly epoch = inject(SessionStore).epoch;

  /**
   * Call it in a field initialiser. `where` gives the draft's name, or a place of its own. Both functions
   * may read signals; a later `initial` never replaces what was typed.
   */
  keep<F extends FormGroup>(
    form: F,
    where: () => string | Draft<ValueOf<F>>,
    initial: () => Partial<ValueOf<F>> | undefined = () => undefined,
  ): KeptForm {
    const draft = (): Draft<ValueOf<F>> => this.draftAt(where());

    effect((onCleanup) => {
      // One customer's words never show to the next.
      this.epoch();
      const kept = draft();
      let isCurrent = true;
      onCleanup(() => (isCurrent = false));
      untracked(() => {
        form.reset(initial());
        void kept.load().then((saved) => {
          if (!saved || !isCurrent || form.dirty) return;
          form.reset({ ...initial(), ...saved });
          form.markAsDirty();
        });
      });
    });
    effect(() => {
      const value = initial();
      if (form.pristine) untracked(() => form.reset(value));
    });
    form.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => {
      if (form.dirty) void draft().set(form.getRawValue() as ValueOf<F>);
    });

    return {
      discard: async () => {
        form.reset(initial());
        await draft().clear();
      },
    };
  }

  private draftAt<T>(where: string | Draft<T>): Draft<T> {
    if (typeof where !== 'string') return where;
    return this.persistence.value(memberKey(FORM_DRAFT, where), undefined) as Draft<T>;
  }
}
