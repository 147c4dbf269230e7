import { z } from 'zod';
import { Day, Id } from './common';

/** A close at or before the open runs past midnight. `24:00` is the end of the day. */
export const OpenSpan = z.object({
  open: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  close: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/),
});
export type OpenSpan = z.infer<typeof OpenSpan>;

/** Weekday 0 is Sunday. A day may have several rows, and is closed when it has none. */
const HoursRow = OpenSpan.extend({ weekday: z.int().min(0).max(6) });

/** Replaces the spans that begin on that date. No spans means closed. */
const HoursException = z.object({ date: Day, hours: z.array(OpenSpan) });

const Place = z.object({
  id: Id,
  name: z.string(),
  city: z.string(),
  address: z.string().describe('Empty when unknown'),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const Shop = Place.extend({
  phone: z.string().describe('One number, as people write it. Empty when unknown'),
  timeZone: z.string().describe('The IANA zone in which the hours are given'),
  hours: z.array(HoursRow).optional().describe('Absent when unknown, which is not the same as closed'),
  exceptions: z.array(HoursException).describe('Holidays and other departures in the coming weeks, by date'),
});
export type Shop = z.infer<typeof Shop>;

export const Hotspot = Place.extend({ ssid: z.string(), loginUrl: z.string() });
export type Hotspot = z.infer<typeof Hotspot>;

export interface Places {
  shops: Shop;
  hotspots: Hotspot;
}
export type PlaceKind = keyof Places;
export type AnyPlace = Places[PlaceKind];
