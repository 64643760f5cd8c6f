import { toKoreaDate, toKoreaTime } from '@munpae/domain';
import { checkServiceKey } from './gateway.js';
import {
  countUnits,
  createSampleUrl,
  formatAreaRange,
  formatCompactDate,
  formatDottedDate,
  formatPeriod,
  SAMPLE_CAUTIONS,
  slicePage,
} from './posts.js';

const MAX_PAGE_SIZE = 100;
const SEE_DOCUMENT = '공고문 참조';

// Program name → UPP_AIS_TP_CD, UPP_AIS_TP_NM, AIS_TP_CD, AIS_TP_CD_NM, SPL_INF_TP_CD.
const TYPE_CODES = {
  행복주택: ['06', '임대주택', '10', '행복주택', '063'],
  국민임대: ['06', '임대주택', '07', '국민임대', '062'],
  영구임대: ['06', '임대주택', '09', '영구임대', '062'],
  통합공공임대: ['06', '임대주택', '48', '통합공공임대', '062'],
  든든전세주택: ['13', '주거복지', '26', '매입임대', '144'],
  공공분양: ['05', '분양주택', '05', '분양주택', '050'],
  신혼희망타운: ['39', '공공분양(신혼희망)', '39', '공공분양(신혼희망)', '390'],
};

const getPanId = ({ id }) => id.padStart(10, '0');
const getSystemCode = ({ program }) => (program.tenure === 'SALE' ? '02' : '03');

/** Returns a post's link. MYHOME repeats it, and its `panId` identifies the duplicate. */
export function createLhUrl(post) {
  const [uppAisTpCd, , aisTpCd] = TYPE_CODES[post.notice.program.name];
  return createSampleUrl({ panId: getPanId(post), ccrCnntSysDsCd: getSystemCode(post.notice), uppAisTpCd, aisTpCd });
}

function getStatusText({ kind, hasClosed, hasOpened, isSuperseded }) {
  if (hasClosed || kind === 'CANCELLATION') return '접수마감';
  if (isSuperseded) return '정정공고중';
  return hasOpened ? '접수중' : '공고중';
}

function createListRow(post) {
  const { notice } = post;
  const [UPP_AIS_TP_CD, UPP_AIS_TP_NM, AIS_TP_CD, AIS_TP_CD_NM, SPL_INF_TP_CD] = TYPE_CODES[notice.program.name];
  return {
    PAN_ID: getPanId(post),
    PAN_NM: post.marker + notice.title,
    PAN_DT: formatCompactDate(notice.postedAt),
    PAN_NT_ST_DT: formatDottedDate(post.postedAt),
    CLSG_DT: formatDottedDate(post.schedule.applyEnd),
    PAN_SS: getStatusText(post),
    CNP_CD_NM: notice.sites[0].provinceName,
    UPP_AIS_TP_CD,
    UPP_AIS_TP_NM,
    AIS_TP_CD,
    AIS_TP_CD_NM,
    SPL_INF_TP_CD,
    CCR_CNNT_SYS_DS_CD: getSystemCode(notice),
    DTL_URL: createLhUrl(post),
    DTL_URL_MOB: createLhUrl(post),
  };
}

const createSaleDetail = ({ notice, schedule }) => ({
  dsSplScdl: schedule.windows.map(({ label, startDate, endDate }) => ({
    HS_SBSC_ACP_TRG_CD_NM: label,
    ACP_DTTM: formatPeriod(startDate, endDate, notice.closingTime),
    PZWR_ANC_DT: formatCompactDate(schedule.winnersAt),
    PZWR_PPR_SBM_ST_DT: formatCompactDate(schedule.documentStart),
    PZWR_PPR_SBM_ED_DT: formatCompactDate(schedule.documentEnd),
    CTRT_ST_DT: formatCompactDate(schedule.contractStart),
    CTRT_ED_DT: formatCompactDate(schedule.contractEnd),
    RMK: '인터넷접수',
  })),
  dsSbd: notice.sites.map((site) => ({
    BZDT_NM: site.name,
    LCT_ARA_ADR: site.address,
    LCT_ARA_DTL_ADR: '',
    MIN_MAX_RSDN_DDO_AR: formatAreaRange(site),
    SUM_TOT_HSH_CNT: String(countUnits(site)),
  })),
  dsEtcInfo: [{ PAN_DTL_CTS: SAMPLE_CAUTIONS.join('\r\n'), ETC_FCTS: '' }],
});

const createRentalScheduleRow = ({ notice: { closingTime }, schedule }) => ({
  SBSC_ACP_ST_DT: formatDottedDate(schedule.applyStart),
  SBSC_ACP_CLSG_DT: formatDottedDate(schedule.applyEnd),
  ACP_DTTM: closingTime ? formatPeriod(schedule.applyStart, schedule.applyEnd, closingTime) : '~',
  PPR_SBM_OPE_ANC_DT: formatDottedDate(schedule.shortlistAt),
  PPR_ACP_ST_DT: formatDottedDate(schedule.documentStart),
  PPR_ACP_CLSG_DT: formatDottedDate(schedule.documentEnd),
  PZWR_ANC_DT: formatDottedDate(schedule.winnersAt),
  CTRT_ST_DT: formatDottedDate(schedule.contractStart),
  CTRT_ED_DT: formatDottedDate(schedule.contractEnd),
});

