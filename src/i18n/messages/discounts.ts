import { defineMessages } from '../defineMessages';

export const discounts = defineMessages({ en: {}, de: {} });
