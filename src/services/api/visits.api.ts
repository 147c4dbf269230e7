import { inject, Injectable } from '@angular/core';
import type { VisitChoices } from '../../shared/contract/visits';
import { ApiClient } from './api-client';

const pathOf = (reportId: string): string => `/reports/${encodeURIComponent(reportId)}/visit`;

@Injectable({ providedIn: 'root' })
export class VisitsApi {
  private readonly api = inject(ApiClient);

  choices(reportId: string): Promise<VisitChoices> {
    return this.api.get(pathOf(reportId));
  }

  set(reportId: string, slotId: string | null): Promise<VisitChoices> {
    return slotId === null ? this.api.delete(pathOf(reportId)) : this.api.put(pathOf(reportId), { slotId });
  }
}
