import { createNotice } from '../../test/support/notices';
import { getTranslator } from '.';
import { formatHousingType, formatLocation } from './noticeText';

const I18N = { locale: 'ko', t: getTranslator('ko') };

test.each([
  [['29', '46'], '광주·전남'],
  [['11', '26', '27', '28'], '서울 외 3곳'],
])('the location of regions %j without districts is %s', (regionCodes, expected) => {
  expect(formatLocation(I18N, { regionCodes, sites: [] })).toBe(expected);
});

test.each([
  ['영구임대', 'en', 'Permanent rental'],
  ['사회주택', 'en', 'Other rental'],
  ['사회주택', 'ko', '사회주택'],
])('the programme %s is named in %s as %s', (programName, locale, expected) => {
  const notice = createNotice({ housingType: 'OTHER_RENTAL', programName });
  expect(formatHousingType({ locale, t: getTranslator(locale) }, notice)).toBe(expected);
});