const createRentalDetail = (post) => ({
  dsSplScdl: post.notice.sites.map(({ name }) => ({ SBD_LGO_NM: name, ...createRentalScheduleRow(post) })),
  dsSbd: post.notice.sites.map((site) => ({
    LCC_NT_NM: site.name,
    LGDN_ADR: site.address,
    LGDN_DTL_ADR: '',
    DDO_AR: formatAreaRange(site).replaceAll(' ', ''),
    HSH_CNT: String(countUnits(site) * 3),
  })),
  dsEtcInfo: [{ ETC_CTS: SAMPLE_CAUTIONS.join('\n'), CRC_RSN: post.reason }],
});

const createJeonseDetail = (post) => ({
  dsSplScdl: [createRentalScheduleRow(post)],
  dsEtcList: [{ PAN_ETC_INF_CD_NM: '공통신청자격', ETC_CTS: '공고일 현재 모집 권역에 거주하는 무주택세대구성원' }],
  dsEtcInfo: [{ CAU_FCTS: SAMPLE_CAUTIONS.join('\n'), CRC_RSN: post.reason }],
});

const createSaleSupplyRow = (site, { area, unitCount, amountKrw }) => ({
  BZDT_NM: site.name,
  HTY_NM: `${area}00A`,
  RSDN_DDO_AR: area,
  SIL_HSH_CNT: String(unitCount),
  SIL_AMT: String(amountKrw),
});

const createRentalSupplyRow = (site, { code, group, area, unitCount }) => ({
  SBD_LGO_NM: site.name,
  HTY_NNA: group ? `${code}(${group})` : code,
  DDO_AR: area,
  NOW_HSH_CNT: String(unitCount),
  LS_GMY: SEE_DOCUMENT,
  RFE: SEE_DOCUMENT,
});

const createJeonseSupplyRow = (site, { area, unitCount }) => ({
  SGG_NM: `${site.provinceName} ${site.districtName}`,
  DNG_HS_ADR: site.name,
  HTY_DS_NM: `${Math.floor(area / 10) * 10}~${Math.ceil(area / 10) * 10}㎡`,
  LTR_SPL_RMNO: String(unitCount),
});

function getLayout({ tenure, housingType }) {
  if (tenure === 'SALE') return { createDetail: createSaleDetail, createSupplyRow: createSaleSupplyRow };
  return housingType === 'SECURE_JEONSE'
    ? { createDetail: createJeonseDetail, createSupplyRow: createJeonseSupplyRow }
    : { createDetail: createRentalDetail, createSupplyRow: createRentalSupplyRow };
}

const createDetailDatasets = (post) => ({
  ...getLayout(post.notice.program).createDetail(post),
  dsCtrtPlc: [{ SIL_OFC_TLNO: post.notice.phoneNumber, SIL_OFC_GUD_FCTS: '' }],
  dsCtrtPlcNm: [{ SIL_OFC_TLNO: '전화번호', SIL_OFC_GUD_FCTS: '안내사항' }],
});

const createSupplyDatasets = ({ notice: { program, sites } }) => ({
  dsList01: sites.flatMap((site) =>
    site.unitTypes.map((unitType) => getLayout(program).createSupplyRow(site, unitType)),
  ),
});

export async function lhRoutes(app, { posts, clock }) {
  app.addHook('onRequest', checkServiceKey);

  function createEnvelope({ serviceKey, ...query }, datasets) {
    const responseTime = `${toKoreaDate(clock.now())}${toKoreaTime(clock.now())}00`.replace(/\D/g, '');
    return [{ dsSch: [query] }, { ...datasets, resHeader: [{ RS_DTTM: responseTime, SS_CODE: 'Y' }] }];
  }

  app.get('/B552555/lhLeaseNoticeInfo1/lhLeaseNoticeInfo1', async ({ query }) => {
    const isInRange = (date, start = '0', end = '9') =>
      formatCompactDate(date) >= start && formatCompactDate(date) <= end;
    const matches = posts.getCached(JSON.stringify({ ...query, PAGE: null }), () =>
      posts
        .listPosts('LH')
        .filter(({ postedAt }) => isInRange(postedAt, query.PAN_ST_DT, query.PAN_ED_DT))
        .filter(({ schedule }) => isInRange(schedule.applyEnd, query.CLSG_ST_DT, query.CLSG_ED_DT))
        .filter(({ notice }) => [undefined, TYPE_CODES[notice.program.name][0]].includes(query.UPP_AIS_TP_CD)),
    );
    const dsList = slicePage([...matches.entries()], query.PAGE, Math.min(query.PG_SZ, MAX_PAGE_SIZE)).map(
      ([index, post]) => ({ ...createListRow(post), RNUM: String(index + 1), ALL_CNT: String(matches.length) }),
    );
    return createEnvelope(query, { dsList });
  });

  for (const [path, createDatasets] of [
    ['/B552555/lhLeaseNoticeDtlInfo1/getLeaseNoticeDtlInfo1', createDetailDatasets],
    ['/B552555/lhLeaseNoticeSplInfo1/getLeaseNoticeSplInfo1', createSupplyDatasets],
  ]) {
    app.get(path, async ({ query }) => {
      const post = posts.findPost(query.PAN_ID);
      return createEnvelope(query, post?.notice.hasDetail ? createDatasets(post) : {});
    });
  }
}
