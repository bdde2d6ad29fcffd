import type { CrashReporter } from './CrashReporter';

export function createDeviceCrashReporter(): CrashReporter {
  return { reportError: () => undefined };
}
