import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder, Validators } from '@angular/forms';
import { ApiError, problemOf } from '../../shared/api-error';
import { Submission } from '../../shared/submission';
import { IMPORTS } from '../../shared/texts/imports.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import { ImportDraftStore } from '../../store/import-draft.store';

/** The server asks for the version of a preset that exists, which we have only if it was opened. */
function asTakenName(error: unknown): never {
  const problem = problemOf(error);
  if (problem?.code !== 'version-needed') throw error;
  throw new ApiError({
    ...problem,
    errors: [{ field: 'name', code: 'taken', message: IMPORTS.presetTaken }],
  });
}

@Component({
  selector: 'staff-preset-dialog',
  imports: [Dialog, Field],
  template: `
    <staff-dialog [heading]="t.savePreset" [submission]="save">
      <staff-field [control]="form.controls.name" [label]="t.presetName" [hint]="t.presetHint" />
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PresetDialog {
  private readonly draft = inject(ImportDraftStore);

  protected readonly t = IMPORTS;
  protected readonly form = inject(NonNullableFormBuilder).group({
    name: [this.draft.preset()?.value.name ?? '', [Validators.required, Validators.pattern(/[\p{L}\p{N}]/u)]],
  });
  protected readonly save = new Submission(
    () => this.draft.savePreset(this.form.getRawValue().name.trim()).catch(asTakenName),
    this.form,
  );
}
