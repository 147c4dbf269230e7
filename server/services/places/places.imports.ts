import { getCountries } from 'libphonenumber-js/max';
import { refined, text, timeZone, url } from '../imports/cells';
import type { Field } from '../imports/fields';
import type { ImportKind } from '../imports/kind';
import { hasOwnHolidays, knowsHolidays } from './holiday-areas';
import { placeKind } from './place-kind';
import { scheduler } from './shop-hours';
import { firstPhoneNumber } from './shop-phone';

const rules = text(1000, { multiline: true });

function weekday(...names: string[]): Field<string> & { optional: true } {
  return {
    type: rules,
    optional: true,
    aliases: names.flatMap((name) => [name, `${name} hours`, `hours ${name}`]),
  };
}

const WEEKDAYS = {
  monday: weekday('monday', 'mon', 'mo', 'montag'),
  tuesday: weekday('tuesday', 'tue', 'tues', 'tu', 'dienstag', 'di'),
  wednesday: weekday('wednesday', 'wed', 'we', 'mittwoch', 'mi'),
  thursday: weekday('thursday', 'thu', 'thur', 'thurs', 'th', 'donnerstag', 'do'),
  friday: weekday('friday', 'fri', 'fr', 'freitag'),
  saturday: weekday('saturday', 'sat', 'sa', 'samstag'),
  sunday: weekday('sunday', 'sun', 'su', 'sonntag', 'so'),
};
type Weekday = keyof typeof WEEKDAYS;
const WEEKDAY_NAMES = Object.keys(WEEKDAYS) as Weekday[];

/** A day's cell as a rule. Beside days that have hours, an empty one is closed. */
function dayRule(day: Weekday, cell: string | null): string {
  const times = (cell ?? '')
    .replace(/^[-–—x]?$/i, 'off')
    .replace(/^(?:open )?24 ?(?:h|hrs|hours|\/7)$/i, '00:00-24:00')
    .replace(/\s*(?:[;\n&/]|\band\b|\bund\b)\s*/g, ',');
  return `${day.charAt(0).toUpperCase()}${day.charAt(1)} ${times}`;
}

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const COUNTRY_CODES = new Map(
  getCountries().flatMap((code) => [
    [code, code] as const,
    [countryNames.of(code)?.toUpperCase(), code] as const,
  ]),
);

const shops = placeKind({
  name: 'shops',
  noun: ['shop', 'shops'],
  fields: {
    phone: {
      type: text(200, { multiline: true }),
      optional: true,
      anyColumn: true,
      aliases: ['contact:phone', 'phone number', 'telephone', 'tel', 'telefon', 'teléfono', 'contact:mobile'],
    },
    hours: {
      type: rules,
      optional: true,
      aliases: [
        'opening_hours',
        'opening times',
        'working hours',
        'business hours',
        'öffnungszeiten',
        'horaires',
        'horario',
      ],
    },
    ...WEEKDAYS,
    exceptions: {
      type: rules,
      optional: true,
      aliases: ['holidays', 'holiday hours', 'special hours', 'ausnahmen', 'feiertage'],
    },
    // Store locators write it as "GMT+01:00 Europe/Berlin".
    timeZone: {
      type: refined(text(), (zone, context) =>
        timeZone.parse(/\b[A-Za-z]+\/\S+$/.exec(zone)?.[0] ?? zone, context),
      ),
      optional: true,
      aliases: ['tz', 'zeitzone'],
    },
    // Only holidays depend on it, so a name that is not known is no reason to reject a shop.
    country: {
      type: refined(text(), (name) => COUNTRY_CODES.get(name.toUpperCase()) ?? null),
      optional: true,
      aliases: ['addr:country', 'country code'],
    },
    region: { type: text(), optional: true, aliases: ['addr:state', 'state', 'bundesland'] },
  },
  stored: {
    phone: ['phone'],
    hours: ['hours', ...WEEKDAY_NAMES],
    exceptions: ['exceptions'],
    timeZone: ['timeZone'],
    country: ['country'],
    region: ['region'],
  },
  notices: [
    { what: 'hours', columns: ['hours', 'exceptions', 'time_zone', 'country', 'region'] },
    { what: 'phone number', columns: ['phone'] },
  ],
  details({ context, operator, options }) {
    const schedule = scheduler(context.now());
    return (row, warn) => {
      const phone = row.phone === null ? null : (firstPhoneNumber(row.phone) ?? null);
      if (row.phone !== null && phone === null) warn('phone', 'is not a phone number, so none is shown');

      const area = { country: row.country ?? operator.country, region: row.region };
      const days = WEEKDAY_NAMES.filter((day) => row[day] !== null);
      let hours =
        row.hours ?? (days.length > 0 ? WEEKDAY_NAMES.map((day) => dayRule(day, row[day])).join('; ') : null);
      let { exceptions } = row;
      if (hours !== null && !schedule([hours], area)) {
        const day =
          row.hours === null
            ? days.find((name) => !schedule(['24/7', dayRule(name, row[name])], area))
            : undefined;
        warn(
          day ?? 'hours',
          `cannot be read, so the hours are shown as unknown. Write them as ${day ? '' : 'Mo-Fr '}09:00-18:00`,
        );
        hours = null;
      }
      if (exceptions !== null && !schedule([hours ?? '24/7', exceptions], area)) {
        warn('exceptions', 'cannot be read, so it is left out. Write it as Dec 24 09:00-13:00; PH off');
        exceptions = null;
      }
      if (/\bPH\b/.test(`${hours ?? ''} ${exceptions ?? ''}`)) {
        if (!knowsHolidays(area)) {
          warn(
            hours?.includes('PH') ? 'hours' : 'exceptions',
            `has a rule for public holidays, which are not known for ${area.country}. Add a region, or list the dates under exceptions`,
            'remark',
          );
        } else if (area.region !== null && !hasOwnHolidays(area)) {
          const remark = `has no known holidays of its own, so those of all ${area.country} apply. If it has some, give its ISO 3166-2 code`;
          warn('region', remark, 'remark');
        }
      }
      return {
        phone,
        hours,
        exceptions,
        timeZone: row.timeZone ?? options.timeZone ?? null,
        country: row.country,
        region: row.region,
      };
    };
  },
});

const hotspots = placeKind({
  name: 'hotspots',
  noun: ['hotspot', 'hotspots'],
  fields: {
    ssid: {
      type: text(100),
      optional: true,
      aliases: ['internet_access:ssid', 'wifi ssid', 'network name', 'wifi name'],
    },
    loginUrl: { type: url, optional: true, aliases: ['login page', 'portal url', 'captive portal'] },
  },
  stored: { ssid: ['ssid'], loginUrl: ['loginUrl'] },
  notices: [{ what: 'network name or login page', columns: ['ssid', 'login_url'] }],
  details:
    () =>
    ({ ssid, loginUrl }) => ({ ssid, loginUrl }),
});

export const placesImports: ImportKind[] = [shops, hotspots];
