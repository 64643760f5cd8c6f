import { spawn, spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import qrcode from 'qrcode-terminal';
import { EXPO_CLI_PATH, EXPO_OFFLINE_ENV, ROOT_DIRECTORY } from '../../scripts/expo.mjs';
import { SetupError } from './setupError.js';

// Expo Go on an iPhone compares its account with the manifest's `username`, which an offline CLI omits.
const createExpoEnv = (env, isOnline) => ({ ...EXPO_OFFLINE_ENV, ...env, ...(isOnline && { EXPO_OFFLINE: '0' }) });

const findLanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';

/** Returns the name of the Expo CLI's account. It contacts Expo's API only if the CLI has a session. */
export function readExpoAccountName(env) {
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO_CLI_PATH, 'whoami'], {
    env: createExpoEnv(env, true),
    encoding: 'utf8',
  });
  if (status === 0) return stdout.trim();
  const [reason] = stderr.trim().split('\n');
  throw new SetupError(`--iphone needs an Expo account (${reason}). Run \`npx expo login\`.`);
}

/** Serves dev/index.js, passing it its settings. Returns the child process. */
export function startExpo({ env, port, apiPort, isSampleData, hasFakePush, accountName }) {
  // Expo prints no QR code in the headless mode that keeps it from broadcasting.
  const phoneUrl = `exp://${env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress()}:${port}`;
  qrcode.generate(phoneUrl, { small: true });
  console.log(`Phone:   ${phoneUrl}`);
  const iphoneHint = accountName ? `sign in to Expo Go as ${accountName}` : 'Expo Go needs `npm run dev -- --iphone`';
  console.log(`iPhone:  ${iphoneHint}`);
  console.log(`Browser: http://localhost:${port}\nAPI:     http://localhost:${apiPort}\n`);

  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', port, 'dev'], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...createExpoEnv(env, Boolean(accountName)),
      EXPO_PUBLIC_DEV_API_PORT: apiPort,
      EXPO_PUBLIC_DEV_SAMPLE_DATA: isSampleData,
      EXPO_PUBLIC_DEV_FAKE_PUSH: hasFakePush,
    },
  });
}
