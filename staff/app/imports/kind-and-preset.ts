import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { ImportPreset } from '../../../src/shared/contract/imports';
import { COMMON } from '../../shared/texts/common.texts';
import { IMPORTS, kindLabel } from '../../shared/texts/imports.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Field } from '../../shared/ui/field';
import type { Versioned } from '../../shared/versioned';
import { ImportDraftStore } from '../../store/import-draft.store';
import { ImportsStore } from '../../store/imports.store';
import { boundControl } from './bound-control';
import { PresetDialog } from './preset-dialog';

@Component({
  selector: 'staff-kind-and-preset',
  imports: [Field, IonButton],
  template: `
    <staff-field [control]="kind" [label]="t.kind" [choices]="kinds()" />
    @if (draft.kind()) {
      <staff-field [control]="preset" [label]="t.preset" [choices]="presets()" />
      <ion-button fill="outline" (click)="save()">{{ t.savePreset }}</ion-button>
      @if (draft.preset(); as opened) {
        <ion-button fill="clear" color="danger" (click)="remove(opened)">{{ t.removePreset }}</ion-button>
      }
    }
  `,
  styles: `
    :host > staff-field {
      flex: none;
      width: 11rem;
    }
  `,
  host: { class: 'filters' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class KindAndPreset {
  private readonly store = inject(ImportsStore);
  private readonly dialogs = inject(Dialogs);

  protected readonly draft = inject(ImportDraftStore);
  protected readonly t = IMPORTS;
  private readonly presetNames = computed(() =>
    this.store.presets
      .items()
      .filter(({ kind }) => kind === this.draft.kind()?.name)
      .map(({ name }) => name),
  );
  protected readonly kinds = computed(() =>
    this.store.kinds.items().map(({ name }) => ({ value: name, label: kindLabel(name) })),
  );
  protected readonly presets = computed(() => [
    { value: '', label: IMPORTS.noPreset },
    ...this.presetNames().map((name) => ({ value: name, label: name })),
  ]);
  protected readonly kind = boundControl(
    () => this.draft.kind()?.name,
    (wanted) => this.draft.kind.set(this.store.kinds.items().find(({ name }) => name === wanted)),
  );
  protected readonly preset = boundControl(
    () => this.draft.preset()?.value.name,
    (name) => void this.open(name),
  );

  protected async save(): Promise<void> {
    const saved = await this.dialogs.open(PresetDialog, {}, { label: IMPORTS.savePreset });
    await this.store.presets.reload();
    if (saved) await this.dialogs.toast(COMMON.saved);
  }

  protected async remove(preset: Versioned<ImportPreset>): Promise<void> {
    await this.dialogs.confirm({
      heading: IMPORTS.removePreset,
      effects: [IMPORTS.removePresetEffect(preset.value.name)],
      confirmLabel: COMMON.remove,
      danger: true,
      run: this.store.presets.after(() => this.draft.removePreset(preset)),
    });
  }

  private async open(name: string): Promise<void> {
    await this.dialogs.attempt(this.draft.usePreset(name));
    // After a failure, the list must not claim a preset that is not in use.
    this.preset.setValue(this.draft.preset()?.value.name ?? '', { emitEvent: false });
  }
}
