import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPdfPages } from '../../../server/src/documents/reading/pdfPages.js';
import { readDocument } from '../../../server/src/documents/reading/readDocument.js';
import { groupBy } from '../../../server/src/ingestion/parsing/values.js';
import { generateSampleNotices } from '../samples/generateSampleNotices.js';
import { createSampleDocument } from './sampleDocument.js';

const notices = generateSampleNotices({ startDate: '2026-11-01', endDate: '2027-01-08' })
  .filter(({ sources }) => ['GH', 'HUG'].includes(sources[0]))
  .sort((first, second) => second.sites.length - first.sites.length);

for (const [programName, [notice]] of groupBy(notices, ({ program }) => program.name)) {
  test(`the document of a ${programName} sample gives its schedule and rents`, async () => {
    const [{ schedule }] = notice.revisions;
    const bytes = new Uint8Array(await createSampleDocument({ notice, schedule }));
    const { facts, rents } = readDocument(await readPdfPages(bytes, 300));
    for (const field of ['applyStart', 'applyEnd', 'winnersAt']) assert.equal(facts[field], schedule[field]);
    const pricedSites = /매입임대|든든전세/.test(programName) ? [] : notice.sites;
    assert.deepEqual(
      rents.map(({ siteName, unitType, depositKrw }) => [siteName, unitType, depositKrw]),
      pricedSites.flatMap(({ name, unitTypes }) => unitTypes.map(({ code, amountKrw }) => [name, code, amountKrw])),
    );
  });
}
