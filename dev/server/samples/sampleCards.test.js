import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { getRentalProgram, listOffers, RENTAL_PROGRAMS } from '@munpae/domain';
import { runIngestion } from '../../../server/src/ingestion/runIngestion.js';
import { createLogger } from '../../../server/src/logger.js';
import { NOW, TODAY } from '../../../test/support/notices.js';
import { createScratchDatabase } from '../../../test/support/scratchDatabase.js';
import { createAdjustableClock } from '../adjustableClock.js';
import { startSampleSources } from '../sampleSources.js';
import { replaceAgencyLinks } from './sampleLinks.js';

let unclosedNotices;

before(async () => {
  const { db, pool, drop } = await createScratchDatabase();
  const clock = createAdjustableClock(NOW);
  const { ingestionConfig, close } = await startSampleSources({ pool, clock });
  try {
    const logger = createLogger({ level: 'silent' });
    await runIngestion({ db, pool, clock, logger, config: { ingestion: ingestionConfig } });
    const rows = await db.selectFrom('notices').select('content').execute();
    unclosedNotices = rows
      .map(({ content }) => content)
      .filter(({ applyEnd, withdrawn }) => applyEnd >= TODAY && !withdrawn);
  } finally {
    await Promise.all([close(), drop()]);
  }
});

const assertCovered = (listValues, expectedValues) => {
  const values = new Set(unclosedNotices.flatMap((notice) => listValues(notice) ?? []));
  assert.deepEqual(
    expectedValues.filter((value) => !values.has(value)),
    [],
  );
};

test('unclosed samples have every programme, basis and kind of file', () => {
  assertCovered(getRentalProgram, RENTAL_PROGRAMS);
  assertCovered(
    (notice) => listOffers(notice).map(({ basis }) => basis),
    ['EXACT', 'MINIMUM', 'AVERAGE', 'MEDIAN', 'MAXIMUM'],
  );
  assertCovered(({ attachments }) => attachments?.map(({ kind }) => kind), ['NOTICE', 'PLAN', 'FORM']);
  assertCovered(
    ({ leaseTerms }) => leaseTerms?.map((line) => line.split(':')[0]),
    ['임대 조건', '임대 기간', '지원 한도'],
  );
  assertCovered(
    ({ applicationMethods }) => applicationMethods?.map(({ kind }) => kind).join(),
    ['ONLINE', 'IN_PERSON', 'ONLINE,IN_PERSON'],
  );
});

const PREDICATES = {
  'an office for seniors that closes days before the website': ({ applicationWindows, applyEnd }) =>
    applicationWindows.some(({ isRestricted, id, endDate }) => id === 'on-site' && isRestricted && endDate < applyEnd),
  'a sale for a later year': ({ tenure, moveInMonth }) => tenure === 'SALE' && moveInMonth > '2029',
  지분적립형: ({ title }) => title.includes('지분적립형'),
  'rents by group': (notice) => listOffers(notice).some(({ applicantGroups }) => applicantGroups.includes('STUDENT')),
};
for (const [name, predicate] of Object.entries(PREDICATES)) {
  test(`an unclosed sample has ${name}`, () => assert.ok(unclosedNotices.some(predicate)));
}

test('no link of a sample leads to a real site', () => {
  const { data } = replaceAgencyLinks({ data: { notices: structuredClone(unclosedNotices) } });
  assert.deepEqual(new Set(JSON.stringify(data).match(/https?:\/\/[\w.-]+/g)), new Set(['https://example.com']));
});
