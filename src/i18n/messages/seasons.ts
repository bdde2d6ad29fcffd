import { defineMessages } from '../defineMessages';

export const seasons = defineMessages({ en: {}, de: {} });
