// `npm run dev:scenario`: sends one command to the running `npm run dev`.
import { loadDevConfig } from './devConfig.js';
import { readEnvironment } from './environment.js';
import { SCENARIO_NAMES } from './scenarioRoutes.js';
import { exitWithError, SetupError } from './setupError.js';

const USAGE = `Usage: npm run dev:scenario -- <command> [notice id]

  move-deadline [days]   Moves the dates by that many business days (default 2; may be negative)
  withdraw               Posts a cancellation
  remind                 Moves the clock of server and app to the notice's next reminder

The notice defaults to that of the newest reminder chosen in the app.`;

async function sendScenario([name, ...args]) {
  const noticeIds = args.filter((argument) => !/^[+-]?\d{1,3}$/.test(argument));
  if (!SCENARIO_NAMES.includes(name) || noticeIds.length > 1) throw new SetupError(USAGE);
  const dayCount = Number(args.find((argument) => argument !== noticeIds[0]) ?? 2);
  // The browser's address bar shows an id with its colon encoded.
  const noticeId = noticeIds[0]?.replace(/%3A/i, ':');

  const { port } = loadDevConfig(readEnvironment());
  const response = await fetch(`http://127.0.0.1:${port}/dev/scenarios/${name}`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ noticeId, dayCount }),
  }).catch(() => {
    throw new SetupError(`Nothing answers on port ${port}. Start \`npm run dev\` first, with the same PORT.`);
  });
  const { message } = await response.json();
  if (!response.ok) throw new SetupError(message);
  console.log(message);
}

await sendScenario(process.argv.slice(2)).catch(exitWithError);
