import { defineMessages } from '../defineMessages';

export const help = defineMessages({ en: { title: 'Help' }, de: { title: 'Hilfe' } });
