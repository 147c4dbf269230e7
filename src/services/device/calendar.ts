import { inject, Injectable } from '@angular/core';
import { ReceivedFiles } from './received-files';

export interface Appointment {
  /** With the same id and a higher `sequence`, a calendar moves its entry and adds no second one. */
  id: string;
  sequence: number;
  summary: string;
  start: Date;
  end: Date;
}

/** Hands over a calendar file, which needs no permission to read the customer's calendar. */
@Injectable({ providedIn: 'root' })
export class Calendar {
  private readonly files = inject(ReceivedFiles);

  async add(appointment: Appointment): Promise<void> {
    const { ICalCalendar } = await import('ical-generator');
    const content = new ICalCalendar({ events: [appointment] }).toString();
    await this.files.open('appointment.ics', new Blob([content], { type: 'text/calendar' }));
  }
}
