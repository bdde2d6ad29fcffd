import { defineMessages } from '../defineMessages';

export const memories = defineMessages({ en: {}, de: {} });
