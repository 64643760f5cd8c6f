import { createNotice, TODAY } from '../../test/support/notices';
import { getTranslator } from '.';
import { formatLocation } from './noticeText';
import { formatApplicationPeriod } from './scheduleText';

const I18N = { locale: 'ko', t: getTranslator('ko') };

test.each([
  [['29', '46'], '광주·전남'],
  [['11', '26', '27', '28'], '서울 외 3곳'],
])('the location of regions %j without districts is %s', (regionCodes, expected) => {
  expect(formatLocation(I18N, { regionCodes, sites: [] })).toBe(expected);
});

test('a one-day application period says so', () => {
  const notice = createNotice({ applyStart: '2027-01-11', applyEnd: '2027-01-11' });
  const deadline = { date: notice.applyEnd, time: '17:00', hasPassed: false, today: TODAY };
  expect(formatApplicationPeriod(I18N, notice, deadline, false)).toBe(
    `1.11(월) 17:00까지 · ${I18N.t('schedule.singleDay')}`,
  );
});
