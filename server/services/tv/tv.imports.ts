import { WebUrl } from '../../../src/shared/contract/common';
import { feedChannelRules, findOrphanedChannel, isCovered, keepIds } from '../../storage/tv/listings-import';
import { day, identifier, integer, money, refined, text, url } from '../imports/cells';
import type { ImportKind } from '../imports/kind';
import { ImportRefused, Invalid, quote } from '../imports/problems';
import { tableKind } from '../imports/table-kind';
import { GUIDE_CONTENT, keepSpareNumbers, MOVIES_CONTENT } from './catalogue';
import { PROGRAMME_COLUMNS, stageListings } from './xmltv/stage';

const EMBEDDED_PICTURE = /^data:image\/(png|jpeg|webp|svg\+xml);base64,[A-Za-z0-9+/]+=*$/;
/** An embedded picture travels with every copy of its list. */
const MAX_PICTURE_LENGTH = 16_000;

const picture = refined(text(MAX_PICTURE_LENGTH), (address) =>
  EMBEDDED_PICTURE.test(address) || WebUrl.safeParse(address).success
    ? address
    : new Invalid('is not the address of a picture. Write it in full, from https://'),
);

const channels = tableKind({
  name: 'channels',
  scope: 'content',
  table: 'channels',
  noun: ['channel', 'channels'],
  content: [GUIDE_CONTENT],
  key: ['id'],
  fields: {
    id: { type: identifier(), aliases: ['channel id', 'xmltv id', 'tvg-id', 'epg id'] },
    number: {
      type: integer({ min: 0, max: 99_999 }),
      optional: true,
      aliases: ['channel number', 'no', 'lcn', 'tvg-chno', 'position', 'nummer', 'programmplatz'],
    },
    name: { type: text(), aliases: ['channel name', 'display name', 'channel', 'tvg-name', 'sender'] },
    logoUrl: { type: picture, optional: true, aliases: ['logo', 'icon', 'tvg-logo', 'image'] },
  },
  notices: [
    { what: 'number', columns: ['number'] },
    { what: 'name or logo', columns: ['name', 'logo_url'] },
  ],
  afterChange: (trx, _keys, { operator }) => keepSpareNumbers(trx, operator),
});

const movies = tableKind({
  name: 'movies',
  scope: 'content',
  table: 'movies',
  noun: ['film', 'films'],
  content: [MOVIES_CONTENT],
  key: ['id'],
  fields: {
    id: { type: identifier(), optional: true, aliases: ['movie id', 'film id', 'asset id'] },
    title: { type: text(), aliases: ['name', 'movie', 'film', 'titel'] },
    posterUrl: { type: picture, optional: true, aliases: ['poster', 'image', 'cover', 'plakat'] },
    synopsis: {
      type: text(5000, { multiline: true }),
      optional: true,
      aliases: ['description', 'summary', 'plot', 'overview', 'beschreibung', 'inhalt'],
    },
    availableFrom: {
      type: day,
      aliases: ['available', 'from', 'release date', 'start date', 'verfügbar ab'],
    },
    price: { type: money({ negative: false }), optional: true, aliases: ['rental price', 'cost', 'preis'] },
    watchUrl: { type: url, optional: true, aliases: ['watch link', 'order url', 'stream url'] },
  },
  refine(row) {
    row.id ??= row.title;
    return undefined;
  },
});

export const listings: ImportKind = {
  name: 'listings',
  scope: 'content',
  content: [GUIDE_CONTENT],
  targets: [
    {
      table: 'feed_channels',
      noun: ['channel', 'channels'],
      key: ['id'],
      columns: ['number', 'name', 'logo_url'],
      ...feedChannelRules,
      isSupporting: true,
      expires: true,
    },
    {
      table: 'listing_spans',
      noun: ['span', 'spans'],
      key: ['channel_id', 'covered_from'],
      columns: ['covered_to'],
      shared: ['covered_to'],
      isSupporting: true,
      expires: true,
    },
    {
      table: 'programmes',
      noun: ['programme', 'programmes'],
      key: ['id'],
      columns: Object.keys(PROGRAMME_COLUMNS),
      notices: [{ what: 'start time', columns: ['starts_at'] }],
      covers: isCovered,
      expires: true,
    },
  ],
  undoDepth: 10,
  stage: stageListings,
  match: (trx, { staging, context }) => keepIds(trx, staging, context.now()),
  async afterChange(trx, _keys, { operator }) {
    const orphan = await findOrphanedChannel(trx);
    if (orphan === undefined) return keepSpareNumbers(trx, operator);
    throw new ImportRefused(
      `A later import has programmes on the channel ${quote(orphan)}. Undo that import first.`,
      'conflict',
    );
  },
};

export const tvImports: ImportKind[] = [channels, listings, movies];
