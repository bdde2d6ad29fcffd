import { defineMessages } from '../defineMessages';

export const legal = defineMessages({
  en: {
    privacyTitle: 'Privacy',
    aboutTitle: 'About Gipfelplus',
    version: 'Version {{version}}',
    operator: 'Operator',
    privacyPolicy: 'Full privacy policy',
    accountDeletion: 'Delete an account without the app',
    creditsTitle: 'Data and licences',
    privacy: {
      device: {
        title: 'On your phone',
        text: 'Profiles, visits, trips and photos are stored in the app’s private storage, which your phone’s own backup can include. Photos are stored without location tags. The app has no advertising and no usage tracking.',
      },
      account: {
        title: 'With an account',
        text: 'An account is optional. If you create one, Google Firebase processes your e-mail address, password and IP address for sign-in. Your entries, photos and proof of purchase are stored on our Firebase server for sync. Deleting the account in Settings removes them.',
      },
      weather: {
        title: 'Weather',
        text: 'The app sends our server a date and the coordinates of a trip’s destination, or of the region’s centre for suggestions. This also happens without an account, and the server sees your IP address. It asks Open-Meteo using rounded coordinates only.',
      },
      location: {
        title: 'Location',
        text: 'If you allow it, your position is used on the phone to sort destinations. It leaves the phone only if you save it as the position of your own destination.',
      },
      map: {
        title: 'Map',
        text: 'When you open the map, Mapbox receives your IP address, the area that you view and a random identifier that counts map users. Its telemetry is switched off. “Route” passes the destination’s coordinates to your maps app.',
      },
      calendar: {
        title: 'Calendar and notifications',
        text: 'The app adds and updates only the calendar events that you export. Notifications are scheduled on the phone, without a server.',
      },
      crash: {
        title: 'Error reports',
        text: 'If the app fails, Sentry receives the kind of error, its position in the program, the app version and the operating system. Reports contain none of your entries and no identifier.',
      },
    },
    credits: {
      fares: {
        title: 'Fares and discounts',
        text: 'Guide prices from the public compilations by leokohlweg-lgtm and Mottul',
      },
      coordinates: { title: 'Coordinates', text: '© OpenStreetMap contributors, ODbL' },
      map: { title: 'Map', text: '© Mapbox, © OpenStreetMap contributors' },
      weather: { title: 'Weather', text: 'Open-Meteo.com, CC BY 4.0' },
      font: {
        title: 'Manrope typeface',
        text: 'The Manrope Project Authors, SIL Open Font License 1.1',
      },
      icons: { title: 'Ionicons', text: 'Ionic, MIT licence' },
      software: {
        title: 'React Native and Expo',
        text: 'Meta Platforms and 650 Industries, MIT licence',
      },
    },
  },
  de: {
    privacyTitle: 'Datenschutz',
    aboutTitle: 'Über Gipfelplus',
    version: 'Version {{version}}',
    operator: 'Impressum',
    privacyPolicy: 'Vollständige Datenschutzerklärung',
    accountDeletion: 'Konto ohne App löschen',
    creditsTitle: 'Daten und Lizenzen',
    privacy: {
      device: {
        title: 'Auf deinem Handy',
        text: 'Profile, Besuche, Ausflüge und Fotos liegen im privaten Speicher der App, den die Sicherung deines Handys enthalten kann. Fotos werden ohne Ortsangaben gespeichert. Die App enthält keine Werbung und kein Nutzungstracking.',
      },
      account: {
        title: 'Mit Konto',
        text: 'Ein Konto ist freiwillig. Legst du eines an, verarbeitet Google Firebase für die Anmeldung deine E-Mail-Adresse, dein Passwort und deine IP-Adresse. Einträge, Fotos und Kaufnachweis liegen zur Synchronisierung auf unserem Firebase-Server. Löschst du das Konto in den Einstellungen, werden sie entfernt.',
      },
      weather: {
        title: 'Wetter',
        text: 'Die App schickt unserem Server ein Datum und die Koordinaten des Ausflugsziels, für Vorschläge jene der Regionsmitte. Das geschieht auch ohne Konto, und der Server sieht dabei deine IP-Adresse. Bei Open-Meteo fragt er nur mit gerundeten Koordinaten an.',
      },
      location: {
        title: 'Standort',
        text: 'Wenn du es erlaubst, dient dein Standort am Handy zum Sortieren der Ziele. Er verlässt das Handy nur, wenn du ihn als Position eines eigenen Ziels speicherst.',
      },
      map: {
        title: 'Karte',
        text: 'Öffnest du die Karte, erhält Mapbox deine IP-Adresse, den Kartenausschnitt und eine zufällige Kennung zum Zählen der Kartennutzung. Die Telemetrie ist ausgeschaltet. „Route“ übergibt die Koordinaten des Ziels an deine Karten-App.',
      },
      calendar: {
        title: 'Kalender und Mitteilungen',
        text: 'Die App erstellt und ändert nur die Termine, die du exportierst. Mitteilungen werden am Handy geplant, ohne Server.',
      },
      crash: {
        title: 'Fehlerberichte',
        text: 'Bei einem Fehler erhält Sentry die Fehlerart, die Stelle im Programm, die App-Version und das Betriebssystem. Berichte enthalten weder deine Einträge noch eine Kennung.',
      },
    },
    credits: {
      fares: {
        title: 'Tarife und Rabatte',
        text: 'Richtpreise aus den öffentlichen Sammlungen von leokohlweg-lgtm und Mottul',
      },
      coordinates: { title: 'Koordinaten', text: '© OpenStreetMap-Mitwirkende, ODbL' },
      map: { title: 'Karte', text: '© Mapbox, © OpenStreetMap-Mitwirkende' },
      weather: { title: 'Wetter', text: 'Open-Meteo.com, CC BY 4.0' },
      font: {
        title: 'Schrift Manrope',
        text: 'The Manrope Project Authors, SIL Open Font License 1.1',
      },
      icons: { title: 'Ionicons', text: 'Ionic, MIT-Lizenz' },
      software: {
        title: 'React Native und Expo',
        text: 'Meta Platforms und 650 Industries, MIT-Lizenz',
      },
    },
  },
});
