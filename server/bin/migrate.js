import { migrateDatabase } from '../src/database/migrations.js';
import { runCommand } from '../src/operations/runCommand.js';

await runCommand(
  async ({ config }) => {
    for (const name of await migrateDatabase(config.databaseUrl)) console.log(`Applied ${name}`);
    console.log('The database is up to date.');
  },
  { requiresSchema: false },
);
