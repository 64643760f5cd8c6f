import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { checkDatabaseServer, getServerUrl } from '../../../dev/server/databaseServer.js';
import { exportWebApp } from '../../../scripts/expo.mjs';

/** Exports the production web app once per run, unless `TEST_WEB_ROOT` names an existing export. */
export default async function setUpRun() {
  await checkDatabaseServer(getServerUrl());
  const exportDirectory = await mkdtemp(join(tmpdir(), 'munpae-web-'));
  const outputDirectory = join(exportDirectory, 'production');
  if (!process.env.TEST_WEB_ROOT) await exportWebApp({ outputDirectory });
  process.env.TEST_WEB_ROOT = resolve(process.env.TEST_WEB_ROOT || outputDirectory);
  process.env.TEST_EXPORT_DIRECTORY = exportDirectory;
  return () => rm(exportDirectory, { recursive: true });
}
