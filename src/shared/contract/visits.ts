import { z } from 'zod';
import { Id, Instant, text } from './common';

export const Slot = z.object({ id: Id, startsAt: Instant, endsAt: Instant });
export type Slot = z.infer<typeof Slot>;

export const SlotOffer = z
  .strictObject({
    startsAt: Instant,
    endsAt: Instant,
    places: z
      .int()
      .min(0)
      .max(10_000)
      .describe('How many visits it holds, with those booked. 0 stops further bookings'),
    postcodes: z
      .array(text({ min: 1, max: 12 }))
      .max(500)
      .default([])
      .describe('Whole, or their beginnings. None means everywhere'),
  })
  .refine(({ startsAt, endsAt }) => Date.parse(endsAt) > Date.parse(startsAt), {
    path: ['endsAt'],
    error: 'A slot must end after it starts.',
  });
export type SlotOffer = z.infer<typeof SlotOffer>;

export const OfferedSlot = Slot.extend({ places: z.int(), booked: z.int() });
export type OfferedSlot = z.infer<typeof OfferedSlot>;

export const Visit = Slot.extend({ revision: z.int().describe('Rises with each change') });
export type Visit = z.infer<typeof Visit>;

export const VisitChoices = z.object({
  visit: Visit.optional().describe('The slot that is booked, until it is over'),
  slots: z.array(Slot).describe('The earliest free ones, for an open report of a fault on a fixed line'),
});
export type VisitChoices = z.infer<typeof VisitChoices>;

export const Booking = z.object({ slotId: Id });
