import { defineMessages } from '../defineMessages';

export const designs = defineMessages({ en: {}, de: {} });
