import { RULE_SETS } from '../src/eligibility/ruleSets.js';
import { formatStatus } from '../src/operations/formatStatus.js';
import { createProgram } from '../src/operations/program.js';
import { runCommand } from '../src/operations/runCommand.js';
import { collectStatus, listProblems } from '../src/operations/status.js';

createProgram('status', 'Print the health of ingestion and delivery. Exits 1 if anything needs attention.').parse();

await runCommand(async ({ db, config, clock }) => {
  const status = await collectStatus({ db, config, now: clock.now(), ruleSets: RULE_SETS });
  const problems = listProblems(status);
  console.log(formatStatus(status, problems));
  if (problems.length > 0) process.exitCode = 1;
});
