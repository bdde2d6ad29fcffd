import { defineMessages } from '../defineMessages';

export const weather = defineMessages({ en: {}, de: {} });
