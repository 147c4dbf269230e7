import { signal } from '@angular/core';
import type { FormGroup } from '@angular/forms';
import { problemOf } from './api-error';
import { Submission } from './submission';
import type { Versioned } from './versioned';

interface EditSteps<Saved, Values, Result> {
  /** The record as the form holds it. */
  valuesOf(saved: Saved): Values;
  read(saved: Saved): Promise<Versioned<Saved>>;
  add(values: Values): Promise<Result>;
  change(saved: Versioned<Saved>, changes: Partial<Values>, values: Values): Promise<Result>;
}

function differences<Values extends object>(before: Values, after: Values): Partial<Values> {
  const entries = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

/**
 * A form that adds a record or changes one. If a colleague saved first, nothing is written: their changes
 * are taken into the form beside this person's, and `clashes` holds what saving again would replace.
 */
export class Editing<Saved, Values extends object, Result = unknown> {
  readonly saved = signal<Versioned<Saved> | undefined>(undefined);
  readonly clashes = signal<Partial<Values> | undefined>(undefined);
  readonly save: Submission<Result>;

  constructor(
    private readonly form: FormGroup,
    private readonly steps: EditSteps<Saved, Values, Result>,
  ) {
    this.save = new Submission(() => this.write(), form);
  }

  start(saved: Versioned<Saved> | undefined): void {
    this.saved.set(saved);
    if (saved) this.form.patchValue(this.steps.valuesOf(saved.value));
  }

  private async write(): Promise<Result> {
    const saved = this.saved();
    const values = this.form.getRawValue() as Values;
    if (!saved) return this.steps.add(values);
    const before = this.steps.valuesOf(saved.value);
    try {
      return await this.steps.change(saved, differences(before, values), values);
    } catch (error) {
      if (problemOf(error)?.code === 'edited-meanwhile')
        this.merge(before, await this.steps.read(saved.value));
      throw error;
    }
  }

  private merge(before: Values, latest: Versioned<Saved>): void {
    const mine = differences(before, this.form.getRawValue() as Values);
    const theirs = differences(before, this.steps.valuesOf(latest.value));
    this.saved.set(latest);
    this.form.patchValue({ ...theirs, ...mine });
    const clashes = Object.entries(differences(mine, theirs)).filter(([name]) => name in mine);
    this.clashes.set(Object.fromEntries(clashes) as Partial<Values>);
  }
}
