// Apart from the contract's schemas, so that the command and the staff app do without their library.

export interface ImportProgress {
  step: 'reading' | 'comparing' | 'publishing';
  /** How much of the file has been read, from 0 to 1. */
  read: number;
}

export const PROGRESS_TYPE = 'application/x-ndjson';

/** One line of a reply of that type. The last is the result or the problem. */
export type ImportEvent<Result> =
  { progress: ImportProgress } | { result: Result } | { problem: { code: string; detail: string } };
