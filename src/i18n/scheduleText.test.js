import { getEffectiveDeadline } from '@munpae/domain';
import { createOfficeNotice } from '../../test/support/applicationMethods';
import { createMultiWindowNotice, createNotice, NOW, TODAY } from '../../test/support/notices';
import { getTranslator } from '.';
import { formatApplicationPeriod, formatShareMessage } from './scheduleText';

const I18N = { locale: 'ko', t: getTranslator('ko') };
const SALE = createMultiWindowNotice();

test.each([
  ['1.6(수) ~ 1.17(일) 17:00', createNotice(), {}],
  ['1.12(화) 시작 · 1.17(일) 17:00 마감', createNotice({ applyStart: '2027-01-12' }), {}],
  ['1.17(일) 하루만, 17:00까지', createNotice({ applyStart: '2027-01-17' }), {}],
  ['1.17(일) 하루만', createNotice({ applyStart: '2027-01-17', applyEndTime: null }), {}],
  ['오늘 17:00까지 · 하루만 접수', createNotice({ applyStart: TODAY, applyEnd: TODAY }), {}],
  [
    '1.19(화) 시작 · 1.20(수) 17:00 마감',
    { ...SALE, applicationWindows: SALE.applicationWindows.filter(({ id }) => id !== 'special') },
    {},
  ],
  ['1.17(일) 17:00까지 · 시작일은 원문 확인', createNotice({ applyStart: null }), {}],
  ['접수 연기, 새 일정은 추후 공지', createNotice({ isPostponed: true }), {}],
  ['공고가 취소되어 접수하지 않아요', createNotice({ withdrawn: true }), {}],
  ['안내를 중단한 공고예요. 일정은 원문에서 확인해 주세요', createNotice({ withdrawn: true, isHidden: true }), {}],
  ['1.12(화) 시작 · 1.17(일) 17:00 마감\n현장 접수는 1.15(금) 16:00까지', createOfficeNotice(), {}],
  ['내 접수일: 현장 접수 1.12(화) ~ 1.15(금) 16:00', createOfficeNotice(), { origin: 'CHOSEN', windowId: 'on-site' }],
  ['내 조건 기준: 일반공급 1.19(화) ~ 1.20(수) 17:00', SALE, { origin: 'SUGGESTED', windowId: 'general' }],
  ['특별공급 1.18(월) 하루만, 17:00까지\n대상별 접수일 다름 · 전체 1.14(목) ~ 1.20(수)', SALE, {}],
  ['내 접수일: 특별공급 1.18(월) 하루만, 17:00까지', SALE, { origin: 'CHOSEN', windowId: 'special' }],
])('an application period reads %j', (expected, notice, { origin = 'DEFAULT', windowId }) => {
  const deadline = { ...getEffectiveDeadline(notice, windowId, NOW), origin, hasPassed: false, today: TODAY };
  expect(formatApplicationPeriod(I18N, notice, deadline)).toBe(expected);
});

test('a postponed notice is shared without its superseded dates', () => {
  const notice = createNotice({ isPostponed: true });
  expect(formatShareMessage(I18N, notice)).toBe(
    `${notice.title}\n접수 연기, 새 일정은 추후 공지\n${notice.originalUrl}`,
  );
});
