import type { Language } from '../../src/shared/contract/common';
import type { FaqCategory } from '../../src/shared/contract/faqs';

/** A record of `/records/{kind}`: the columns of that kind's files, and the key that names it in a URL. */
export interface ContentRecord {
  key: string;
  [field: string]: string | number | boolean | null;
}

export interface FaqRecord extends ContentRecord {
  id: string;
  language: Language | 'all';
  category: FaqCategory;
  question: string;
  answer: string;
  position: number | null;
}

export interface PlaceRecord extends ContentRecord {
  name: string;
  address: string | null;
  city: string | null;
  lat: number;
  lng: number;
}

export interface ServiceRecord extends ContentRecord {
  code: string;
  kind: 'fixed' | 'mobile' | 'internet' | 'tv';
  name: string;
  description: string;
  monthlyPrice: string;
  onSale: boolean;
}

export interface FilmRecord extends ContentRecord {
  title: string;
  posterUrl: string | null;
  synopsis: string | null;
  availableFrom: string;
  price: string | null;
}

export type ContentKind = 'faqs' | 'shops' | 'hotspots' | 'services' | 'movies' | 'contests';
export type RecordFields = Record<string, string | null>;
