import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline and returns its standard output. */
export function runExpo(args: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}
