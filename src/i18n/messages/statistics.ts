import { defineMessages } from '../defineMessages';

export const statistics = defineMessages({ en: {}, de: {} });
