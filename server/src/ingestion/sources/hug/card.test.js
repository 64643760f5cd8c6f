import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../fixtures.js';
import { createDwelling } from './fixtures.js';
import { parseHugPayload } from './parse.js';

test('homes are summarised by district and as a whole, with deposits that a home really has', () => {
  const rows = [
    ...[200, 80, 190].map((millions) => createDwelling({ LEAS_GUAR_WN: `${millions}000000`, EXUS_ARA: millions / 4 })),
    createDwelling({ AREA_DTL_DCD_NM: '서울 강서구' }),
  ];
  const { record } = parseHugPayload({ rows });
  const describeAmount = ({ basis, depositKrw }) => `${basis} ${depositKrw / 1e6}`;
  assert.deepEqual(
    record.unitTypes.map((row) => [
      row.siteName,
      row.units,
      row.areaM2,
      row.areaMaxM2,
      ...row.amounts.map(describeAmount),
    ]),
    [
      [null, 4, 20, 50, 'MINIMUM 80', 'MEDIAN 190', 'MAXIMUM 200'],
      ['강서구', 1, 41.5, null, 'EXACT 180'],
      ['은평구', 3, 20, 50, 'MINIMUM 80', 'MEDIAN 190', 'MAXIMUM 200'],
    ],
  );
  assertFields(record, { depositMinKrw: 80_000_000, depositMedianKrw: 190_000_000 });
});

test("a round is applied for online, and its document's address follows from the posting date", () => {
  const { applicationMethods, attachments } = parseHugPayload({ rows: [createDwelling()] }).record;
  assertFields(applicationMethods[0], { kind: 'ONLINE', endDate: '2027-01-18', endTime: '17:00' });
  assertFields(attachments[0], {
    kind: 'NOTICE',
    url: 'https://www.khug.or.kr/hug/homepage_file_upload/jeonse_notice_270106.pdf',
  });
});
