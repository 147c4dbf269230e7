import { inject } from '@angular/core';
import { FormControl, type FormGroup } from '@angular/forms';
import { Router } from '@angular/router';
import type { NewReport, ReportSubject } from '../../../shared/contract/reports';
import { lengthWithin } from '../../../shared/forms';
import { LIMITS } from '../../../shared/limits';
import { Drafts } from '../../../store/cache/drafts';
import type { KeptFile } from '../../../store/help/report-attachments';
import { ReportsStore } from '../../../store/help/reports.store';

type Content = Record<'description', FormControl<string>> & Record<'files', FormControl<KeptFile[]>>;

/** The fields that every report has. */
export function reportControls(): Content {
  return {
    description: new FormControl('', { nonNullable: true, validators: lengthWithin(LIMITS.faultReport) }),
    files: new FormControl<KeptFile[]>([], { nonNullable: true }),
  };
}

/**
 * Keeps the form as a draft under `name`. Gives the function that hands its report over for sending, and shows
 * it among the customer's reports. Call it in a field initialiser.
 */
export function reportForm<F extends FormGroup & { controls: Content }>(
  form: F,
  name: () => string,
  initial?: () => Partial<ReturnType<F['getRawValue']>>,
): (report: NewReport, subject: ReportSubject) => Promise<void> {
  const store = inject(ReportsStore);
  const router = inject(Router);
  const kept = inject(Drafts).keep(form, () => store.draft(name()), initial);
  return async (report, subject) => {
    if (!(await store.submit(report, subject, form.controls.files.value))) return;
    await kept.discard();
    await router.navigate(['/help/status/reports'], { replaceUrl: true });
  };
}
