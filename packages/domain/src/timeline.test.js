import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMultiWindowNotice, createNotice } from '../../../test/support/notices.js';
import { toTimestamp } from './dates.js';
import { buildTimeline, getNextStage, getStageProgress } from './timeline.js';

const SALE = createMultiWindowNotice({
  winnersAt: '2027-02-02',
  documentStart: '2027-02-10',
  documentEnd: '2027-02-15',
  contractStart: '2027-05-10',
});

test('the timeline has every window, and puts the documents of a sale after its winners', () => {
  assert.deepEqual(
    buildTimeline(SALE).map(({ kind, windowId }) => windowId ?? kind),
    ['POSTED', 'pre-subscription', 'special', 'general', 'WINNERS', 'DOCUMENTS', 'CONTRACT'],
  );
});

test('the final deadline is a stage of its own when no window ends on it', () => {
  const stages = buildTimeline({ ...SALE, applyEnd: '2027-01-22' }).filter(({ kind }) => kind === 'APPLICATION');
  assert.deepEqual([stages.at(-1).windowId, stages.at(-1).endDate], ['FINAL', '2027-01-22']);
});

test('a stage is current from its first day until its closing time', () => {
  const [, stage] = buildTimeline(createNotice());
  const moments = [
    ['2027-01-05', '23:59'],
    ['2027-01-06', '00:00'],
    ['2027-01-17', '16:59'],
    ['2027-01-17', '17:00'],
  ];
  assert.deepEqual(
    moments.map((moment) => getStageProgress(stage, toTimestamp(...moment))),
    ['FUTURE', 'CURRENT', 'CURRENT', 'PAST'],
  );
});

test('the next stage lasts through its due date', () => {
  const dates = ['2027-02-02', '2027-02-03', '2027-02-15', '2027-02-16', '2027-05-11'];
  assert.deepEqual(
    dates.map((today) => getNextStage(SALE, today)?.kind),
    ['WINNERS', 'DOCUMENTS', 'DOCUMENTS', 'CONTRACT', undefined],
  );
});

test('the documents stage has its closing time where the notice gives one', () => {
  const getEndTime = (notice) => buildTimeline(notice).find(({ kind }) => kind === 'DOCUMENTS').endTime;
  assert.equal(getEndTime({ ...SALE, documentEndTime: '17:00' }), '17:00');
  assert.equal(getEndTime(SALE), null);
});
