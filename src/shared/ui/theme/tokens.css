/* `--accent-on-dark` and `--accent-on-light` come from the operator's brand colour, in index.html. */
:root,
.console,
.graphite {
  color-scheme: dark;
  --ground: #0c0f13;
  --surface: #14181e;
  --raised: #1f252d;
  --hairline: #29313b;
  --outline: #66727f;
  --text: #edf1f5;
  --quiet: #9ba7b4;
  --good: #5ddb8c;
  --waiting: #f5c04e;
  --bad: #ff8a80;
  --accent: var(--accent-on-dark);
  --on-accent: #0c0f13;
}

:root {
  --console: #161c24;
  --tab-bar: #0c0f13;
  --mono: 'IBM Plex Mono', ui-monospace, monospace;
  --margin: 16px;
  --content-width: 44rem;
  --fade: 150ms;
  /* Capacitor sets the variables on Android WebViews that misreport `env()`. */
  --safe-top: var(--safe-area-inset-top, env(safe-area-inset-top, 0px));
  --safe-right: var(--safe-area-inset-right, env(safe-area-inset-right, 0px));
  --safe-bottom: var(--safe-area-inset-bottom, env(safe-area-inset-bottom, 0px));
  --safe-left: var(--safe-area-inset-left, env(safe-area-inset-left, 0px));
}

:root[data-theme='light'] {
  color-scheme: light;
  --ground: #eef1f4;
  --surface: #ffffff;
  --raised: #e2e7ec;
  --hairline: #d5dbe2;
  --outline: #7a8693;
  --text: #11161c;
  --quiet: #515d6b;
  --good: #116b39;
  --waiting: #7d5200;
  --bad: #b3261e;
  --accent: var(--accent-on-light);
  --on-accent: #ffffff;
  --console: #11161c;
  --tab-bar: #11161c;
}

/* Lamps, rings, banners, progress lines and `.toned` text take their colour from `data-tone`. */
[data-tone] {
  --tone: var(--quiet);
}
[data-tone='accent'] {
  --tone: var(--accent);
}
[data-tone='good'] {
  --tone: var(--good);
}
[data-tone='waiting'] {
  --tone: var(--waiting);
}
[data-tone='bad'] {
  --tone: var(--bad);
}
