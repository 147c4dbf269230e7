import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

/** The theme's grounds on which the accent has the least contrast: "Raised" in LOOK.md. */
const HARDEST_GROUND = { dark: '#1f252d', light: '#e2e7ec' };
// Above WCAG's 4.5, because a lamp lays a tint of the accent between the word and the ground.
const CONTRAST = 5.5;

/** The brand colour, made lighter or darker only as far as it must be to be read on a theme's grounds. */
export function readableAccent(brand: string, theme: 'light' | 'dark'): string {
  const { h, s, l } = colord(brand).toHsl();
  let accent = colord(brand).toHex();
  for (let step = 1; colord(accent).contrast(HARDEST_GROUND[theme]) < CONTRAST; step++) {
    accent = colord({ h, s, l: theme === 'dark' ? l + step : l - step }).toHex();
  }
  return accent;
}
