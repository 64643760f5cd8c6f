// No agency site was read directly. `url` is the public copy or transcription that the figures come from, and
// `originalUrl` the agency's address as recorded with that copy.

const NOTICE_COPIES_URL = 'https://github.com/snfddl/happy-house/blob/e72cb39/data/derived';

const citeNoticeCopy = (title, key, originalUrl) => ({
  title,
  access: 'PUBLIC_COPY',
  url: `${NOTICE_COPIES_URL}/${key}/notice_sliced.txt`,
  originalUrl,
});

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
  HUG_NOTICE: {
    title: 'HUG 든든전세, 2026-07-24, as two unrelated projects report it; the notice itself was not read',
    access: 'REPORT',
    originalUrl: 'https://www.khug.or.kr/hug/homepage_file_upload/jeonse_notice_260724.pdf',
  },
};
