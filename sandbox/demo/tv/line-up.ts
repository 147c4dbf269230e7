/** Every channel, programme, team and film here is made up. */

export interface Show {
  title: string;
  minutes: number;
  category: string;
  description: string;
  /** Subtitles, taken in turn. */
  episodes?: readonly string[];
}

export type Mark = 'rings' | 'bars' | 'play' | 'star' | 'peak' | 'wave' | 'dots' | 'bolt';

export interface DemoChannel {
  id: string;
  number: number;
  name: string;
  /** The word on its logo. */
  word: string;
  mark: Mark;
  colours: readonly [string, string];
  daytime: readonly Show[];
  evening: readonly Show[];
}

function shows(category: string, ...rows: [string, number, string, string[]?][]): Show[] {
  return rows.map(([title, minutes, description, episodes]) => ({
    title,
    minutes,
    category,
    description,
    episodes,
  }));
}

const NEWS = shows(
  'News',
  ['Newsroom', 30, 'The main stories at home and abroad, then the weather.'],
  ['Market Report', 30, 'Prices, pay and the companies behind the headlines.'],
  ['The World This Hour', 60, 'Correspondents on five continents explain what has changed since yesterday.'],
  ['Your Region', 30, 'Reports from the town halls, roads and schools near you.'],
);
const AFFAIRS = shows(
  'Current affairs',
  ['The Long Interview', 45, 'One guest, one table and no notes.'],
  [
    'Follow the Money',
    45,
    'Reporters trace one ordinary purchase back to where it began.',
    ['Coffee', 'Rent', 'Train Tickets', 'Trainers'],
  ],
  ['Open Floor', 60, 'An audience puts the questions of the week to those who decide.'],
);
const DAYTIME = shows(
  'Lifestyle',
  ['A House by the Water', 60, 'A couple with a small budget views three homes on the coast.'],
  ['Attic Fortunes', 45, 'Valuers go through one family’s boxes before the auction.'],
  [
    'The Repair Van',
    45,
    'A travelling workshop mends what a village could not throw away.',
    ['The Music Box', 'A Tandem', 'Grandfather’s Radio'],
  ],
  ['Small Gardens', 30, 'What to sow, prune and leave alone on a balcony or in a yard.'],
);
const QUIZ = shows(
  'Entertainment',
  ['Last Word', 30, 'Four players, seven letters and a clock that only gets faster.'],
  ['Double or Nothing', 60, 'The quiz in which every right answer can be staked on the next.'],
  ['The Late Table', 45, 'Talk and live music, with guests who stay for the whole show.'],
);
const DRAMA = shows(
  'Drama',
  [
    'Harbour Police',
    60,
    'Inspector Mara Lindqvist works the docks of a city that would rather she did not.',
    ['Low Tide', 'The Pilot’s Boat', 'Container 41', 'Fog Signal', 'Dry Dock'],
  ],
  [
    'Night Ward',
    60,
    'Twelve hours with the smallest team in the county’s busiest hospital.',
    ['Handover', 'Bed Nine', 'Power Cut', 'The Locum'],
  ],
  [
    'The Glassmakers',
    45,
    'Three sisters inherit a furnace, a debt and a secret recipe in 1890s Bohemia.',
    ['The Will', 'Cobalt', 'The Vienna Order'],
  ],
  ['Linden Street', 30, 'Life, love and parking disputes at numbers 1 to 24.'],
);
const COMEDY = shows(
  'Comedy',
  [
    'Flat 4B',
    30,
    'Three strangers share a lease and one working key.',
    ['The Deposit', 'Quiet Hours', 'The Plant', 'A Guest'],
  ],
  [
    'Lost Property',
    30,
    'The staff of a railway’s least important office take their work very seriously.',
    ['The Tuba', 'Umbrellas', 'Audit Day'],
  ],
  ['Live at the Boiler Room', 45, 'Three stand-ups, fifteen minutes each.'],
);
const FILMS = shows(
  'Film',
  [
    'The Ferryman’s Daughter',
    105,
    'A river crossing is to close, and the woman who runs it has one summer to save it.',
  ],
  ['Eleven Minutes to Lisbon', 120, 'A courier wakes on a night train with the wrong suitcase.'],
  ['A Winter in Trieste', 105, 'Two translators fall out over a love letter that neither of them wrote.'],
  ['Red Dust Road', 90, 'A retired marshal escorts a schoolteacher across the salt flats.'],
  ['The Understudy', 105, 'Opening night, a missing star and an actor who has waited nineteen years.'],
  ['Cold Orbit', 120, 'The relief crew reaches the station and finds the table laid for them.'],
  ['Uncle Otto’s Circus', 90, 'An accountant inherits a tent, two goats and forty creditors.'],
);
const NATURE = shows(
  'Documentary',
  [
    'Wild Rivers',
    60,
    'From spring to sea with the animals that live on one river.',
    ['The Danube', 'The Okavango', 'The Yukon', 'The Mekong'],
  ],
  [
    'Life After Dark',
    45,
    'Low-light cameras follow one forest through one night.',
    ['Owls', 'Badgers', 'Moths'],
  ],
  ['The Deep Shelf', 60, 'A submersible maps the edge of the continent.'],
  ['A Year on the Moor', 30, 'The seasons, as a shepherd sees them.'],
);
const KNOWLEDGE = shows(
  'Documentary',
  [
    'How It Stands Up',
    45,
    'Engineers take a famous structure apart, on paper.',
    ['Bridges', 'Domes', 'Dams', 'Towers'],
  ],
  [
    'Lost Cities',
    60,
    'What new surveys have found under fields, sand and jungle.',
    ['Under the Sand', 'The Lake Town', 'The Salt Road'],
  ],
  ['The Sky Tonight', 30, 'What to look for this week, with or without a telescope.'],
  ['Great Railway Nights', 45, 'Across a continent by sleeper train.'],
);
const CHILDREN = shows(
  'Children',
  [
    'Pip and the Lighthouse',
    15,
    'A small puffin helps to keep a big light burning.',
    ['The Storm', 'A Visitor', 'Lost Boots'],
  ],
  [
    'Robot School',
    30,
    'Bolt is the only pupil who needs charging at break.',
    ['Sports Day', 'The Update', 'Show and Tell'],
  ],
  ['Make It!', 30, 'Things to build from what is in the recycling.'],
  ['The Dragon Next Door', 45, 'Nobody else seems to have noticed the new neighbour.'],
);
const FOOD = shows(
  'Food',
  ['One Pan', 30, 'Supper for four, with one thing to wash up.', ['Lentils', 'Friday Fish', 'Dumplings']],
  ['Market Kitchens', 45, 'A cook shops and eats through one city’s market.', ['Palermo', 'Porto', 'Riga']],
  ['The Bread Trial', 60, 'Ten home bakers, one oven each, and a judge who listens to crusts.'],
);
const MUSIC = shows(
  'Music',
  ['The Top Twenty', 60, 'This week’s most played, counted down.'],
  ['Rooftop Sessions', 45, 'One band, six songs and the weather.'],
  ['Night at the Philharmonic', 90, 'A whole concert, with the conductor’s introduction.'],
);
const SPORT_TALK = shows(
  'Magazine',
  ['The Back Page', 30, 'Results, transfers and tomorrow’s fixtures.'],
  ['Tactics Board', 45, 'Two coaches explain how the weekend’s games were won.'],
  ['Legends', 60, 'A champion returns to the place where it started.'],
  ['Training Ground', 45, 'A week behind the scenes at one club.'],
);
const FOOTBALL = shows(
  'Football',
  [
    'Northern League',
    120,
    'Live coverage, with build-up from the ground and analysis at half-time.',
    [
      'Nordhafen v Eisental',
      'Rotbach United v Seestadt',
      'Falkenau v Westmark',
      'Seestadt v Nordhafen',
      'Eisental v Falkenau',
    ],
  ],
  [
    'Women’s Cup',
    120,
    'Live knockout football, with extra time and penalties if needed.',
    ['Westmark v Rotbach United', 'Seestadt v Falkenau', 'Eisental v Nordhafen'],
  ],
);
const OTHER_SPORT = [
  ...shows('Tennis', [
    'Lakeside Open',
    150,
    'Live from centre court.',
    ['Second round', 'Third round', 'Quarter-finals', 'Semi-finals'],
  ]),
  ...shows('Basketball', [
    'Metro League Basketball',
    105,
    'All four quarters, live.',
    ['Herons v Foxes', 'Comets v Dockers', 'Foxes v Comets'],
  ]),
  ...shows('Sport', [
    'Track Cycling Series',
    90,
    'Live from the velodrome.',
    ['Team pursuit', 'Sprint finals', 'Madison'],
  ]),
];

