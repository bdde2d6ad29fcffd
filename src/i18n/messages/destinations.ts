import { defineMessages } from '../defineMessages';

export const destinations = defineMessages({ en: {}, de: {} });
