import { concurrently } from 'concurrently';
import { context } from 'esbuild';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import which from 'which';

import { EMULATOR_PROJECT_ID } from '../dev/emulators/emulatorConfig';
import { startWeatherServer } from '../dev/weather/startWeatherServer';
import { createFunctionsBuildOptions } from './functionsBuildOptions';

const START_COMMAND = `firebase emulators:start --config firebase.emulators.json --project ${EMULATOR_PROJECT_ID} --only auth,firestore,functions`;
const LOG_FILE = 'emulators.log';

export function listMissingExecutables(): string[] {
  return ['firebase', 'java'].filter((name) => !which.sync(name, { nothrow: true }));
}

/** Disables the Firebase CLI's login, telemetry, update checks and metadata server lookup. */
function createOfflineEnvironment() {
  const configDirectory = path.resolve('.cache/firebase-cli');
  mkdirSync(path.join(configDirectory, 'configstore'), { recursive: true });
  writeFileSync(
    path.join(configDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return {
    XDG_CONFIG_HOME: configDirectory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
}

/**
 * Starts the emulators and the weather server, runs the shell command `command` once they respond,
 * and stops them when it exits. Sets `process.exitCode` to 1 if `command` fails.
 */
export async function runWithEmulators(command: string): Promise<void> {
  const bundler = await context(
    createFunctionsBuildOptions('dev/functions/index.ts', 'dev/functions/lib'),
  );
  await bundler.rebuild();
  await bundler.watch();
  const weatherServer = startWeatherServer();

  console.log(`Starting the Firebase emulators; their output is in ${LOG_FILE}.`);
  const { commands, result } = concurrently(
    [
      {
        command: `${START_COMMAND} > ${LOG_FILE} 2>&1`,
        // The default of 10 s for loading the functions is too short on a busy machine.
        env: { ...createOfflineEnvironment(), FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
        raw: false,
      },
      { command: `tsx scripts/waitForEmulators.ts && ${command}` },
    ],
    { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'command-1' },
  );
  const exitCode = await result.then(
    () => 0,
    () => 1,
  );
  if (exitCode !== 0 && !commands[0]?.killed)
    console.error(`The Firebase emulators exited early; see ${LOG_FILE}.`);

  weatherServer.close();
  await bundler.dispose();
  process.exitCode = exitCode;
}
