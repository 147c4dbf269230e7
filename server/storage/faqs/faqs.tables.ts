import type { Language } from '../../../src/shared/contract/common';
import type { FaqCategory } from '../../../src/shared/contract/faqs';

export interface FaqsTables {
  faqs: {
    id: string;
    language: Language | 'all';
    category: FaqCategory;
    question: string;
    answer: string;
    link: string | null;
    linkLabel: string | null;
    /** The order that staff gave. Items without one follow, in the order of their `arrival`. */
    position: number | null;
    arrival: number;
  };
  faqVotes: { day: string; faqId: string; language: Language | 'all'; helped: number; notHelped: number };
}
