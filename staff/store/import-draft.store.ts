import { computed, effect, inject, Injectable, linkedSignal, signal, untracked } from '@angular/core';
import type { ImportProgress } from '../../src/utils/import-progress';
import type {
  ImportKindInfo,
  ImportPreset,
  ImportPreview,
  ImportReading,
  ImportResult,
} from '../../src/shared/contract/imports';
import { csvLine } from '../../src/utils/csv';
import { ImportsApi, type ImportFlags, type Upload } from '../services/api/imports.api';
import { downloadCsv } from '../services/csv-download';
import { explain, problemOf } from '../shared/api-error';
import { IMPORTS } from '../shared/texts/imports.texts';
import type { Versioned } from '../shared/versioned';
import { NO_READING } from '../utils/import-reading';

export type { ImportFlags };

export interface Outcome {
  isDryRun: boolean;
  /** A refusal has one too, if the file's rows were read. */
  result?: ImportResult;
  failure?: string;
}

/** The file that is being imported. It outlives the screen, so that looking up a customer loses nothing. */
@Injectable({ providedIn: 'root' })
export class ImportDraftStore {
  private readonly api = inject(ImportsApi);
  private running?: AbortController;

  readonly file = signal<File | undefined>(undefined);
  readonly kind = signal<ImportKindInfo | undefined>(undefined, { equal: (a, b) => a?.name === b?.name });
  readonly reading = linkedSignal({ source: this.kind, computation: (): ImportReading => NO_READING });
  readonly preset = linkedSignal({
    source: this.kind,
    computation: (): Versioned<ImportPreset> | undefined => undefined,
  });
  /** Never carried over, since one of them removes what a file lacks. */
  readonly flags = linkedSignal({
    source: () => [this.file(), this.kind()],
    computation: (): ImportFlags => ({}),
  });

  private readonly toPreview = computed((): Upload | undefined => {
    const [file, kind] = [this.file(), this.kind()];
    return file && kind && { file, kind: kind.name, options: this.reading() };
  });
  private readonly upload = computed((): Upload | undefined => {
    const upload = this.toPreview();
    return upload && { ...upload, options: { ...upload.options, ...this.flags() } };
  });

  /** It stays while the same file is matched anew, so that the focus does. */
  readonly preview = linkedSignal({
    source: () => [this.file(), this.kind()],
    computation: (): ImportPreview | undefined => undefined,
  });
  readonly previewFailure = signal<string | undefined>(undefined);
  readonly isPreviewing = signal(false);

  readonly progress = signal<ImportProgress | 'sending' | undefined>(undefined);
  /** Any change drops it, so what is published is always what the dry run showed. */
  readonly outcome = linkedSignal({ source: this.upload, computation: (): Outcome | undefined => undefined });
  readonly mayPublish = computed(() => this.outcome()?.isDryRun === true && !this.outcome()?.failure);
  readonly isPublished = computed(() => this.outcome()?.isDryRun === false && !this.outcome()?.failure);

  constructor() {
    effect((onCleanup) => {
      const upload = this.kind()?.fields.length ? this.toPreview() : undefined;
      const outdated = new AbortController();
      onCleanup(() => outdated.abort());
      untracked(() => void this.loadPreview(upload, outdated.signal));
    });
    addEventListener('beforeunload', (event) => this.progress() && event.preventDefault());
  }

  async usePreset(name: string | undefined): Promise<void> {
    const kind = this.kind();
    const preset = kind && name ? await this.api.preset(kind.name, name) : undefined;
    if (kind !== this.kind() || this.progress()) return;
    this.preset.set(preset);
    const { kind: _kind, name: _name, updatedAt: _at, updatedBy: _by, ...reading } = preset?.value ?? {};
    this.reading.set({ ...NO_READING, ...reading });
  }

  async savePreset(name: string): Promise<void> {
    const [kind, opened] = [this.kind()?.name ?? '', this.preset()];
    await this.api.savePreset(
      kind,
      name,
      this.reading(),
      opened?.value.name === name ? opened.version : undefined,
    );
    this.preset.set(await this.api.preset(kind, name));
  }

  async removePreset(preset: Versioned<ImportPreset>): Promise<void> {
    await this.api.removePreset(preset);
    this.preset.set(undefined);
  }

  /** Never rejects: what went wrong is the outcome. */
  async run({ isDryRun }: { isDryRun: boolean }): Promise<void> {
    const upload = this.upload();
    if (!upload || this.progress()) return;
    const { signal } = (this.running = new AbortController());
    this.outcome.set(undefined);
    this.progress.set('sending');
    const options = { ...upload.options, dryRun: isDryRun };
    const outcome = await this.api
      .run({ ...upload, options }, { signal, onProgress: (progress) => this.progress.set(progress) })
      .then(
        (result): Outcome => ({ isDryRun, result }),
        (error: unknown) => failed(error, isDryRun),
      );
    if (upload === this.upload() && !(isDryRun && signal.aborted)) this.outcome.set(outcome);
    this.progress.set(undefined);
  }

  stop(): void {
    this.running?.abort();
  }

  exportRowNotes({ rejected, warnings }: ImportResult): void {
    downloadCsv(`${this.kind()?.name}-row-notes`, [
      csvLine(['row', 'outcome', 'reason']),
      ...rejected.map(({ row, reason }) => csvLine([row, 'rejected', reason])),
      ...warnings.map(({ row, reason }) => csvLine([row, 'warning', reason])),
    ]);
  }

  private async loadPreview(upload: Upload | undefined, outdated: AbortSignal): Promise<void> {
    this.previewFailure.set(undefined);
    this.isPreviewing.set(upload !== undefined);
    if (!upload) return;
    try {
      const preview = await this.api.preview(upload, outdated);
      if (!outdated.aborted) this.preview.set(preview);
    } catch (error) {
      if (!outdated.aborted) this.previewFailure.set(explain(error));
    }
    if (!outdated.aborted) this.isPreviewing.set(false);
  }
}

function failed(error: unknown, isDryRun: boolean): Outcome {
  const problem = problemOf(error);
  if (!problem) return { isDryRun, failure: isDryRun ? IMPORTS.notSent : IMPORTS.brokeOff };
  return {
    isDryRun,
    failure: explain(error),
    result: 'rejected' in problem ? (problem as unknown as ImportResult) : undefined,
  };
}
