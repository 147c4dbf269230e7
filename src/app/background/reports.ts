import { inject } from '@angular/core';
import { ReportsStore } from '../../store/help/reports.store';

/** Once it exists, the store sends the reports that wait for a connection. */
export function startReports(): void {
  inject(ReportsStore);
}
