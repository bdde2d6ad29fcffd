import { defineMessages } from '../defineMessages';

export const onboarding = defineMessages({
  en: {
    headline: 'See when your pass has paid off.',
    tagline: 'For the leisure pass of Tyrol and Innsbruck',
    start: 'Get started',
    signIn: 'Sign in',
    restore: 'Restore a backup',
    benefits: {
      logging: {
        title: 'Log a visit in seconds',
        message: 'With fares for lifts, pools and museums',
      },
      savings: {
        title: 'Watch your savings grow',
        message: 'Every visit counts towards your pass',
      },
      offline: { title: 'Works on any summit', message: 'No signal and no account needed' },
    },
    step: 'Step {{stepNumber}} of {{stepCount}}',
    appearance: {
      title: 'Make it yours',
      message: 'You can change all of this later in Settings.',
    },
    profile: { title: 'You and your pass', message: 'Enter what you paid, or tap your price.' },
    season: {
      title: 'Your season',
      message: 'The pass runs from October to September. Change the dates if yours differs.',
    },
    greeting: 'Welcome, {{name}}!',
    ready: 'Your first visit is waiting.',
  },
  de: {
    headline: 'Sieh, wann sich dein Ticket rentiert.',
    tagline: 'Für deine Freizeit in Tirol und Innsbruck',
    start: 'Los geht’s',
    signIn: 'Anmelden',
    restore: 'Sicherung laden',
    benefits: {
      logging: {
        title: 'In Sekunden eingetragen',
        message: 'Mit Tarifen für Bahnen, Bäder, Museen',
      },
      savings: {
        title: 'Deine Ersparnis wächst mit',
        message: 'Jeder Besuch zählt für dein Ticket',
      },
      offline: { title: 'Funktioniert auf jedem Gipfel', message: 'Ohne Empfang und ohne Konto' },
    },
    step: 'Schritt {{stepNumber}} von {{stepCount}}',
    appearance: {
      title: 'Ganz wie du magst',
      message: 'Das kannst du später in den Einstellungen ändern.',
    },
    profile: {
      title: 'Du und dein Ticket',
      message: 'Gib ein, was du bezahlt hast, oder tippe auf deinen Preis.',
    },
    season: {
      title: 'Deine Saison',
      message:
        'Das Ticket gilt von Oktober bis September. Ändere den Zeitraum, falls deiner abweicht.',
    },
    greeting: 'Griaß di, {{name}}!',
    ready: 'Dein erster Besuch wartet.',
  },
});
