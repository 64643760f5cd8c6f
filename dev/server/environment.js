import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const ENV_FILE_URL = new URL('../../.env', import.meta.url);

/** Returns the shell's variables over those of `.env`. `process.env` is left alone, so tests never inherit real keys. */
export const readEnvironment = () => ({
  ...(existsSync(ENV_FILE_URL) && parseEnv(readFileSync(ENV_FILE_URL, 'utf8'))),
  ...process.env,
});
