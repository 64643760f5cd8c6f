import { RULE_SETS } from '../src/eligibility/ruleSets.js';
import { formatStatus } from '../src/operations/formatStatus.js';
import { runCommand } from '../src/operations/runCommand.js';
import { collectStatus, listProblems } from '../src/operations/status.js';

await runCommand(async ({ db, clock }) => {
  const status = await collectStatus({ db, now: clock.now(), ruleSets: RULE_SETS });
  const problems = listProblems(status);
  console.log(formatStatus(status, problems));
  if (problems.length > 0) process.exitCode = 1;
});
