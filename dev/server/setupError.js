/** A fault in the developer's machine or command line. Its message says what to do. */
export class SetupError extends Error {}

/** Prints a SetupError as one line, or any other error with its stack, and exits with status 1. */
export function exitWithError(error) {
  const isExpected = error instanceof SetupError || String(error.code).startsWith('ERR_PARSE_ARGS');
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
