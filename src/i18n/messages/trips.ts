import { defineMessages } from '../defineMessages';

export const trips = defineMessages({ en: {}, de: {} });
