import { createNotice } from './notices.js';

const createSite = (regionCode, district, lat, lng, name) => ({ name, regionCode, district, lat, lng });

const NOWON_SITE = createSite('11', '노원구', 37.65, 127.07);

export const SUWON_POSITION = { latitude: 37.28317, longitude: 127.04651 };

export const BUSAN_POSITION = { latitude: 35.18, longitude: 129.08 };

export const SUWON_NOTICE = createNotice();

/** Two of its three sites share a point, so it has two pins. */
export const MULTI_SITE_NOTICE = createNotice({
  id: 'GH:301',
  title: '경기 가람마을 <img src=x onerror="throw 1"> 행복주택',
  applyStart: '2027-01-12',
  sites: [
    createSite('41', '김포시', 37.65, 126.67, '한강 1단지'),
    createSite('41', '김포시', 37.65, 126.67, '한강 2단지'),
    createSite('41', '안산시 단원구', 37.32, 126.79, '초지 3단지'),
  ],
});

/** They share a point, so their cluster never splits. */
export const NOWON_NOTICES = [1, 2].map((number) =>
  createNotice({
    id: `LH:40${number}`,
    title: `노원 솔내 ${number}단지 국민임대`,
    housingType: 'NATIONAL_RENTAL',
    sites: [NOWON_SITE],
  }),
);

/** It clusters with NOWON_NOTICES in the view of the capital region. */
export const JUNGNANG_NOTICE = createNotice({
  id: 'LH:501',
  title: '중랑 한들 행복주택',
  applyStart: '2027-01-04',
  applyEnd: '2027-01-05',
  sites: [createSite('11', '중랑구', 37.6, 127.09)],
});

export const BUSAN_NOTICE = createNotice({
  id: 'LH:601',
  title: '부산 푸른들 행복주택',
  regionCode: '26',
  regionCodes: ['26'],
  sites: [createSite('26', '해운대구', 35.19, 129.14)],
});

export const UNLOCATED_NOTICE = createNotice({
  id: 'LH:701',
  title: '경기 청년 매입임대',
  sites: [],
  lat: undefined,
  lng: undefined,
});

/** Neither has a pin in Busan: the first has no site, and the only site of the second is in Ulsan. */
export const UNLOCATED_BUSAN_NOTICES = [
  { id: 'LH:702', title: '부산 예비입주자 행복주택', regionCodes: ['26'], sites: [] },
  {
    id: 'LH:703',
    title: '부산울산 행복주택',
    regionCodes: ['26', '31'],
    sites: [createSite('31', '북구', 35.6, 129.36)],
  },
].map((fields) => createNotice({ regionCode: '26', ...fields }));

/** Its three pins form one cluster in the view of the capital region. */
export const CLUSTERED_NOTICE = createNotice({
  id: 'LH:901',
  title: '서울 동북권 매입임대',
  sites: [NOWON_SITE, ...JUNGNANG_NOTICE.sites, createSite('11', '도봉구', 37.66, 127.04)],
});

export const MAP_NOTICES = [
  SUWON_NOTICE,
  MULTI_SITE_NOTICE,
  ...NOWON_NOTICES,
  JUNGNANG_NOTICE,
  BUSAN_NOTICE,
  UNLOCATED_NOTICE,
];

/** For tests to publish after the first sync. */
export const LATE_NOTICE = createNotice({
  id: 'LH:801',
  title: '오산 새터 행복주택',
  sites: [createSite('41', '오산시', 37.16, 127.05)],
});
