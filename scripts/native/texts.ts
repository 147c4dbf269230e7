/** What the phone shows outside the app's own screens. The German is model-translated. */
export const TEXTS = {
  en: {
    locationUse: 'Your location sorts shops and hotspots by distance, and can be added to a fault report.',
    oldWebView: 'This app needs a newer “Android System WebView”. Please update it in the Play Store.',
  },
  de: {
    locationUse:
      'Mit Ihrem Standort werden Shops und Hotspots nach Entfernung sortiert. Sie können ihn auch einer Störungsmeldung beifügen.',
    oldWebView:
      'Diese App braucht eine neuere „Android System WebView“. Bitte aktualisieren Sie sie im Play Store.',
  },
} as const;
