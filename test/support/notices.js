/** Thursday 2027-01-07 10:00 in Korea: the frozen time of unit tests. */
export const NOW = Date.parse('2027-01-07T10:00:00+09:00');
export const TODAY = '2027-01-07';

/** Returns a published notice that is open on TODAY and closes ten days later. */
export function createNotice(overrides = {}) {
  const id = overrides.id ?? 'LH:1001';
  const [source, sourceId] = id.split(':');
  const site = {
    name: '새빛마을',
    address: '경기도 수원시 영통구 새빛로 10',
    regionCode: '41',
    district: '수원시 영통구',
    lat: 37.27,
    lng: 127.06,
  };
  return {
    id,
    source,
    sourceId,
    aliases: [id],
    title: '수원 새빛마을 행복주택 입주자 모집',
    complexName: site.name,
    issuer: 'LH',
    programName: '행복주택',
    housingType: 'HAPPY',
    tenure: 'RENTAL',
    regionCode: '41',
    regionCodes: ['41'],
    address: site.address,
    lat: site.lat,
    lng: site.lng,
    sites: [site],
    applicantGroups: ['YOUTH', 'NEWLYWED'],
    postedAt: '2026-12-28',
    applyStart: '2027-01-06',
    applyEnd: '2027-01-17',
    applyEndTime: '17:00',
    applicationWindows: [],
    winnersAt: '2027-03-04',
    units: 350,
    areaMinM2: 16.4,
    areaMaxM2: 44.7,
    depositMinKrw: 32_000_000,
    monthlyRentMinKrw: 140_000,
    eligibility: ['무주택세대구성원'],
    cautions: ['1세대 1주택만 신청할 수 있습니다.'],
    contact: '1600-1004',
    originalUrl: 'https://notices.example/1001',
    withdrawn: false,
    publishedAt: '2026-12-28T03:00:00.000Z',
    updatedAt: '2026-12-28T03:00:00.000Z',
    ...overrides,
  };
}

export const createWindow = (id, label, startDate, endDate, overrides = {}) => ({
  id,
  label,
  applicantGroups: [],
  startDate,
  startTime: '10:00',
  endDate,
  endTime: '17:00',
  ...overrides,
});

/** Returns an upcoming sale whose three windows close on 2027-01-15, 01-18 and 01-20. */
export const createMultiWindowNotice = (overrides = {}) =>
  createNotice({
    id: 'LH:2001',
    title: '안산 솔내 B-1블록 공공분양',
    housingType: 'PUBLIC_SALE',
    programName: '공공분양',
    tenure: 'SALE',
    applicantGroups: ['NEWLYWED', 'MULTICHILD', 'GENERAL'],
    applyStart: '2027-01-14',
    applyEnd: '2027-01-20',
    depositMinKrw: null,
    monthlyRentMinKrw: null,
    priceMinKrw: 480_000_000,
    priceMaxKrw: 560_000_000,
    applicationWindows: [
      createWindow('pre-subscription', '사전청약당첨자', '2027-01-14', '2027-01-15'),
      createWindow('special', '특별공급', '2027-01-18', '2027-01-18', { applicantGroups: ['NEWLYWED', 'MULTICHILD'] }),
      createWindow('general', '일반공급', '2027-01-19', '2027-01-20', { applicantGroups: ['GENERAL'] }),
    ],
    ...overrides,
  });
