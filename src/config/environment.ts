function readOptionalValue(value: unknown): string | undefined {
  return typeof value === 'string' && value !== '' ? value : undefined;
}

/** Build-time configuration, documented in `.env.example`. Expo inlines each `process.env` access. */
export const environment = {
  firebaseApiKey: readOptionalValue(process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
  firebaseProjectId: readOptionalValue(process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
  firebaseAppId: readOptionalValue(process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  mapboxAccessToken: readOptionalValue(process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN),
  sentryDsn: readOptionalValue(process.env.EXPO_PUBLIC_SENTRY_DSN),
  operatorName: readOptionalValue(process.env.EXPO_PUBLIC_OPERATOR_NAME),
  operatorAddress: readOptionalValue(process.env.EXPO_PUBLIC_OPERATOR_ADDRESS),
  operatorEmail: readOptionalValue(process.env.EXPO_PUBLIC_OPERATOR_EMAIL),
  privacyPolicyUrl: readOptionalValue(process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL),
  accountDeletionUrl: readOptionalValue(process.env.EXPO_PUBLIC_ACCOUNT_DELETION_URL),
};
