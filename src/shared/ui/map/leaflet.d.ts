// Leaflet's main file is not a module, so the bundler cannot drop its unused parts.
declare module 'leaflet/dist/leaflet-src.esm.js' {
  export * from 'leaflet';
}
