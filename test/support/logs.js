import { createLogger } from '../../server/src/logger.js';

/** Returns `{ logger, lines }`: the production logger, and the lines that it has written. */
export function createCapturingLogger(level = 'trace') {
  const lines = [];
  return { logger: createLogger({ level, destination: { write: (line) => lines.push(line) } }), lines };
}
