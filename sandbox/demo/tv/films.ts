import type { Scene } from './pictures';

export interface DemoFilm {
  /** Broken where the poster breaks it. */
  lines: readonly string[];
  daysFromToday: number;
  synopsis: string;
  scene: Scene;
  /** Top of the sky, horizon, the light, and the foreground. */
  palette: readonly [string, string, string, string];
}

function film(
  title: string,
  daysFromToday: number,
  scene: Scene,
  palette: DemoFilm['palette'],
  synopsis: string,
): DemoFilm {
  return {
    lines: title.split('|'),
    daysFromToday,
    scene,
    palette,
    synopsis: `${synopsis} (A made-up film.)`,
  };
}

export const DEMO_FILMS: readonly DemoFilm[] = [
  film(
    'The Last|Signal',
    9,
    'planet',
    ['#070b24', '#27327a', '#7fe3ff', '#04061a'],
    'A radio astronomer hears her own voice in a recording made forty years before she was born, and has nine days to answer it.',
  ),
  film(
    'Salt and|Thunder',
    3,
    'sea',
    ['#10303f', '#e08a52', '#ffe2a8', '#071c27'],
    'Two estranged brothers sail their father’s boat home through the worst autumn in living memory.',
  ),
  film(
    'Neon|Harbour',
    0,
    'city',
    ['#1b0940', '#e0338a', '#ffd166', '#0d0522'],
    'A night-bus driver picks up the only witness to a robbery and decides not to stop until morning.',
  ),
  film(
    'Above the|Treeline',
    -2,
    'peaks',
    ['#2a5d9e', '#f6c6b0', '#fff6e3', '#101f3c'],
    'A mountain guide agrees to one more climb, with the client whose life she failed to change ten years ago.',
  ),
  film(
    'The Quiet|Forest',
    -5,
    'forest',
    ['#07262a', '#3f9c86', '#e6ffe9', '#031416'],
    'When the birds leave a valley overnight, a ranger and her deaf son are the first to understand why.',
  ),
  film(
    'Dry|Country',
    -9,
    'road',
    ['#6e1d20', '#f59a3c', '#fff0c2', '#260b0d'],
    'A water inspector drives into a town that has not had rain for six years, and has the greenest lawns in the state.',
  ),
  film(
    'Paper|Moons',
    -14,
    'planet',
    ['#2c1250', '#c4609a', '#ffd9a0', '#170829'],
    'A girl builds a rocket in her grandmother’s shed, and the whole street quietly decides to help. For all ages.',
  ),
  film(
    'Midnight|in Minor',
    -20,
    'city',
    ['#06182e', '#2a6f9e', '#f4ead0', '#030c18'],
    'A piano tuner with the keys to every concert hall in town is asked to leave one of them unlocked.',
  ),
  film(
    'Summer of|the Ferry',
    -27,
    'sea',
    ['#1c8fb5', '#bdeee0', '#fffbe0', '#08425c'],
    'A strike strands a wedding party on the wrong island, along with the bride’s first husband.',
  ),
  film(
    'Ember|Ridge',
    -35,
    'peaks',
    ['#2b0d18', '#e2502b', '#ffd27a', '#14060c'],
    'A fire lookout has one radio, one road and three hundred people to talk down the mountain.',
  ),
  film(
    'Wolf|Winter',
    -44,
    'forest',
    ['#1d2740', '#9fb4d6', '#ffffff', '#0b1020'],
    'In 1947 a postwoman crosses forty miles of snow with a letter that she has been told to lose.',
  ),
  film(
    'Route|Nineteen',
    -58,
    'road',
    ['#23205e', '#ef7f8e', '#ffe9b8', '#100e2e'],
    'A driving instructor and her oldest pupil take the test route, and then keep going.',
  ),
];
