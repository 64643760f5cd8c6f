// No agency site was read directly. `url` is the public copy or transcription that the figures come from, and
// `originalUrl` the agency's address as recorded with that copy.

const NOTICE_COPIES_URL = 'https://github.com/snfddl/happy-house/blob/e72cb39/data/derived';
const EVIDENCE_COPIES_URL = 'https://github.com/cheongyak/cheongyak.github.io/blob/e4fa623/evidence';
const PDF_COPIES_URL = 'https://github.com/jessedj09/ccj-eligibility-mvp/tree/9780e6a';
const MAP_COPIES_URL = 'https://github.com/KimSangDeok/gonggo-map/blob/eb3d1d5/data/notice_docs';

const citeCopy = (title, url, originalUrl) => ({ title, access: 'PUBLIC_COPY', url, originalUrl });

const citeNoticeCopy = (title, key, originalUrl) =>
  citeCopy(title, `${NOTICE_COPIES_URL}/${key}/notice_sliced.txt`, originalUrl);

const citeEvidenceCopy = (title, key) => citeCopy(title, `${EVIDENCE_COPIES_URL}/${key}.txt`);

const citeTranscription = (title, repository) => ({
  title,
  access: 'TRANSCRIPTION',
  url: `https://github.com/${repository}`,
});

const getLhFileUrl = (fileId) => `https://apply.lh.or.kr/lhapply/lhFile.do?fileid=${fileId}`;

