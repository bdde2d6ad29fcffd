import { defineMessages } from '../defineMessages';

export const visits = defineMessages({ en: {}, de: {} });
