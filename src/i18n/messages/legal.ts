import { defineMessages } from '../defineMessages';

export const legal = defineMessages({ en: {}, de: {} });
