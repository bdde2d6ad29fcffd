import { captureException, init } from '@sentry/react-native';

import { getAppVersion } from '../config/appVersion';
import { environment } from '../config/environment';
import type { CrashReporter } from './CrashReporter';
import { sanitizeEvent } from './sanitizeEvent';

export function createDeviceCrashReporter(dsn = environment.sentryDsn): CrashReporter {
  if (!dsn) return { reportError: (error) => console.error(error) };
  init({
    dsn,
    release: `gipfelplus@${getAppVersion()}`,
    // The native SDK caches events offline, adds an installation id and bypasses `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: sanitizeEvent,
  });
  return { reportError: (error) => void captureException(error) };
}
