import { defineMessages } from '../defineMessages';

export const pro = defineMessages({
  en: {
    title: 'Gipfelplus Pro',
    locked: { title: 'More from every season', message: 'Pay once. No subscription.' },
    unlocked: { title: 'Pro is unlocked', message: 'Thank you for supporting Gipfelplus.' },
    buy: 'Buy Pro for {{price}}',
    loadingPrice: 'Loading the price',
    restore: 'Restore purchase',
    freeTier: 'Always free: one profile, unlimited visits, the map, trips, sync and backups.',
    promotion: {
      message: 'Family profiles, detailed statistics and all designs with one purchase.',
      action: 'Unlock with Pro',
    },
    feature: {
      family: { title: 'Family profiles', message: 'Everyone’s own fares and savings' },
      statistics: {
        title: 'Detailed statistics',
        message: 'Progress, months and top destinations',
      },
      renewal: { title: 'Renewal check', message: 'Whose pass is worth buying again' },
      designs: { title: 'All eight designs', message: 'Each in light and dark' },
      calendar: { title: 'Trip calendar', message: 'Your month at a glance' },
      notifications: { title: 'Notifications', message: 'Trip reminders and the daily tip' },
      collages: { title: 'Photo collages', message: 'Season cards with your own pictures' },
    },
    notice: {
      purchase: {
        cancelled: 'Purchase cancelled. You can carry on with the free version.',
        failed: 'The purchase did not go through. Please try again.',
        storeUnavailable: 'The store is not available, so Pro cannot be bought at the moment.',
      },
      restore: {
        cancelled: 'Restore cancelled. Nothing has changed.',
        failed: 'Your purchase could not be checked. Nothing has changed. Please try again.',
        storeUnavailable:
          'The store is not available. If your account has Pro, sign in and restore again.',
        notFound: 'No purchase of Pro was found. All your data is still there.',
      },
    },
  },
  de: {
    title: 'Gipfelplus Pro',
    locked: { title: 'Mehr von jeder Saison', message: 'Einmal zahlen. Kein Abo.' },
    unlocked: {
      title: 'Pro ist freigeschaltet',
      message: 'Danke, dass du Gipfelplus unterstützt.',
    },
    buy: 'Pro um {{price}} kaufen',
    loadingPrice: 'Preis wird geladen',
    restore: 'Kauf wiederherstellen',
    freeTier:
      'Immer gratis: ein Profil, beliebig viele Besuche, Karte, Ausflüge, Synchronisierung und Sicherungen.',
    promotion: {
      message: 'Familienprofile, ausführliche Statistik und alle Designs mit einem Kauf.',
      action: 'Mit Pro freischalten',
    },
    feature: {
      family: { title: 'Familienprofile', message: 'Eigene Tarife und Ersparnis für alle' },
      statistics: { title: 'Ausführliche Statistik', message: 'Verlauf, Monate und Top-Ziele' },
      renewal: {
        title: 'Verlängerungs\u00adcheck',
        message: 'Für wen sich das Ticket wieder lohnt',
      },
      designs: { title: 'Alle acht Designs', message: 'Jedes in Hell und Dunkel' },
      calendar: { title: 'Ausflugs\u00adkalender', message: 'Dein Monat auf einen Blick' },
      notifications: { title: 'Mitteilungen', message: 'Am Ausflugstag und zum Tagestipp' },
      collages: { title: 'Fotocollagen', message: 'Die Saison mit deinen Bildern teilen' },
    },
    notice: {
      purchase: {
        cancelled: 'Kauf abgebrochen. Du kannst die Gratisversion weiter nutzen.',
        failed: 'Der Kauf hat nicht geklappt. Bitte versuch es noch einmal.',
        storeUnavailable:
          'Der Store ist nicht verfügbar, daher kannst du Pro derzeit nicht kaufen.',
      },
      restore: {
        cancelled: 'Wiederherstellung abgebrochen. Es hat sich nichts geändert.',
        failed:
          'Dein Kauf konnte nicht geprüft werden. Es hat sich nichts geändert. Bitte versuch es noch einmal.',
        storeUnavailable:
          'Der Store ist nicht verfügbar. Wenn dein Konto Pro hat, melde dich an und versuch es noch einmal.',
        notFound: 'Es wurde kein Kauf von Pro gefunden. Alle deine Daten sind noch da.',
      },
    },
  },
});
