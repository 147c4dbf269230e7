import { after, HOUR } from '../../server/utils/durations';
import type { NewNotice } from '../../src/shared/contract/status';
import { addDays, dayOf, startOfDay } from '../../src/utils/dates';
import type { Seed } from './seed';

export const seedStatus: Seed = async ({ admin, operator: { timeZone }, now }) => {
  const night = new Date(startOfDay(addDays(dayOf(now.getTime(), timeZone), 3), timeZone));
  const outage: NewNotice = {
    kind: 'outage',
    title: { en: 'Damaged fibre cable', de: 'Glasfaserkabel beschädigt' },
    body: {
      en: 'Road works have cut a cable, and our engineers are on site. There is no need to restart your router. (A made-up outage.)',
      de: 'Bei Straßenarbeiten wurde ein Kabel durchtrennt. Unsere Technik ist vor Ort. Sie müssen Ihren Router nicht neu starten. (Eine erfundene Störung.)',
    },
    services: ['internet', 'tv'],
    areas: ['Hamburg-Altona', '22765', '22767'],
    startsAt: after(now, -2 * HOUR).toISOString(),
    endsAt: after(now, 5 * HOUR).toISOString(),
  };
  const work: NewNotice = {
    kind: 'planned',
    title: { en: 'Mast upgrade at night', de: 'Nächtlicher Ausbau eines Funkmasts' },
    body: {
      en: 'Calls and mobile data may drop for a few minutes at a time. (Made-up work.)',
      de: 'Anrufe und mobile Daten können für einige Minuten ausfallen. (Erfundene Arbeiten.)',
    },
    services: ['mobile'],
    areas: ['Leipzig'],
    startsAt: after(night, HOUR).toISOString(),
    endsAt: after(night, 5 * HOUR).toISOString(),
  };
  await admin.put('/notices/demo-outage', outage);
  await admin.put('/notices/demo-work', work);
};
