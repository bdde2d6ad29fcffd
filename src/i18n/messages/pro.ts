import { defineMessages } from '../defineMessages';

export const pro = defineMessages({ en: {}, de: {} });
