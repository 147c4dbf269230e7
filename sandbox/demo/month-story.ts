import type { SearchArea } from '../../src/shared/contract/searches';

export interface Neighbour {
  username: string;
  name: string;
  postcode: string;
  city: string;
  plan: string;
  /** In minor units, so that it suits any operator's currency. */
  price: number;
  /** Days ago, as are all the times in this file. */
  joined: number;
  paid: number;
}

/** Customers who only give the staff app something to show. */
export const NEIGHBOURS: Neighbour[] = [
  {
    username: 'k.ashgrove',
    name: 'Kerstin Ashgrove',
    postcode: '28195',
    city: 'Bremen',
    plan: 'Fibre 300',
    price: 3999,
    joined: 29,
    paid: 27,
  },
  {
    username: 'o.demirel',
    name: 'Okan Demirel',
    postcode: '34117',
    city: 'Kassel',
    plan: 'Fibre 100',
    price: 2999,
    joined: 29,
    paid: 22,
  },
  {
    username: 'w.falkenau',
    name: 'Wiebke Falkenau',
    postcode: '24103',
    city: 'Kiel',
    plan: 'Fibre 600',
    price: 4999,
    joined: 25,
    paid: 18,
  },
  {
    username: 'p.nakamura',
    name: 'Pia Nakamura',
    postcode: '99084',
    city: 'Erfurt',
    plan: 'Fibre 300',
    price: 3999,
    joined: 20,
    paid: 13,
  },
  {
    username: 'r.zielinski',
    name: 'Radek Zieliński',
    postcode: '18055',
    city: 'Rostock',
    plan: 'Fibre 1000',
    price: 6499,
    joined: 14,
    paid: 8,
  },
  {
    username: 'y.castellan',
    name: 'Yara Castellan',
    postcode: '54290',
    city: 'Trier',
    plan: 'Fibre 100',
    price: 2999,
    joined: 6,
    paid: 3,
  },
];

export interface Talk {
  username: string;
  began: number;
  topic: string;
  text: string;
  answer?: { afterMinutes: number; text: string; helped?: boolean };
}

export const TALKS: Talk[] = [
  {
    username: 'k.ashgrove',
    began: 26,
    topic: 'Wi-Fi in the garden',
    text: 'The signal ends at the kitchen door. What can I do?',
    answer: {
      afterMinutes: 190,
      text: 'A repeater halfway there usually does it. I have sent you one on loan.',
      helped: true,
    },
  },
  {
    username: 'o.demirel',
    began: 21,
    topic: 'Techniker kam nicht',
    text: 'Ich habe den ganzen Vormittag gewartet.',
    answer: {
      afterMinutes: 240,
      text: 'Das tut uns leid. Wir erstatten Ihnen einen Teil der Rechnung und kommen am Freitag.',
      helped: false,
    },
  },
  {
    username: 'w.falkenau',
    began: 17,
    topic: 'Rechnung auf Papier',
    text: 'Kann ich die Rechnung auch ausdrucken?',
    answer: { afterMinutes: 95, text: 'Ja, jede Rechnung gibt es in der App als PDF.', helped: true },
  },
  {
    username: 'p.nakamura',
    began: 12,
    topic: 'My own router',
    text: 'May I use my own router in place of yours?',
    answer: { afterMinutes: 70, text: 'Yes. Connect it to the fibre box and choose DHCP.', helped: true },
  },
  {
    username: 'o.demirel',
    began: 9,
    topic: 'Vertragsende',
    text: 'Wann endet meine Mindestlaufzeit?',
    answer: { afterMinutes: 42, text: 'Sie ist schon vorbei. Sie können monatlich kündigen.', helped: true },
  },
  {
    username: 'k.ashgrove',
    began: 4,
    topic: 'Returning the repeater',
    text: 'I have bought my own. Where do I send yours?',
    answer: { afterMinutes: 25, text: 'Any of our shops will take it back.' },
  },
  {
    username: 'r.zielinski',
    began: 0.8,
    topic: 'I think I paid twice',
    text: 'I paid in the app, and my standing order went out as well.',
  },
  {
    username: 'y.castellan',
    began: 0.1,
    topic: 'Anschluss im Ferienhaus',
    text: 'Kann ich einen zweiten Anschluss nur für den Sommer buchen?',
  },
];

export const REFUND = {
  username: 'o.demirel',
  when: 20,
  amount: 1000,
  reason: 'A missed appointment (made up)',
};
/** A transfer for a bill that was already paid in the app, which lists the bill for review. */
export const SECOND_PAYMENT = { username: 'r.zielinski', when: 2 };

/** For some of the FAQs in turn, whether each vote said that it helped. */
export const VOTES = [
  [false, false, false, true],
  [false, false, true],
  [false, true],
];

export const EMPTY_SEARCHES: [area: SearchArea, query: string, count: number][] = [
  ['faqs', 'glasfaser ausbau', 3],
  ['faqs', 'wifi calling', 2],
  ['tv', 'curling', 2],
  ['places', 'helgoland', 1],
];
