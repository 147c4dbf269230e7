import type { Mark } from './line-up';

export type Scene = 'planet' | 'sea' | 'city' | 'peaks' | 'forest' | 'road';

const FONT = `font-family='Helvetica Neue,Roboto,Arial,sans-serif' text-anchor='middle' fill='#fff'`;
const LINE = `fill='none' stroke='#fff' stroke-width='5' stroke-linecap='round' stroke-linejoin='round'`;

const MARKS: Record<Mark, string> = {
  rings: `<g ${LINE}><circle cx='48' cy='37' r='18'/><path d='M48 19c-11 9-11 27 0 36 11-9 11-27 0-36' stroke-width='3.5'/></g>`,
  bars: `<path d='M28 33v8M38 25v24M48 19v36M58 28v18M68 34v6' ${LINE} stroke-opacity='.95'/>`,
  play: `<path d='M43 21l25 16-25 16z' fill='#fff'/><path d='M33 23v28' ${LINE}/>`,
  star: `<path d='M48 15q3 19 22 22-19 3-22 22-3-19-22-22 19-3 22-22' fill='#fff'/>`,
  peak: `<path d='M22 54l19-33 11 19 6-9 16 23z' fill='#fff'/><circle cx='66' cy='22' r='4.5' fill='#fff'/>`,
  wave: `<path d='M26 26q11-9 22 0t22 0M26 38q11-9 22 0t22 0M26 50q11-9 22 0t22 0' ${LINE}/>`,
  dots: `<circle cx='38' cy='26' r='5' fill='#fff'/><circle cx='58' cy='26' r='5' fill='#fff'/><path d='M29 38a19 19 0 0 0 38 0z' fill='#fff'/>`,
  bolt: `<path d='M55 15L31 41h14l-4 18 24-26H51z' fill='#fff'/>`,
};

