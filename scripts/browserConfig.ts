import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';
import which from 'which';

const PORT = 4173;
const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const executablePath =
    (process.env.CHROMIUM_PATH as string | undefined) ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(
      `CHROMIUM_PATH is unset and PATH contains none of: ${EXECUTABLE_NAMES.join(', ')}`,
    );
  return executablePath;
}

/** Playwright settings shared by the browser tests, the benchmark and the screenshots. */
export const browserConfig = {
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Vienna',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // The resolver rule fails every request that is not to loopback.
      args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
        '--no-proxy-server',
        '--disable-quic',
        '--enable-unsafe-swiftshader',
      ],
    },
  },
  webServer: {
    command: `tsx scripts/serveBuild.ts dev/browser/dist ${PORT}`,
    cwd: path.resolve(__dirname, '..'),
    url: `http://127.0.0.1:${PORT}`,
  },
} satisfies PlaywrightTestConfig;
