import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import qrcode from 'qrcode-terminal';
import { EXPO_CLI_PATH, EXPO_OFFLINE_ENV, ROOT_DIRECTORY } from '../../scripts/expo.mjs';

const findLanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';

/** Serves dev/index.js, passing it its settings. Returns the child process. */
export function startExpo({ env, port, apiPort, isSampleData, hasFakePush }) {
  // Expo prints no QR code in the headless mode that keeps it from broadcasting.
  const phoneUrl = `exp://${env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress()}:${port}`;
  qrcode.generate(phoneUrl, { small: true });
  console.log(`Phone:   ${phoneUrl}`);
  console.log(`Browser: http://localhost:${port}\nAPI:     http://localhost:${apiPort}\n`);

  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', port, 'dev'], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...EXPO_OFFLINE_ENV,
      ...env,
      EXPO_PUBLIC_DEV_API_PORT: apiPort,
      EXPO_PUBLIC_DEV_SAMPLE_DATA: isSampleData,
      EXPO_PUBLIC_DEV_FAKE_PUSH: hasFakePush,
    },
  });
}
