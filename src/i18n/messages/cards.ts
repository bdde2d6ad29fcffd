import { defineMessages } from '../defineMessages';

export const cards = defineMessages({ en: {}, de: {} });
