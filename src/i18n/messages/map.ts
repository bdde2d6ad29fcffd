import { defineMessages } from '../defineMessages';

export const map = defineMessages({
  en: {
    label: 'Map of destinations',
    showMyLocation: 'Show my location',
    showRegion: 'Centre on the region',
    sharedPosition: '{{count}} destinations here',
    coordinateCredit: 'Coordinates © OpenStreetMap contributors',
    fallback: {
      offline: 'You are offline. Here are your destinations as a list.',
      unavailable:
        'The map is not available in this version. Here are your destinations as a list.',
      failed: 'The map could not be loaded. Here are your destinations as a list.',
    },
    location: {
      denied: 'Gipfelplus may not use your location. You can allow it in your phone’s settings.',
      unavailable: 'Your location could not be found. Check that location services are on.',
    },
    position: {
      label: 'Position (optional)',
      hint: 'Without a position there is no pin, route or forecast.',
      choose: 'Choose on map',
      useCurrent: 'My location',
      remove: 'Remove position',
      instruction: 'Tap the map where the destination is.',
      confirm: 'Use this position',
      failed: 'The map could not be loaded.',
    },
  },
  de: {
    label: 'Karte der Ziele',
    showMyLocation: 'Meinen Standort anzeigen',
    showRegion: 'Auf die Region zentrieren',
    sharedPosition: '{{count}} Ziele an diesem Ort',
    coordinateCredit: 'Koordinaten © OpenStreetMap-Mitwirkende',
    fallback: {
      offline: 'Du bist offline. Hier sind deine Ziele als Liste.',
      unavailable:
        'Die Karte ist in dieser Version nicht verfügbar. Hier sind deine Ziele als Liste.',
      failed: 'Die Karte konnte nicht geladen werden. Hier sind deine Ziele als Liste.',
    },
    location: {
      denied:
        'Gipfelplus darf deinen Standort nicht verwenden. Du kannst das in den Handy-Einstellungen erlauben.',
      unavailable: 'Dein Standort wurde nicht gefunden. Prüfe, ob die Ortung eingeschaltet ist.',
    },
    position: {
      label: 'Position (optional)',
      hint: 'Ohne Position gibt es keinen Pin, keine Route und keine Wetterprognose.',
      choose: 'Auf Karte wählen',
      useCurrent: 'Mein Standort',
      remove: 'Position entfernen',
      instruction: 'Tippe auf der Karte dorthin, wo das Ziel liegt.',
      confirm: 'Position übernehmen',
      failed: 'Die Karte konnte nicht geladen werden.',
    },
  },
});