export const RULE_SOURCES = {
  LH_YEOJU: citeNoticeCopy('LH 여주역세권 행복주택, 2026-07-01', 'lh/2015122300020253', getLhFileUrl(67517816)),
  LH_DAEBANG: citeNoticeCopy(
    'LH 서울대방 신혼희망타운 행복주택, 2026-06-29',
    'lh/2015122300020232',
    getLhFileUrl(67455438),
  ),
  LH_INJE: citeNoticeCopy('LH 인제서화 국민임대, 2026-06-08', 'lh/2015122300020070', getLhFileUrl(67138422)),
  SH_HAPPY: citeNoticeCopy(
    'SH 행복주택, 2026-05-28',
    'sh/304864',
    'https://www.i-sh.co.kr/app/lay2/program/S48T561C563/www/brd/m_247/view.do?seq=304864&multi_itm_seq=2',
  ),
  GH_DASAN: citeNoticeCopy('GH 다산 포레스트 2단지 국민임대, 2026-06-19', 'gh/800', 'https://apply.gh.or.kr'),
  SUPPLY_REGULATION: {
    title: '주택공급에 관한 규칙, in force 2026-11-24',
    access: 'PUBLIC_COPY',
    url: 'https://github.com/legalize-kr/legalize-kr',
    originalUrl: 'https://www.law.go.kr/법령/주택공급에관한규칙',
  },
  NOTICE_DRAFTS: citeTranscription('Draft transcriptions of LH and SH notices', 'jessedj09/ccj-eligibility-mvp'),
  MYHOME_GUIDE: citeTranscription('마이홈 portal programme guides', 'minhyukcording123/home-radar'),
  MYHOME_INCOME: citeTranscription('마이홈 portal income table of 2026', 'gyygyu/cheongyak-damoa'),
  INCOME_2025: citeTranscription('Income table of 2025, calculated back from an LH notice', 'dauntown96/zipfit'),
  OFFICETEL_NOTICE: citeTranscription('잠실에떼르넬비욘드 officetel, 2026-09-30', 'seokjeongeum/cheongyak-calendar'),
  PRIVATE_SALE_SUMMARY: {
    title: "Another project's general rules for officetel and urban-type sales",
    access: 'REPORT',
    url: 'https://github.com/snfddl/happy-house',
  },
  HUG_NEWS: {
    title: 'ChosunBiz on HUG 든든전세, 2025-03-19',
    access: 'REPORT',
    url: 'https://biz.chosun.com/en/en-realestate/2025/03/19/NTQS7M6ZT5CRNGC24FR26SODPI',
  },
  LH_PERMANENT: citeEvidenceCopy('LH 전주시 영구임대, 2027-01-01', 'lh/2015122300021275'),
  SH_PERMANENT: citeEvidenceCopy('SH 영구임대, 2026-11-19', 'sh/313537'),
  SH_NATIONAL: citeEvidenceCopy('SH 국민임대, 2026-08-20', 'qa/sh-archive/308340'),
  LH_INTEGRATED: citeEvidenceCopy('LH 의왕초평 통합공공임대, 2026-12-30', 'lh/2015122300021249'),
  LH_PURCHASE_YOUTH: citeEvidenceCopy('LH 서울 청년 매입임대, 2026-12-03', 'lh/2015122300021160'),
  SH_PURCHASE_YOUTH: citeEvidenceCopy('SH 청년 매입임대, 2026-12-28', 'sh/315686'),
  LH_DORMITORY: citeEvidenceCopy('LH 서울 기숙사형 청년주택, 2026-12-03', 'lh/2015122300021163'),
  LH_PURCHASE_NEWLYWED: citeEvidenceCopy('LH 서울 신혼·신생아 매입임대, 2026-12-03', 'lh/2015122300021156'),
  SH_PURCHASE_NEWLYWED: citeEvidenceCopy('SH 신혼·신생아 매입임대, 2026-09-30', 'sh/310650'),
  LH_PURCHASE_GENERAL: citeEvidenceCopy('LH 서울 일반 매입임대, 2026-11-24', 'lh/2015122300021086'),
  GH_PURCHASE_GENERAL: citeEvidenceCopy('GH 일반 매입임대, 2026-11-30', 'gh/65404'),
  LH_PURCHASE_GANGWON: citeEvidenceCopy('LH 강원 일반 매입임대, 2026-10-07', 'lh/2015122300020882'),
  LH_PURCHASE_DAEGU: citeEvidenceCopy('LH 대구 일반 매입임대, 2026-11-19', 'lh/2015122300021118'),
  LH_ELDERLY_SEOUL: citeEvidenceCopy('LH 서울 고령자 매입임대, 2026-11-24', 'lh/2015122300021105'),
  LH_ELDERLY_GWANGJU: citeEvidenceCopy('LH 전남광주 고령자 매입임대, 2026-11-26', 'lh/2015122300021127'),
  LH_MULTICHILD: citeEvidenceCopy('LH 청주 다자녀 매입임대, 2026-10-29', 'lh/2015122300020965'),
  LH_TEN_YEAR_PYEONGTAEK: citeEvidenceCopy('LH 평택·안성 10년 공공임대, 2026-11-05', 'lh/0000061206'),
  LH_TEN_YEAR_GURI: citeEvidenceCopy('LH 구리갈매 10년 공공임대, 2026-10-22', 'lh/0000061190'),
  LH_FIFTY_YEAR_DAEJEON: citeEvidenceCopy('LH 대전문화1 50년 공공임대, 2026-11-12', 'lh/2015122300021012'),
  LH_FIFTY_YEAR_DONGHAE: citeEvidenceCopy('LH 동해천곡5 50년 공공임대, 2026-12-08', 'lh/2015122300021167'),
  LH_LONG_TERM: citeEvidenceCopy('LH 하남 장기전세, 2026-12-10', 'lh/2015122300021224'),
  GH_LONG_TERM_1: citeEvidenceCopy('GH 장기전세, 2026-12-04', 'gh/65425'),
  GH_LONG_TERM_2: citeEvidenceCopy('GH 장기전세, 2026-12-11', 'gh/65477'),
  SH_LONG_TERM_51: citeEvidenceCopy('SH 제51차 장기전세, 2026-08-31', 'sh/309467'),
  SH_LONG_TERM_52: citeEvidenceCopy('SH 제52차 장기전세, 2026-12-21', 'sh/315155'),
  SH_MIRINAE_9: citeEvidenceCopy('SH 제9차 미리내집, 2026-12-21', 'sh/315160'),
  SH_YOUTH_SAFE_1: citeEvidenceCopy('SH 청년안심주택, 2026-07-31', 'sh/309925'),
  SH_YOUTH_SAFE_2: citeEvidenceCopy('SH 청년안심주택, 2026-12-28', 'sh/315784'),
  LH_JEONSE_GYEONGNAM: citeEvidenceCopy('LH 경남 든든전세, 2026-10-15', 'lh/2015122300020902'),
  LH_JEONSE_DAEJEON: citeEvidenceCopy('LH 대전충남 든든전세, 2026-11-13', 'lh/2015122300021077'),
  PUBLIC_HOUSING_REGULATION: citeCopy(
    '공공주택 특별법 시행규칙, in force 2026-11-13',
    `${EVIDENCE_COPIES_URL}/law/public`,
  ),
  GYEONGNAM_INTEGRATED: citeNoticeCopy('경남개발공사 진주강남 통합공공임대, 2026-06-30', 'myhome/20676-1'),
  MEDIAN_2027: citeTranscription('기준 중위소득 of 2027, 보건복지부 고시 2026-157', 'sangrock2/mujuthaek'),
  SH_MULTICHILD: citeNoticeCopy('SH 다자녀 매입임대, 2026-05-29', 'sh/304925'),
  LH_SENIOR_INJE: citeEvidenceCopy('LH 인제서화 고령자복지주택(영구임대), 2026-11-11', 'lh/2015122300021032'),
  SH_DORMITORY: citeNoticeCopy('SH 기숙사형 청년주택, 2026-06-26', 'sh/306218'),
  LH_LEASE: citeNoticeCopy('LH 신혼·신생아 and 다자녀 전세임대, 2026-03-24', 'lh/2015122300019550'),
  SH_MIRINAE_8: citeCopy('SH 제8차 미리내집, 2026-08-21', `${PDF_COPIES_URL}/sample_sh`),
  LH_SALES: citeCopy('LH 안산신길2 B-1 and A-6, 2026-10-30; 양주회천 A-26, 2026-08-27', `${PDF_COPIES_URL}/sample_lh`),
  YOUTH_SAFE_SEOCHO: citeCopy('서초꽃마을 청년안심주택, 2026-12-31', `${MAP_COPIES_URL}/ya-6959.txt`),
  YOUTH_SAFE_FORTUNA: citeCopy('포르투나블루 청년안심주택, 2026-12-31', `${MAP_COPIES_URL}/ya-6955.txt`),
  HUG_NOTICE: citeCopy('HUG 든든전세 13차, 2026-12-30', `${MAP_COPIES_URL}/hug-h20261230.txt`),
};
