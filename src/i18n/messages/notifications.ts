import { defineMessages } from '../defineMessages';

export const notifications = defineMessages({
  en: {
    title: 'Notifications',
    subtitle: 'Trip reminders and tips',
    reminders: 'Trip reminders',
    reminderTitle: 'Today: {{name}}',
    reminderBody: 'Pack your pass and check the opening hours. Have a great day!',
    tip: 'Tip of the day',
    tipTime: 'Daily, around 9:00',
    denied: {
      title: 'Notifications are blocked',
      message: 'Allow notifications for Gipfelplus in your phone’s settings, then try again.',
      confirm: 'Open settings',
    },
  },
  de: {
    title: 'Mitteilungen',
    subtitle: 'Erinnerungen und Tipps',
    reminders: 'Erinnerungen an Ausflüge',
    reminderTitle: 'Heute: {{name}}',
    reminderBody: 'Ticket einpacken, Öffnungszeiten prüfen und los. Viel Spaß!',
    tip: 'Tipp des Tages',
    tipTime: 'Täglich gegen 9 Uhr',
    denied: {
      title: 'Mitteilungen sind blockiert',
      message:
        'Erlaube Mitteilungen für Gipfelplus in den Einstellungen deines Handys und versuch es dann noch einmal.',
      confirm: 'Einstellungen öffnen',
    },
  },
});
