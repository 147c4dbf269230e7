import { importFile, importRecords } from '../../server/cli/import-client';
import { addDays, dayOf } from '../../src/utils/dates';
import type { Seed } from './seed';
import { DEMO_FILMS } from './tv/films';
import { DEMO_CHANNELS } from './tv/line-up';
import { demoListings } from './tv/listings';
import { drawLogo, drawPoster } from './tv/pictures';

export const seedTv: Seed = async ({ admin, operator, now }) => {
  const today = dayOf(now.getTime(), operator.timeZone);
  const channels = DEMO_CHANNELS.map(({ id, number, name, word, mark, colours }) => ({
    id,
    number,
    name,
    logoUrl: drawLogo(word, mark, colours),
  }));
  const movies = DEMO_FILMS.map(({ lines, synopsis, scene, palette, daysFromToday }, index) => ({
    id: `ppv-${index + 1}`,
    title: lines.join(' '),
    posterUrl: drawPoster(lines, scene, palette),
    synopsis,
    availableFrom: addDays(today, daysFromToday),
    price: daysFromToday > -20 ? '5.99' : '3.99',
    watchUrl: `https://tv.auroria.example/films/ppv-${index + 1}`,
  }));
  await importRecords(admin, 'channels', channels);
  await importFile(admin, 'listings', demoListings(now, operator.timeZone));
  await importRecords(admin, 'movies', movies);
};
