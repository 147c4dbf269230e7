import { z } from 'zod';
import { LIMITS, MAX_PAGE_SIZE, TALLY_DAYS } from '../limits';
import { text } from './common';

export const SearchArea = z.enum(['faqs', 'forum', 'tv', 'places']);
export type SearchArea = z.infer<typeof SearchArea>;

export const EmptySearch = z.object({ area: SearchArea, query: text(LIMITS.search) });
export type EmptySearch = z.infer<typeof EmptySearch>;

export const EmptySearchCount = EmptySearch.extend({ count: z.int() });
export type EmptySearchCount = z.infer<typeof EmptySearchCount>;

export const TallyQuery = z.object({
  days: z.coerce.number().int().min(1).max(TALLY_DAYS).default(30).describe('Today and the days before it'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});
export type TallyQuery = z.infer<typeof TallyQuery>;
