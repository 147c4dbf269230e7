export class SystemBarsPlugin {
  readonly name = 'SystemBars';
  /** `DARK` is light content for a dark ground, and `LIGHT` the reverse. */
  readonly style = { StatusBar: 'DEFAULT', NavigationBar: 'DEFAULT' };

  readonly methods = {
    setStyle: ({ style, bar }) => {
      for (const name of bar ? [bar] : Object.keys(this.style)) this.style[name] = style;
    },
  };
}
