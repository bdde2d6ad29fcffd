import { spawnSync } from 'node:child_process';

import { LOOPBACK_HOST } from '../dev/emulators/emulatorConfig';
import { listMissingExecutables, runWithEmulators } from './emulatorProcesses';

const expoCommand = ['expo start', ...process.argv.slice(2)].join(' ');
const missingExecutables = listMissingExecutables();

if (missingExecutables.length === 0) {
  process.env.EXPO_PUBLIC_EMULATOR_HOST ??= LOOPBACK_HOST;
  void runWithEmulators(`tsx dev/emulators/createTestLogin.ts && ${expoCommand}`);
} else {
  console.warn(
    `The emulators need the Firebase CLI and Java. Not found on PATH: ${missingExecutables.join(', ')}.\n` +
      'Serving the app without accounts, sync and weather.\n',
  );
  process.exitCode = spawnSync(expoCommand, { shell: true, stdio: 'inherit' }).status ?? 0;
}
