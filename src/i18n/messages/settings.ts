import { defineMessages } from '../defineMessages';

export const settings = defineMessages({
  en: {
    title: 'Settings',
    appearance: 'Appearance',
    design: 'Design',
    language: 'Language',
    mode: 'Mode',
    modes: { light: 'Light', dark: 'Dark', system: 'System' },
    general: 'General',
    information: 'Information',
    pro: 'Gipfelplus Pro',
    proActive: 'Active',
  },
  de: {
    title: 'Einstellungen',
    appearance: 'Darstellung',
    design: 'Design',
    language: 'Sprache',
    mode: 'Modus',
    modes: { light: 'Hell', dark: 'Dunkel', system: 'System' },
    general: 'Allgemein',
    information: 'Informationen',
    pro: 'Gipfelplus Pro',
    proActive: 'Aktiv',
  },
});
