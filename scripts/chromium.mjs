import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { readEnvironment } from '../dev/server/environment.js';
import { SetupError } from '../dev/server/setupError.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const LOOPBACK_ONLY_ARGUMENT = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';

/** Returns Playwright's launch options for the browser at `CHROMIUM_PATH`, or the first one on `PATH`. */
export function getLaunchOptions({ CHROMIUM_PATH, PATH = '' } = readEnvironment()) {
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) => PATH.split(delimiter).map((directory) => join(directory, name)));
  const executablePath = candidates.find((path) => existsSync(path));
  if (!executablePath) {
    const location = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH';
    throw new SetupError(`Chromium was not found ${location}. Install it, or set CHROMIUM_PATH to Chromium or Chrome.`);
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic', LOOPBACK_ONLY_ARGUMENT] };
}
