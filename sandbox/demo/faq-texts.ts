import type { Language } from '../../src/shared/contract/common';

export type Faq = Record<Language, [question: string, answer: string, linkLabel?: string]> & {
  link?: string;
};

const internet: Faq[] = [
  {
    en: [
      'My internet is down. What can I do?',
      '1. Look at the service status at the top of Help.\n2. Check that every cable on the router is firmly in.\n3. Unplug the router for 30 seconds, then give it five minutes to start.\n\nIf it is still down, report a fault from Help. The report waits on your phone until you have a connection.',
    ],
    de: [
      'Mein Internet geht nicht. Was kann ich tun?',
      '1. Sehen Sie oben in der Hilfe nach, ob eine Störung bekannt ist.\n2. Prüfen Sie, ob alle Kabel am Router fest sitzen.\n3. Trennen Sie den Router 30 Sekunden vom Strom und geben Sie ihm fünf Minuten zum Starten.\n\nHilft das nicht, melden Sie in der Hilfe eine Störung. Die Meldung wartet auf Ihrem Handy, bis Sie wieder Netz haben.',
    ],
  },
  {
    en: [
      'What do the lights on my router mean?',
      '- Steady white: all is well.\n- Blinking white: it is starting or updating. Leave it plugged in.\n- Orange: the line is up, but the router is not signed in.\n- Red: no signal on the line. Check the fibre cable for kinks.',
    ],
    de: [
      'Was bedeuten die Leuchten an meinem Router?',
      '- Weiß: Alles in Ordnung.\n- Weiß blinkend: Er startet oder wird aktualisiert. Lassen Sie ihn am Strom.\n- Orange: Die Leitung steht, aber der Router ist nicht angemeldet.\n- Rot: Kein Signal. Prüfen Sie das Glasfaserkabel auf Knicke.',
    ],
  },
  {
    en: [
      'Why is my Wi-Fi slow?',
      'Walls, distance and neighbouring networks all cost speed.\n\n- Stand the router in the open, high up and near the middle of your home.\n- Use the 5 GHz band close to the router and 2.4 GHz further away.\n- Keep it away from microwaves, mirrors and aquariums.',
    ],
    de: [
      'Warum ist mein WLAN langsam?',
      'Wände, Entfernung und Nachbarnetze kosten Tempo.\n\n- Stellen Sie den Router frei, erhöht und möglichst mittig auf.\n- Nutzen Sie in der Nähe das 5-GHz-Band, weiter weg 2,4 GHz.\n- Halten Sie Abstand zu Mikrowellen, Spiegeln und Aquarien.',
    ],
  },
  {
    en: [
      'How do I change my Wi-Fi password?',
      '1. Connect to your home network.\n2. Open the address printed on the underside of the router and sign in with the device password beside it.\n3. Choose Wi-Fi, then Security, and enter at least 12 characters.\n4. Save, then reconnect each device.',
    ],
    de: [
      'Wie ändere ich mein WLAN-Passwort?',
      '1. Verbinden Sie sich mit Ihrem Heimnetz.\n2. Öffnen Sie die Adresse auf der Unterseite des Routers und melden Sie sich mit dem Gerätepasswort an.\n3. Wählen Sie WLAN, dann Sicherheit, und geben Sie mindestens 12 Zeichen ein.\n4. Speichern Sie und verbinden Sie jedes Gerät neu.',
    ],
  },
  {
    en: [
      'How do I measure my speed?',
      'Connect a computer to the router by cable, pause downloads and TV, and run the [speed test](https://auroria.example/speed). Measure at three different times of day. If every result is below 80% of your plan, report a fault and give the figures.',
    ],
    de: [
      'Wie messe ich meine Geschwindigkeit?',
      'Verbinden Sie einen Computer per Kabel mit dem Router, pausieren Sie Downloads und TV und starten Sie den [Speedtest](https://auroria.example/speed). Messen Sie zu drei Tageszeiten. Liegt jeder Wert unter 80 % Ihres Tarifs, melden Sie eine Störung mit den Messwerten.',
    ],
  },
  {
    en: [
      'How do I use the free hotspots?',
      '1. Open Find and choose Hotspots to see the nearest one.\n2. Join its network in your Wi-Fi settings.\n3. Sign in on the page that opens, with your internet username and password.',
    ],
    de: [
      'Wie nutze ich die kostenlosen Hotspots?',
      '1. Suchen Sie in der App den nächsten Hotspot.\n2. Wählen Sie sein Netz in den WLAN-Einstellungen.\n3. Melden Sie sich auf der Seite, die sich öffnet, mit Ihrem Internet-Benutzernamen und Passwort an.',
    ],
  },
  {
    en: [
      'Can I use my own router?',
      'Yes. Connect its WAN port to the fibre modem, choose PPPoE and enter the internet username and password from your welcome letter. We can test the line, but not the settings of a router that is not ours.',
    ],
    de: [
      'Kann ich meinen eigenen Router verwenden?',
      'Ja. Verbinden Sie seinen WAN-Anschluss mit dem Glasfasermodem, wählen Sie PPPoE und geben Sie die Zugangsdaten aus Ihrem Begrüßungsschreiben ein. Wir können die Leitung prüfen, aber nicht die Einstellungen eines fremden Routers.',
    ],
  },
  {
    en: [
      'How do I reset the router to factory settings?',
      'This erases your Wi-Fi name, password and other settings, so try a restart first.\n\n1. Hold the Reset button in with a paper clip for ten seconds.\n2. Wait until the light is steady white.\n3. Connect with the details on the underside.',
    ],
    de: [
      'Wie setze ich den Router auf Werkseinstellungen zurück?',
      'Dabei gehen WLAN-Name, Passwort und weitere Einstellungen verloren. Versuchen Sie zuerst einen Neustart.\n\n1. Halten Sie die Reset-Taste mit einer Büroklammer zehn Sekunden gedrückt.\n2. Warten Sie, bis die Leuchte dauerhaft weiß ist.\n3. Verbinden Sie sich mit den Daten auf der Unterseite.',
    ],
  },
  {
    en: [
      'How do I set up Wi-Fi for guests?',
      "In the router's settings, choose Wi-Fi, then Guest network, and give it a password of its own. Guests can go online but cannot reach your printer or other devices.",
    ],
    de: [
      'Wie richte ich ein WLAN für Gäste ein?',
      'Wählen Sie in den Router-Einstellungen WLAN, dann Gastnetz, und vergeben Sie ein eigenes Passwort. Gäste kommen ins Internet, erreichen aber weder Ihren Drucker noch andere Geräte.',
    ],
  },
  {
    en: [
      'I am moving house. Can I take my connection along?',
      'Yes. Tell us four weeks ahead with the [moving form](https://auroria.example/move). We check the new address and book a technician if one is needed. Take the router with you and leave the fibre modem on the wall.',
    ],
    de: [
      'Ich ziehe um. Kann ich meinen Anschluss mitnehmen?',
      'Ja. Geben Sie uns vier Wochen vorher über das [Umzugsformular](https://auroria.example/move) Bescheid. Wir prüfen die neue Adresse und vereinbaren bei Bedarf einen Termin. Nehmen Sie den Router mit; das Glasfasermodem bleibt an der Wand.',
    ],
  },
  {
    en: [
      'Why is my bill higher this month?',
      'Open the bill under Account. It shows what has changed since the previous one, such as a new service, calls outside your plan or a discount that has ended. If a line looks wrong, you can question it from there.',
    ],
    de: [
      'Warum ist meine Rechnung diesen Monat höher?',
      'Öffnen Sie die Rechnung unter Konto. Sie zeigt, was sich seit der letzten geändert hat, etwa ein neuer Dienst, Anrufe außerhalb des Tarifs oder ein ausgelaufener Rabatt. Wirkt ein Posten falsch, können Sie dort nachfragen.',
    ],
  },
];

