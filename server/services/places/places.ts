import { setImmediate as nextTurn } from 'node:timers/promises';
import type { List } from '../../../src/shared/contract/common';
import type { Hotspot, Shop } from '../../../src/shared/contract/places';
import { fold } from '../../../src/utils/fold';
import { selectHotspots, selectShops } from '../../storage/places/places.queries';
import type { PlaceRow } from '../../storage/places/places.tables';
import { found } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { scheduler } from './shop-hours';
import { firstPhoneNumber } from './shop-phone';

const SHOPS_PER_TURN = 20;

/** Gives every spelling of a city the best one in use: mixed case if there is one, then the commonest. */
function placeShower(rows: readonly PlaceRow[]): (row: PlaceRow) => Omit<Hotspot, 'ssid' | 'loginUrl'> {
  const uses = new Map<string, number>();
  for (const { city } of rows) uses.set(city, (uses.get(city) ?? 0) + 1);
  const isMixed = (city: string): number =>
    Number(city !== city.toUpperCase() && city !== city.toLowerCase());
  const worstFirst = [...uses]
    .sort(([a, aUses], [b, bUses]) => isMixed(a) - isMixed(b) || aUses - bUses)
    .map(([city]) => city);
  const best = new Map(worstFirst.map((city) => [fold(city), city]));
  const spellings = new Map(worstFirst.map((city) => [city, best.get(fold(city))]));
  return ({ id, name, city, address, lat, lng }) => ({
    id,
    name,
    city: spellings.get(city) ?? city,
    address: address ?? '',
    lat,
    lng,
  });
}

/** The result depends on the day, since exceptions are worked out from today on. */
export async function listShops({ db, operator, now }: Context): Promise<List<Shop>> {
  const rows = await selectShops(db);
  const show = placeShower(rows);
  const schedule = scheduler(now());
  const items: Shop[] = [];
  for (const row of rows) {
    const area = { country: row.country ?? operator.country, region: row.region };
    const hours = row.hours === null ? undefined : schedule([row.hours, row.exceptions], area);
    items.push({
      ...show(row),
      // Read again, since earlier versions stored some numbers in a form that dials wrongly.
      phone: firstPhoneNumber(row.phone ?? '') ?? '',
      timeZone: row.timeZone ?? operator.timeZone,
      exceptions: [],
      ...hours,
    });
    if (items.length % SHOPS_PER_TURN === 0) await nextTurn();
  }
  return { items };
}

export async function listHotspots({ db, operator }: Context): Promise<List<Hotspot>> {
  const hotspots = found(operator.hotspots);
  const rows = await selectHotspots(db);
  const show = placeShower(rows);
  return {
    items: rows.map((row) => ({
      ...show(row),
      ssid: row.ssid ?? hotspots.ssid,
      loginUrl: row.loginUrl ?? hotspots.loginUrl,
    })),
  };
}
