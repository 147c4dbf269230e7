import { effect, inject } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { FormControl } from '@angular/forms';
import { Router } from '@angular/router';
import type { NewReport, ReportSubject } from '../../../shared/contract/reports';
import { LIMITS } from '../../../shared/limits';
import { lengthWithin } from '../../../shared/forms';
import { ReportsStore } from '../../../store/help/reports.store';

interface ReportForm {
  description: FormControl<string>;
  /** Hands the report over for sending, and shows it among the customer's reports. */
  submit(report: NewReport, subject: ReportSubject): Promise<void>;
}

/** What both forms share. The text is kept as a draft under `topic`. Call it in a field initialiser. */
export function reportForm(topic: () => string): ReportForm {
  const store = inject(ReportsStore);
  const router = inject(Router);
  const description = new FormControl('', {
    nonNullable: true,
    validators: lengthWithin(LIMITS.faultReport),
  });

  effect(() => {
    void store
      .draft(topic())
      .load()
      .then((draft) => {
        if (draft && description.pristine) description.setValue(draft);
      });
  });
  description.valueChanges.pipe(takeUntilDestroyed()).subscribe((text) => {
    const draft = store.draft(topic());
    void (text ? draft.set(text) : draft.clear());
  });

  return {
    description,
    async submit(report, subject) {
      if (!(await store.submit(report, subject))) return;
      description.reset();
      description.parent?.markAsUntouched();
      await router.navigate(['/help/status/reports'], { replaceUrl: true });
    },
  };
}