type Row = [
  name: string,
  number: number,
  word: string,
  mark: Mark,
  from: string,
  to: string,
  daytime: Show[],
  evening: Show[],
];

const ROWS: Row[] = [
  [
    'Meridian One',
    1,
    'ONE',
    'rings',
    '#f0485f',
    '#a3123a',
    [...NEWS.slice(0, 1), ...DAYTIME, ...QUIZ.slice(0, 1)],
    [...NEWS.slice(0, 1), ...DRAMA, ...QUIZ.slice(1)],
  ],
  [
    'Meridian Two',
    2,
    'TWO',
    'rings',
    '#13a89e',
    '#075e6b',
    [...KNOWLEDGE, ...FOOD],
    [...AFFAIRS, ...COMEDY, ...FILMS.slice(0, 1)],
  ],
  [
    'Kanal Nord',
    3,
    'NORD',
    'peak',
    '#3d7bf2',
    '#1a2f8f',
    [...DAYTIME, ...NEWS.slice(3)],
    [...QUIZ, ...DRAMA.slice(0, 2)],
  ],
  ['Pulse 24', 4, '24', 'bars', '#39424f', '#12161c', NEWS, [...NEWS, ...AFFAIRS]],
  ['Serial', 5, 'SERIAL', 'play', '#9257f0', '#47199b', [...DRAMA.slice(2), ...COMEDY], DRAMA],
  ['Chuckle', 6, 'HA!', 'dots', '#f59b16', '#c2490b', [...COMEDY, ...QUIZ], COMEDY],
  [
    'Arena 1',
    10,
    'ARENA 1',
    'bolt',
    '#21b055',
    '#0a5c33',
    SPORT_TALK,
    [...FOOTBALL, ...SPORT_TALK.slice(0, 2)],
  ],
  [
    'Arena 2',
    11,
    'ARENA 2',
    'bolt',
    '#1499d6',
    '#0a4a7a',
    [...SPORT_TALK, ...OTHER_SPORT.slice(0, 1)],
    [...OTHER_SPORT.slice(1), ...SPORT_TALK.slice(2)],
  ],
  ['Lumen Cinema', 20, 'LUMEN', 'star', '#b98a2a', '#4a2f0b', FILMS.slice(3), FILMS],
  ['Lumen Classics', 21, 'CLASSIC', 'star', '#8a2c46', '#380f20', FILMS.slice(0, 4), FILMS.slice(2)],
  ['Terra Wild', 30, 'TERRA', 'peak', '#6aa22a', '#25500f', NATURE, NATURE],
  ['Atlas', 31, 'ATLAS', 'wave', '#c9622f', '#6b2512', KNOWLEDGE, [...KNOWLEDGE, ...NATURE.slice(2, 3)]],
  ['Pip Kids', 40, 'PIP', 'dots', '#f25ca8', '#a81f8a', CHILDREN, [...CHILDREN, ...FILMS.slice(6)]],
  ['Saffron', 50, 'SAFFRON', 'wave', '#ee7422', '#b3261e', FOOD, [...FOOD, ...DAYTIME.slice(3)]],
  ['Tempo', 60, 'TEMPO', 'bars', '#5b5bf0', '#b01fc4', MUSIC.slice(0, 2), MUSIC],
];

export const DEMO_CHANNELS: readonly DemoChannel[] = ROWS.map(
  ([name, number, word, mark, from, to, daytime, evening]) => ({
    id: `${name.toLowerCase().replace(' ', '-')}.example`,
    number,
    name,
    word,
    mark,
    colours: [from, to],
    daytime,
    evening,
  }),
);