const tv: Faq[] = [
  {
    en: [
      'My TV shows "No signal". What should I check?',
      '1. Check that the TV box is on.\n2. Push the HDMI cable in at both ends.\n3. Press Source on the TV remote and choose the HDMI port that the box is on.\n4. If the screen stays black, try another port or cable.',
    ],
    de: [
      'Mein Fernseher zeigt „Kein Signal“. Was soll ich prüfen?',
      '1. Prüfen Sie, ob die TV-Box eingeschaltet ist.\n2. Stecken Sie das HDMI-Kabel an beiden Enden fest ein.\n3. Wählen Sie mit der Source-Taste den HDMI-Anschluss der Box.\n4. Bleibt das Bild schwarz, versuchen Sie einen anderen Anschluss oder ein anderes Kabel.',
    ],
  },
  {
    en: [
      'Why does the picture freeze or break up?',
      'Most often the box has a weak Wi-Fi signal. Connect it to the router by cable, then restart both. If just one channel is affected, look at the service status: the fault is probably with the broadcaster.',
    ],
    de: [
      'Warum ruckelt das Bild oder friert ein?',
      'Meist hat die Box ein schwaches WLAN-Signal. Verbinden Sie sie per Kabel mit dem Router und starten Sie beide neu. Ist nur ein Sender betroffen, sehen Sie nach bekannten Störungen: Dann liegt es wohl am Sender.',
    ],
  },
  {
    en: [
      'How do I pair the remote control?',
      '1. Put in two fresh batteries.\n2. Stand within a metre of the box.\n3. Hold Home and OK together until the light on the remote blinks.\n4. Wait for the confirmation on the screen.',
    ],
    de: [
      'Wie kopple ich die Fernbedienung?',
      '1. Legen Sie zwei neue Batterien ein.\n2. Gehen Sie bis auf einen Meter an die Box heran.\n3. Halten Sie Home und OK gedrückt, bis die Fernbedienung blinkt.\n4. Warten Sie auf die Bestätigung am Bildschirm.',
    ],
  },
  {
    en: [
      'How do I set a reminder for a programme?',
      'Open TV, choose a channel and tap the bell beside the programme. Your phone reminds you 15 minutes before it starts, even without a connection. Tap the bell again to cancel.',
    ],
    de: [
      'Wie lasse ich mich an eine Sendung erinnern?',
      'Öffnen Sie TV, wählen Sie einen Sender und tippen Sie auf die Glocke neben der Sendung. Ihr Handy erinnert Sie 15 Minuten vor Beginn, auch ohne Verbindung. Ein zweites Tippen löscht die Erinnerung.',
    ],
  },
  {
    en: [
      'How do I rent a pay-per-view film?',
      'Browse the films under TV in this app and star the ones you like. To rent one, open Films on the TV box and confirm with your purchase PIN. You can watch for 48 hours, and the price appears on your next bill.',
    ],
    de: [
      'Wie leihe ich einen Film aus?',
      'Stöbern Sie in dieser App unter TV und markieren Sie Filme mit dem Stern. Zum Leihen öffnen Sie Filme auf der TV-Box und bestätigen mit Ihrer Kauf-PIN. Sie haben 48 Stunden Zeit; der Preis steht auf der nächsten Rechnung.',
    ],
  },
  {
    en: [
      'How do I set up parental controls?',
      '1. On the box, open Settings, then Parental controls.\n2. Choose a PIN of four digits.\n3. Choose the age rating from which the PIN is asked for.\n\nYou can also lock single channels there.',
    ],
    de: [
      'Wie richte ich den Jugendschutz ein?',
      '1. Öffnen Sie auf der Box Einstellungen, dann Jugendschutz.\n2. Wählen Sie eine vierstellige PIN.\n3. Legen Sie fest, ab welcher Altersfreigabe sie abgefragt wird.\n\nDort lassen sich auch einzelne Sender sperren.',
    ],
  },
  {
    en: [
      'How do I turn on subtitles or audio description?',
      'While watching, press the speech bubble on the remote and choose subtitles or a sound track. To keep them on for every channel, open Settings, then Accessibility.',
    ],
    de: [
      'Wie schalte ich Untertitel oder Audiodeskription ein?',
      'Drücken Sie während der Sendung die Sprechblase auf der Fernbedienung und wählen Sie Untertitel oder eine Tonspur. Dauerhaft für alle Sender geht das unter Einstellungen, Barrierefreiheit.',
    ],
  },
  {
    en: [
      'How do I record a programme?',
      'Select it in the guide on the box and press the red button, twice for a whole series. You have room for 100 hours. Some broadcasters do not allow recording; their programmes show a padlock.',
    ],
    de: [
      'Wie nehme ich eine Sendung auf?',
      'Wählen Sie sie im Programm der Box und drücken Sie die rote Taste, für eine ganze Serie zweimal. Sie haben Platz für 100 Stunden. Manche Sender erlauben keine Aufnahme; ihre Sendungen tragen ein Schloss.',
    ],
  },
  {
    en: [
      'How do I add the sports channels?',
      'Under Account, open your TV connection and choose the sports pack. You see the monthly price before you confirm. Once the service shows as active, restart the box if the channels are still locked.',
    ],
    de: [
      'Wie buche ich die Sportsender dazu?',
      'Öffnen Sie unter Konto Ihren TV-Anschluss und wählen Sie das Sportpaket. Vor dem Bestätigen sehen Sie den Monatspreis. Sind die Sender noch gesperrt, obwohl der Dienst aktiv ist, starten Sie die Box neu.',
    ],
  },
  {
    en: [
      'There is a picture but no sound, or the sound lags.',
      'On the box, open Settings, then Sound, and change the output to Stereo. If a soundbar runs behind the picture, adjust Audio delay in the same menu, 20 ms at a time.',
    ],
    de: [
      'Das Bild läuft, aber der Ton fehlt oder hinkt nach.',
      'Öffnen Sie auf der Box Einstellungen, dann Ton, und stellen Sie die Ausgabe auf Stereo. Hinkt eine Soundbar dem Bild nach, ändern Sie dort die Tonverzögerung in Schritten von 20 ms.',
    ],
  },
];

