@import 'leaflet/dist/leaflet.css';

staff-place-map {
  display: block;
  min-height: 18rem;
  isolation: isolate;
  border: 1px solid var(--hairline);
}

staff-place-map.leaflet-container {
  background: color-mix(in srgb, var(--accent) 7%, var(--ground));
  font: inherit;
}

staff-place-map .land {
  fill: var(--surface);
  stroke: var(--outline);
}

staff-place-map .pin {
  fill: var(--accent);
  stroke: var(--surface);
}

staff-place-map.leaflet-container :is(.leaflet-bar a, .leaflet-control-attribution, .leaflet-tooltip) {
  border-color: var(--hairline);
  background: var(--surface);
  color: var(--text);
}

staff-place-map .leaflet-tooltip::before {
  display: none;
}

[data-theme='dark'] staff-place-map .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) saturate(0.4);
}
