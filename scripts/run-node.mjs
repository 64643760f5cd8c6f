import { spawnSync } from 'node:child_process';
import { ROOT_DIRECTORY } from './expo.mjs';

/** Runs Node with `args` in the repository root, on this terminal. Returns whether it succeeded. */
export const runNode = (args, env = {}) =>
  spawnSync(process.execPath, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit', env: { ...process.env, ...env } })
    .status === 0;
