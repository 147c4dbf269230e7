@import 'leaflet/dist/leaflet.css';

app-place-map {
  position: relative;
  isolation: isolate;
  display: block;
  flex: 1;
  min-height: 0;
  border-block: 1px solid var(--hairline);
}

.map-canvas {
  position: absolute;
  inset: 0;
  z-index: 0;
}

.map-canvas.leaflet-container {
  background: color-mix(in srgb, var(--accent) 7%, var(--ground));
  font: inherit;
  outline-offset: -2px;
}

/* Graph paper, which claims nothing about the ground. */
.close .map-canvas.leaflet-container {
  background:
    linear-gradient(var(--hairline) 1px, transparent 0) center / 48px 48px,
    linear-gradient(90deg, var(--hairline) 1px, transparent 0) center / 48px 48px,
    var(--ground);
}

.close .leaflet-countries-pane {
  display: none;
}

.map-canvas .leaflet-control-scale-line {
  border-color: var(--quiet);
  background: var(--surface);
  color: var(--quiet);
  font: 500 11px var(--mono);
  text-shadow: none;
}

:root:not([data-theme='light']) .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) saturate(0.4) brightness(0.9);
}

.map-canvas .leaflet-marker-icon,
.map-canvas button {
  display: grid;
  place-items: center;
}

.map-canvas button {
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.map-cluster button {
  border: 2px solid var(--accent);
  background: var(--console);
  color: #edf1f5;
  font: 500 13px var(--mono);
  scale: 0.85;
}

.map-pin button::before,
.map-position span {
  content: '';
  width: 16px;
  height: 16px;
  border: 3px solid var(--surface);
  border-radius: 50%;
  background: var(--accent);
  outline: 2px solid var(--accent);
}

.map-pin button:focus::before {
  scale: 1.4;
}

.map-pin [aria-pressed='true']::before {
  scale: 1.5;
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--accent) 30%, transparent);
}

.map-position span {
  background: var(--text);
  outline: 10px solid color-mix(in srgb, var(--text) 22%, transparent);
}

.map-city span {
  position: absolute;
  top: 43px;
  padding: 0 4px;
  border-radius: 4px;
  background: var(--surface);
  color: var(--quiet);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.map-controls,
.map-credit {
  position: absolute;
  background: var(--surface);
}

.map-controls {
  top: 12px;
  right: 12px;
  display: grid;
  border: 1px solid var(--hairline);
  border-radius: 8px;
}

.map-credit {
  right: 0;
  bottom: 0;
  padding: 2px 8px;
  color: var(--quiet);
  font-size: 0.6875rem;
}
