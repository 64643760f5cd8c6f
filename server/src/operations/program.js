import { Command } from 'commander';

const USAGE_EXIT_CODE = 2;

/** Returns the commander program of the npm script `scriptName`. A usage error exits with code 2. */
export const createProgram = (scriptName, description) =>
  new Command(`npm run ${scriptName} --`)
    .description(description)
    .showHelpAfterError('Add --help for the usage.')
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : USAGE_EXIT_CODE));
