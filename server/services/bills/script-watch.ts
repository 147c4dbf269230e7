import type { StatedBill } from '../../utils/exports/stated-bill';
import { undrawable } from '../../utils/pdf-scripts';
import { quote } from '../imports/problems';
import type { ImportRun } from '../imports/run';

/** Gives a check that tells staff, once for a file, of text that our PDF cannot print. */
export function scriptWatch({ warnings }: ImportRun): (row: number, text: string | StatedBill) => void {
  let hasWarned = false;
  return (row, subject) => {
    if (hasWarned) return;
    const texts =
      typeof subject === 'string' ? [subject] : (subject.lines ?? []).map(({ description }) => description);
    const text = texts.find(undrawable);
    if (text === undefined) return;
    hasWarned = true;
    warnings.remark(
      row,
      `Our PDF of a bill cannot print ${quote(undrawable(text) ?? '')} in ${quote(text)}, and later rows may have more. The app shows it, and so does an original invoice.`,
    );
  };
}