const mobile: Faq[] = [
  {
    en: [
      'How much data do I have left?',
      'Turn off Wi-Fi, then open More and Data usage. The network recognises your line, so you need not sign in. A VPN hides your line and must be off too.',
    ],
    de: [
      'Wie viel Datenvolumen habe ich noch?',
      'Schalten Sie WLAN aus und öffnen Sie unter Mehr den Datenverbrauch. Das Netz erkennt Ihren Anschluss, eine Anmeldung ist nicht nötig. Ein VPN verbirgt den Anschluss und muss ebenfalls aus sein.',
    ],
  },
  {
    en: [
      'What happens when my data runs out?',
      'Your connection slows down until the reset date, and nothing extra is charged. For full speed sooner, open your mobile connection under Account and activate more data.',
    ],
    de: [
      'Was passiert, wenn mein Datenvolumen aufgebraucht ist?',
      'Bis zum nächsten Stichtag surfen Sie langsamer, ohne Mehrkosten. Für volles Tempo öffnen Sie unter Konto Ihren Mobilanschluss und buchen mehr Daten.',
    ],
  },
  {
    en: [
      'My phone is lost or stolen. What now?',
      '1. [Call us](tel:+493023125000) at any hour to block the SIM.\n2. Lock the phone with its maker’s find-my-phone service.\n3. Sign in here on another device and sign the lost one out.\n4. Collect a new SIM from any shop, with your ID.',
    ],
    de: [
      'Mein Handy ist verloren oder gestohlen. Was nun?',
      '1. [Rufen Sie uns an](tel:+493023125000), rund um die Uhr, um die SIM zu sperren.\n2. Sperren Sie das Handy über den Suchdienst des Herstellers.\n3. Melden Sie sich hier auf einem anderen Gerät an und das verlorene ab.\n4. Holen Sie mit Ihrem Ausweis in einem Shop eine neue SIM.',
    ],
  },
  {
    en: [
      'My SIM is locked. Where do I find the PUK?',
      'The eight-digit PUK is on the card that your SIM came in. If that is gone, [call us](tel:+493023125000). Do not guess: after ten wrong tries the SIM must be replaced.',
    ],
    de: [
      'Meine SIM ist gesperrt. Wo finde ich die PUK?',
      'Die achtstellige PUK steht auf der Trägerkarte Ihrer SIM. Fehlt sie, [rufen Sie uns an](tel:+493023125000). Raten Sie nicht: Nach zehn Fehlversuchen muss die SIM ersetzt werden.',
    ],
  },
  {
    en: [
      'What does roaming abroad cost?',
      'In the EU, your plan works as it does at home. Elsewhere, calls and data cost extra: see the [prices by country](https://auroria.example/roaming). Ship and aircraft networks are the most expensive, so turn data roaming off on board.',
    ],
    de: [
      'Was kostet Roaming im Ausland?',
      'In der EU gilt Ihr Tarif wie zu Hause. Anderswo kosten Anrufe und Daten extra, siehe [Preise nach Land](https://auroria.example/roaming). Netze auf Schiffen und in Flugzeugen sind am teuersten; schalten Sie Datenroaming an Bord aus.',
    ],
  },
  {
    en: [
      'How do I set up an eSIM?',
      '1. Ask for an eSIM in a shop or by phone. You get a QR code.\n2. Connect your phone to Wi-Fi.\n3. In its mobile settings, choose Add eSIM and scan the code.\n\nYour old SIM stops working once the eSIM is active.',
    ],
    de: [
      'Wie richte ich eine eSIM ein?',
      '1. Bestellen Sie die eSIM im Shop oder telefonisch. Sie erhalten einen QR-Code.\n2. Verbinden Sie Ihr Handy mit einem WLAN.\n3. Wählen Sie in den Mobilfunk-Einstellungen „eSIM hinzufügen“ und scannen Sie den Code.\n\nSobald die eSIM aktiv ist, funktioniert die alte SIM nicht mehr.',
    ],
  },
  {
    en: [
      'I have no signal or no mobile data.',
      '1. Turn flight mode on for ten seconds, then off.\n2. Check that mobile data is on and network selection is automatic.\n3. Restart the phone.\n4. Try the SIM in another phone. If it fails there too, report a fault.',
    ],
    de: [
      'Ich habe keinen Empfang oder keine mobilen Daten.',
      '1. Schalten Sie den Flugmodus zehn Sekunden ein und wieder aus.\n2. Prüfen Sie, ob mobile Daten und die automatische Netzwahl aktiv sind.\n3. Starten Sie das Handy neu.\n4. Testen Sie die SIM in einem anderen Handy. Geht sie auch dort nicht, melden Sie eine Störung.',
    ],
  },
  {
    en: [
      'Can I keep my number when I switch to you?',
      'Yes, free of charge. Ask your present provider to release the number, then give us the number and the holder’s name exactly as they have it. We text you the day of the switch.',
    ],
    de: [
      'Kann ich beim Wechsel meine Rufnummer mitnehmen?',
      'Ja, kostenlos. Lassen Sie die Nummer bei Ihrem bisherigen Anbieter freigeben und nennen Sie uns Nummer und Namen genau so, wie sie dort hinterlegt sind. Den Wechseltag erfahren Sie per SMS.',
    ],
  },
  {
    en: [
      'How do I make calls over Wi-Fi?',
      'Turn on Wi-Fi calling in your phone’s call settings. It helps indoors, where the signal is weak, and costs the same as any other call. Emergency calls may still need the mobile network.',
    ],
    de: [
      'Wie telefoniere ich über WLAN?',
      'Aktivieren Sie WLAN-Anrufe in den Anrufeinstellungen Ihres Handys. Das hilft in Gebäuden mit schwachem Empfang und kostet so viel wie jeder andere Anruf. Notrufe brauchen unter Umständen weiter das Mobilfunknetz.',
    ],
  },
  {
    en: [
      'Do I need anything for 5G?',
      'Only a phone that supports it; 5G is part of every plan. Set the network type to 5G or Automatic in the mobile settings, and check your area on the [coverage map](https://auroria.example/coverage).',
    ],
    de: [
      'Was brauche ich für 5G?',
      'Nur ein passendes Handy; 5G gehört zu jedem Tarif. Stellen Sie den Netzmodus auf 5G oder Automatisch und prüfen Sie Ihren Ort auf der [Netzkarte](https://auroria.example/coverage).',
    ],
  },
  {
    en: [
      'I got a suspicious text in your name. Is it real?',
      'We never ask for a password, PIN or card number by text. Do not tap the link. Check your bills in this app instead, and send a screenshot to [our security team](mailto:security@auroria.example). If you did enter a password, change it now.',
    ],
    de: [
      'Ich habe eine verdächtige SMS in Ihrem Namen erhalten. Ist sie echt?',
      'Wir fragen nie per SMS nach Passwort, PIN oder Kartennummer. Tippen Sie nicht auf den Link. Prüfen Sie Rechnungen in dieser App und senden Sie ein Bildschirmfoto an [unser Sicherheitsteam](mailto:security@auroria.example). Haben Sie ein Passwort eingegeben, ändern Sie es sofort.',
    ],
  },
];

