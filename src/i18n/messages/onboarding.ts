import { defineMessages } from '../defineMessages';

export const onboarding = defineMessages({ en: {}, de: {} });
