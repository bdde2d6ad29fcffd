import { defineMessages } from '../defineMessages';

export const data = defineMessages({ en: {}, de: {} });
