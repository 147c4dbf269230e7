import { inject, Injectable } from '@angular/core';
import { VisitsApi } from '../../services/api/visits.api';
import { Calendar } from '../../services/device/calendar';
import { BRAND } from '../../shared/brand';
import type { Visit } from '../../shared/contract/visits';
import { Translator } from '../../shared/i18n/translator';
import { VISIT } from '../../storage/keys/connections.keys';
import { Cache } from '../cache/cache';

@Injectable({ providedIn: 'root' })
export class VisitsStore {
  private readonly api = inject(VisitsApi);
  private readonly calendar = inject(Calendar);
  private readonly translator = inject(Translator);
  private readonly brand = inject(BRAND);

  readonly choices = inject(Cache).family(VISIT, (reportId) => this.api.choices(reportId));

  /** Books or moves the visit, or with null calls it off. */
  async set(reportId: string, slotId: string | null): Promise<void> {
    const choices = this.choices(reportId);
    try {
      await choices.set(await this.api.set(reportId, slotId));
    } catch (error) {
      // Someone else may have taken the slot, or only the reply was lost.
      await choices.reload();
      throw error;
    }
  }

  addToCalendar(reportId: string, { startsAt, endsAt, revision }: Visit): Promise<void> {
    return this.calendar.add({
      id: `visit-${reportId}@${this.brand.urlScheme}`,
      sequence: revision,
      summary: this.translator.t('repair.visit.entry', { id: reportId }),
      start: new Date(startsAt),
      end: new Date(endsAt),
    });
  }
}
