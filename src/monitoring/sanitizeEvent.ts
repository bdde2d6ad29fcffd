import type { ErrorEvent, Exception } from '@sentry/react-native';
import { Platform } from 'react-native';

const ERROR_TYPE_PATTERN = /^\w*(Error|Exception|Rejection)$/;
const BUNDLE_NAME_PATTERN = /(index\.android\.bundle|main\.jsbundle)$/;

function sanitizeException({
  type = '',
  value: message = '',
  stacktrace,
  mechanism,
}: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      // The stack parser also turns lines of a multi-line message into frames.
      frames: stacktrace?.frames?.map(
        ({ filename = '', function: functionName = '', lineno, colno }) => ({
          filename: `app:///${BUNDLE_NAME_PATTERN.exec(filename)?.[0] ?? ''}`,
          function: message.includes(functionName) ? undefined : functionName,
          lineno,
          colno,
        }),
      ),
    },
  };
}

/** Rebuilds the event from an allowlist. Messages are dropped, because any of them can quote user text. */
export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