const telephony: Faq[] = [
  {
    en: [
      'My home phone has no dial tone.',
      '1. Check that the phone is plugged into the socket marked Phone 1 on the router.\n2. Check that the internet works, since calls use the same line.\n3. Restart the router.\n4. Try another handset before you report a fault.',
    ],
    de: [
      'Mein Festnetztelefon hat kein Freizeichen.',
      '1. Prüfen Sie, ob das Telefon am Router in der Buchse Phone 1 steckt.\n2. Prüfen Sie, ob das Internet geht, denn Anrufe nutzen dieselbe Leitung.\n3. Starten Sie den Router neu.\n4. Testen Sie ein anderes Telefon, bevor Sie eine Störung melden.',
    ],
  },
  {
    en: [
      'How do I forward calls to my mobile?',
      'Dial *21*, then your mobile number, then #, and wait for the confirmation. Dial #21# to stop. A forwarded call is charged like a call from your home phone to that number.',
    ],
    de: [
      'Wie leite ich Anrufe auf mein Handy um?',
      'Wählen Sie *21*, dann Ihre Handynummer, dann #, und warten Sie auf die Bestätigung. Mit #21# beenden Sie die Umleitung. Sie kostet so viel wie ein Anruf vom Festnetz zu dieser Nummer.',
    ],
  },
  {
    en: [
      'How do I listen to my voicemail?',
      'From your home phone, hold the 1 key. From elsewhere, call your own number, press * during the greeting and enter your voicemail PIN. Messages are kept for 30 days.',
    ],
    de: [
      'Wie höre ich meine Mailbox ab?',
      'Halten Sie am Festnetztelefon die Taste 1 gedrückt. Von unterwegs rufen Sie Ihre eigene Nummer an, drücken während der Ansage * und geben die Mailbox-PIN ein. Nachrichten bleiben 30 Tage gespeichert.',
    ],
  },
  {
    en: [
      'How do I block nuisance calls?',
      'In the router’s settings, choose Telephony, then Blocked numbers. You can block single numbers, whole prefixes or all anonymous callers. If calls are threatening, note their times and tell the police.',
    ],
    de: [
      'Wie sperre ich unerwünschte Anrufe?',
      'Wählen Sie in den Router-Einstellungen Telefonie, dann Rufsperren. Sie können einzelne Nummern, ganze Vorwahlen oder alle anonymen Anrufe sperren. Bei Drohanrufen notieren Sie die Uhrzeiten und wenden sich an die Polizei.',
    ],
  },
  {
    en: [
      'How do I hide my number?',
      'For one call, dial *31# before the number. To hide it always, turn off Show my number under Telephony in the router’s settings. Emergency services always see it.',
    ],
    de: [
      'Wie unterdrücke ich meine Rufnummer?',
      'Für einen Anruf wählen Sie *31# vor der Nummer. Dauerhaft schalten Sie in den Router-Einstellungen unter Telefonie die Rufnummernanzeige aus. Notrufstellen sehen die Nummer immer.',
    ],
  },
  {
    en: [
      'Does my phone work in a power cut?',
      'No. The router needs power, so even emergency calls fail without it. Keep a charged mobile to hand. If you rely on a care alarm, ask us for a backup battery.',
    ],
    de: [
      'Funktioniert mein Telefon bei Stromausfall?',
      'Nein. Der Router braucht Strom, ohne ihn gehen auch keine Notrufe. Halten Sie ein geladenes Handy bereit. Wenn Sie auf einen Hausnotruf angewiesen sind, fragen Sie uns nach einem Notstrom-Akku.',
    ],
  },
  {
    en: [
      'What do international calls cost?',
      'It depends on the country, and on whether you call a landline or a mobile: see the [price list](https://auroria.example/prices). Dial 00, the country code, then the number, usually without its first 0.',
    ],
    de: [
      'Was kosten Anrufe ins Ausland?',
      'Das hängt vom Land ab und davon, ob Sie ein Festnetz oder ein Handy anrufen, siehe [Preisliste](https://auroria.example/prices). Wählen Sie 00, die Landesvorwahl und dann die Nummer, meist ohne die erste 0.',
    ],
  },
  {
    en: [
      'Why do my calls crackle or echo?',
      '- Move a cordless phone’s base a metre away from the router.\n- Charge or replace the handset’s batteries.\n- Turn the speaker down; it is the usual cause of an echo.\n\nIf a corded phone crackles too, report a fault.',
    ],
    de: [
      'Warum rauscht oder hallt es beim Telefonieren?',
      '- Stellen Sie die Basis eines schnurlosen Telefons einen Meter vom Router weg.\n- Laden oder tauschen Sie die Akkus.\n- Stellen Sie den Lautsprecher leiser; er ist die häufigste Ursache für ein Echo.\n\nRauscht auch ein Schnurtelefon, melden Sie eine Störung.',
    ],
  },
  {
    en: [
      'How do I connect a cordless phone to the router?',
      '1. Start registration in the handset’s menu.\n2. Within two minutes, hold the DECT button on the router until it blinks.\n3. If the handset asks for a PIN, enter the one on the underside of the router.',
    ],
    de: [
      'Wie melde ich ein schnurloses Telefon am Router an?',
      '1. Starten Sie im Menü des Mobilteils die Anmeldung.\n2. Halten Sie binnen zwei Minuten die DECT-Taste am Router gedrückt, bis sie blinkt.\n3. Fragt das Mobilteil nach einer PIN, geben Sie die von der Unterseite des Routers ein.',
    ],
  },
  {
    en: [
      'Can I bar premium-rate numbers?',
      'Yes, free of charge. [Call us](tel:+493023125000) and we bar them the same day, along with calls abroad if you wish. Emergency and freephone numbers always work.',
    ],
    de: [
      'Kann ich teure Sonderrufnummern sperren lassen?',
      'Ja, kostenlos. [Rufen Sie uns an](tel:+493023125000), dann sperren wir sie noch am selben Tag, auf Wunsch auch Auslandsanrufe. Notrufe und kostenlose Nummern bleiben erreichbar.',
    ],
  },
];

/** Made up for a made-up operator and its made-up devices. The German is model-translated. */
export const SERVICE_FAQS: Record<string, Faq[]> = { internet, tv, mobile, telephony };
