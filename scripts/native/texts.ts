/** What the phone shows outside the app's own screens. The German is model-translated. */
export const TEXTS = {
  en: {
    locationUse: 'Your location sorts shops and hotspots by distance, and can be added to a fault report.',
    cameraUse: 'The camera takes a photo or video for you to attach to a report or an e-mail.',
    microphoneUse: 'The microphone records the sound of a video that you attach to an e-mail.',
    photosUse: 'You can choose photos to attach to a report or an e-mail.',
    savePhotosUse: 'You can save a picture from an e-mail to your photos.',
    faceIdUse: 'Face ID unlocks the app, if you turn its lock on.',
    unopened: 'The app could not open this screen.',
    startAgain: 'Start again',
    oldWebView: 'This app needs a newer “Android System WebView”. Please update it in the Play Store.',
  },
  de: {
    locationUse:
      'Mit Ihrem Standort werden Shops und Hotspots nach Entfernung sortiert. Sie können ihn auch einer Störungsmeldung beifügen.',
    cameraUse: 'Mit der Kamera nehmen Sie ein Foto oder Video als Anhang für eine Meldung oder E-Mail auf.',
    microphoneUse: 'Das Mikrofon nimmt den Ton eines Videos auf, das Sie einer E-Mail anhängen.',
    photosUse: 'Sie können Fotos als Anhang für eine E-Mail auswählen.',
    savePhotosUse: 'Sie können ein Bild aus einer E-Mail in Ihren Fotos sichern.',
    faceIdUse: 'Face ID entsperrt die App, wenn Sie die Sperre einschalten.',
    unopened: 'Die App konnte diese Seite nicht öffnen.',
    startAgain: 'Neu starten',
    oldWebView:
      'Diese App braucht eine neuere „Android System WebView“. Bitte aktualisieren Sie sie im Play Store.',
  },
} as const;