function picture(
  width: number,
  height: number,
  [top, bottom]: readonly string[],
  reach: number,
  body: string,
): string {
  const svg =
    `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 ${width} ${height}'>` +
    `<linearGradient id='g' x2='0' y2='${reach}'><stop stop-color='${top ?? ''}'/><stop offset='1' stop-color='${bottom ?? ''}'/></linearGradient>` +
    `<rect width='${width}' height='${height}' fill='url(#g)'/>${body}</svg>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

export function drawLogo(word: string, mark: Mark, colours: readonly string[]): string {
  const size = word.length > 5 ? 16 : 21;
  return picture(
    96,
    96,
    colours,
    1,
    `${MARKS[mark]}<text x='48' y='81' font-size='${size}' font-weight='800' ${FONT}>${word}</text>`,
  );
}

/** Repeats a shape. `scatter` is a fixed number from 0 to 1 that looks random. */
function repeat(count: number, draw: (index: number, scatter: (salt: number) => number) => string): string {
  const shapes = Array.from({ length: count }, (_, index) =>
    draw(
      index,
      (salt) => Math.round(Math.abs((Math.sin((index + 1) * (12.9 + salt)) * 43_758) % 1) * 100) / 100,
    ),
  );
  return shapes.join('').replace(/(\.\d\d)\d+/g, '$1');
}

function stars(count: number): string {
  return repeat(
    count,
    (_, r) =>
      `<circle cx='${r(1) * 200}' cy='${r(2) * 150}' r='${0.4 + r(3) * 0.7}' fill='#fff' opacity='.8'/>`,
  );
}

function glow(x: number, y: number, radius: number, light: string): string {
  return repeat(
    4,
    (ring) =>
      `<circle cx='${x}' cy='${y}' r='${radius * (1 + ring * 0.42)}' fill='${light}' opacity='${ring ? 0.1 : 1}'/>`,
  );
}

function pines(count: number, ground: number, height: number): string {
  const trees = repeat(count, (index, r) => {
    const tall = height * (0.6 + r(count) * 0.5);
    const [half, tier] = [tall / 4.5, tall / 2];
    return `M${(index * 200) / (count - 1) - half} ${ground}l${half * 0.7} ${-tier}h${-half * 0.35}l${half * 0.65} ${-tier}l${half * 0.65} ${tier}h${-half * 0.35}l${half * 0.7} ${tier}z`;
  });
  return `${trees}M0 ${ground - 1}h200V300H0z`;
}

function skyline(count: number, low: number, range: number): string {
  return `M0 300${repeat(count, (_, r) => `V${low - r(count) * range}h${200 / count + 0.01}`)}V300z`;
}

const SCENES: Record<Scene, (light: string, dark: string) => string> = {
  planet: (light, dark) =>
    `${stars(36)}${glow(100, 98, 40, light)}<path d='M124 66a40 40 0 0 1-52 60 50 50 0 0 0 52-60' fill='${dark}' opacity='.3'/>` +
    `<path d='M61 90a72 14 0 1 0 78 0' fill='none' stroke='#fff' stroke-width='2' transform='rotate(-18 100 98)'/>` +
    `<path d='M0 212q100-36 200 0v88H0z' fill='${dark}'/><path d='M97 196l1-15h4l1 15z' fill='${dark}'/><circle cx='100' cy='178' r='2.6' fill='${dark}'/>`,
  sea: (light, dark) =>
    `${glow(122, 140, 30, light)}<path d='M0 160h200v140H0z' fill='${dark}'/>` +
    repeat(
      7,
      (row, r) =>
        `<rect x='${92 + row * 3 + r(1) * 6}' y='${165 + row * 7}' width='${56 - row * 7}' height='2' rx='1' fill='${light}' opacity='${0.8 - row * 0.1}'/>`,
    ) +
    `<path d='M64 150V78q26 38 30 72zM60 150V92q-8 34-26 58zM32 153h66l-9 9H40z' fill='${dark}'/>`,
  city: (light, dark) =>
    `${stars(14)}${glow(132, 74, 24, light)}<path d='${skyline(11, 160, 70)}' fill='${dark}' opacity='.45'/><path d='${skyline(8, 176, 56)}' fill='${dark}'/>` +
    repeat(
      34,
      (_, r) =>
        `<rect x='${Math.round(r(4) * 31) * 6.25 + 2}' y='${178 + Math.round(r(5) * 4) * 8}' width='2.5' height='4' fill='${light}' opacity='${0.3 + r(6) * 0.7}'/>`,
    ),
  peaks: (light, dark) =>
    `${glow(146, 72, 20, light)}<path d='M0 170l34-44 16 16 38-76 44 82 20-24 48 56v120H0z' fill='${dark}' opacity='.55'/>` +
    `<path d='M88 66l-17 34 12-7 6 13 7-14 11 9z' fill='${light}'/><path d='M0 196l44-36 40 32 62-38 54 46v100H0z' fill='${dark}'/>`,
  forest: (light, dark) =>
    `${stars(18)}${glow(100, 82, 27, light)}<path d='${pines(13, 180, 66)}' fill='${dark}' opacity='.45'/><path d='${pines(7, 214, 104)}' fill='${dark}'/>`,
  road: (light, dark) =>
    `${glow(100, 132, 36, light)}<path d='M0 150v-24h14l6-14h22l8 38zM146 150l10-26h20l6 12h18v14z' fill='${dark}' opacity='.75'/><path d='M0 150h200v150H0z' fill='${dark}'/>` +
    `<path d='M98 150L36 218h128l-62-68z' fill='${light}' opacity='.16'/><path d='M100 153v62' stroke='${light}' stroke-width='2' stroke-dasharray='4 5 8 7 13 9 16'/>`,
};

export function drawPoster(
  lines: readonly string[],
  scene: Scene,
  palette: readonly [string, string, string, string],
): string {
  const [, , light, dark] = palette;
  const title = lines.map(
    (line, index) =>
      `<text x='101' y='${246 + index * 25}' font-size='23' font-weight='${index ? 800 : 300}' letter-spacing='2' ${FONT}>${line.toUpperCase()}</text>`,
  );
  const note = `<text x='100' y='289' font-size='6' letter-spacing='2' opacity='.6' ${FONT}>A MADE-UP FILM</text>`;
  return picture(200, 300, palette, 0.58, SCENES[scene](light, dark) + title.join('') + note);
}
