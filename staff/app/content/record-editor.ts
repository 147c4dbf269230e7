import { inject, Injectable } from '@angular/core';
import type { Point } from '../../../src/utils/distance';
import type { ContentKind } from '../../shared/records';
import { ADD } from '../../shared/texts/content.texts';
import { Dialogs, type DialogOptions } from '../../shared/ui/dialogs';
import { RecordsStore } from '../../store/records.store';
import { RecordDialog, type Typed } from './record-dialog';

/** These have a preview or a map beside their fields. */
const WIDE: ContentKind[] = ['faqs', 'shops', 'hotspots'];

function optionsFor(kind: ContentKind, label: string): DialogOptions {
  return { label, size: WIDE.includes(kind) ? 'wide' : undefined };
}

/** Opens the form of a record. A tab provides it, beside its `RecordsStore`. */
@Injectable()
export class RecordEditor {
  private readonly dialogs = inject(Dialogs);
  private readonly store = inject<RecordsStore>(RecordsStore);

  async add(
    kind: ContentKind,
    start: { heading?: string; draft?: Typed; around?: readonly Point[] } = {},
  ): Promise<void> {
    const inputs = { store: this.store, kind, heading: ADD[kind], ...start };
    await this.dialogs.open(RecordDialog, inputs, optionsFor(kind, ADD[kind]));
  }

  async edit(kind: ContentKind, key: string, heading: string): Promise<void> {
    const record = await this.dialogs.attempt(this.store.read(kind, key));
    if (record)
      await this.dialogs.open(
        RecordDialog,
        { store: this.store, kind, heading, record },
        optionsFor(kind, heading),
      );
  }
}
