import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Turns off the Expo CLI's online checks, telemetry, and Bonjour and DHCP broadcasts. */
export const EXPO_OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

// The Hermes compiler has no Linux binary for Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

export const NATIVE_EXPORT_ARGUMENTS = [
  '--platform',
  'ios',
  '--platform',
  'android',
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
];

/** Runs the Expo CLI without the app settings of the shell and of `.env`. Rejects with its output on failure. */
export function runIsolatedExpo(args, env = {}) {
  const isAppSetting = (name) =>
    name.startsWith('EXPO_PUBLIC_') || ['GOOGLE_MAPS_ANDROID_KEY', 'PUBLIC_WEB_URL'].includes(name);
  const shellEnv = Object.fromEntries(Object.entries(process.env).filter(([name]) => !isAppSetting(name)));
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...shellEnv, ...EXPO_OFFLINE_ENV, EXPO_NO_DOTENV: '1', ...env },
  });
}

/** Exports the web app of a project root (`.` or `dev`). It calls the API at the origin that serves it. */
export const exportWebApp = ({ outputDirectory, projectRoot = '.', env }) =>
  runIsolatedExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, projectRoot], env);
