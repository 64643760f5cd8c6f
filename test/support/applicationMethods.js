import { createNotice, createWindow } from './notices.js';

export const OFFICE_ADDRESS = '경기도 수원시 영통구 새빛로 10(영통동) 1층 임대센터';

/** Returns a rental that takes online applications until 2027-01-17, and those of seniors in person until 01-15. */
export function createOfficeNotice({ origin = 'https://notices.example', ...overrides } = {}) {
  const onlinePeriod = { startDate: '2027-01-12', startTime: '10:00', endDate: '2027-01-17', endTime: '17:00' };
  const officePeriod = { ...onlinePeriod, endDate: '2027-01-15', endTime: '16:00' };
  return createNotice({
    applyStart: onlinePeriod.startDate,
    originalUrl: `${origin}/1001`,
    applicationWindows: [
      createWindow('on-site', '현장 접수', null, null, { ...officePeriod, isRestricted: true }),
      createWindow('online', '온라인 접수', null, null, onlinePeriod),
    ],
    applicationMethods: [
      { kind: 'ONLINE', url: `${origin}/apply`, ...onlinePeriod },
      { kind: 'IN_PERSON', address: OFFICE_ADDRESS, restriction: '65세 이상 고령자', ...officePeriod },
    ],
    attachments: [
      { kind: 'NOTICE', name: '모집공고문.pdf', url: `${origin}/files/notice` },
      { kind: 'PLAN', name: '16A 평면도', url: `${origin}/files/plan` },
      { kind: 'FORM', name: '위임장.hwp', url: `${origin}/files/form` },
    ],
    ...overrides,
  });
}
