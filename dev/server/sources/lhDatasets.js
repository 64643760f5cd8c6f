// The datasets of LH's detail and supply responses. Their field names depend on the program.
import {
  countUnits,
  createSampleUrl,
  formatAreaRange,
  formatCompactDate,
  formatDottedDate,
  formatOfficePeriod,
  formatPeriod,
  getOfficeAddress,
  OFFICE_GUIDANCE,
  SAMPLE_CAUTIONS,
} from './posts.js';

const SEE_DOCUMENT = '공고문 참조';

const listDrawings = ({ id, notice }, siteField, kindField) =>
  notice.sites.flatMap((site, siteIndex) =>
    ['평면도', '단지배치도'].map((kindName, index) => ({
      [siteField]: site.name,
      [kindField]: kindName,
      CMN_AHFL_NM: `${kindName}.jpg`,
      AHFL_URL: createSampleUrl({ imageid: `${id}${siteIndex}${index}` }),
    })),
  );

const createSaleDetail = ({ id, notice, schedule }) => ({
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
    MVIN_XPC_YM: `${notice.moveInMonth.replace('-', '년 ')}월`,
  })),
  dsSbdAhfl: listDrawings({ id, notice }, 'BZDT_NM', 'SL_PAN_AHFL_DS_CD_NM'),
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
    MVIN_XPC_YM: formatDottedDate(post.notice.moveInMonth),
  })),
  dsSbdAhfl: listDrawings(post, 'LCC_NT_NM', 'LS_SPL_INF_UPL_FL_DS_CD_NM'),
  dsEtcInfo: [{ ETC_CTS: SAMPLE_CAUTIONS.join('\n'), CRC_RSN: post.reason }],
});

const createWelfareDetail = (post) => ({
  dsSplScdl: [createRentalScheduleRow(post)],
  dsEtcList: [{ PAN_ETC_INF_CD_NM: '공통신청자격', ETC_CTS: '공고일 현재 모집 권역에 거주하는 무주택세대구성원' }],
  dsEtcInfo: [
    {
      CAU_FCTS: SAMPLE_CAUTIONS.join('\n'),
      CRC_RSN: post.reason,
      ARAG_RCR_HSH_CTS: post.notice.sites.map((site) => `${site.provinceName} ${site.districtName}`).join(', '),
      LSC_CTS: `${post.notice.program.terms.rent}(자세한 내용은 모집공고문 참조)`,
      LSTR_CTS: post.notice.program.terms.tenancy,
      SPPT_LMT_AMT_CTS: post.notice.program.terms.supportLimit,
    },
  ],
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

const createPurchasedSupplyRow = (site, { area, unitCount }) => ({
  SGG_NM: `${site.provinceName} ${site.districtName}`,
  DNG_HS_ADR: site.name,
  HTY_DS_NM: `${Math.floor(area / 10) * 10}~${Math.ceil(area / 10) * 10}㎡`,
  LTR_SPL_RMNO: String(unitCount),
});

function createPublicRentalSupplyRow(site, unitType) {
  const { SIL_AMT, ...row } = createSaleSupplyRow(site, unitType);
  return { ...row, LS_GMY: SIL_AMT, MM_RFE: String(unitType.monthlyRentKrw) };
}

const createQuotaRow = (site, { unitCount }) => ({
  SBD_LGO_NM: `전세(${site.shortProvinceName}${site.districtName})`,
  TOT_RSDC_SPL_QOM: String(unitCount),
});

const SALE_LAYOUT = { systemCode: '02', createDetail: createSaleDetail, createSupplyRow: createSaleSupplyRow };
const RENTAL_LAYOUT = { systemCode: '03', createDetail: createRentalDetail, createSupplyRow: createRentalSupplyRow };
const WELFARE_LAYOUT = {
  systemCode: '03',
  createDetail: createWelfareDetail,
  createSupplyRow: createPurchasedSupplyRow,
};
const LAYOUTS_BY_PROGRAM = {
  든든전세주택: WELFARE_LAYOUT,
  '청년 매입임대': WELFARE_LAYOUT,
  전세임대: { ...WELFARE_LAYOUT, createSupplyRow: createQuotaRow },
  '10년 공공임대': { ...SALE_LAYOUT, createSupplyRow: createPublicRentalSupplyRow },
};

const getLayout = ({ name, tenure }) => LAYOUTS_BY_PROGRAM[name] ?? (tenure === 'SALE' ? SALE_LAYOUT : RENTAL_LAYOUT);

export const getSystemCode = ({ program }) => getLayout(program).systemCode;

function createOfficeFields(post) {
  const { notice } = post;
  if (notice.program.isInPersonOnly) return { SIL_OFC_GUD_FCTS: '주소지 행정복지센터에서 현장접수만 가능합니다.' };
  const officePeriod = getLayout(notice.program) === RENTAL_LAYOUT && formatOfficePeriod(post);
  if (!officePeriod) return { SIL_OFC_GUD_FCTS: '인터넷·모바일 신청만 가능합니다.' };
  return {
    CTRT_PLC_ADR: getOfficeAddress(notice),
    SIL_OFC_GUD_FCTS: `${OFFICE_GUIDANCE}\r\n- 기 간 : ${officePeriod}`,
    TSK_ST_DTTM: formatDottedDate(notice.postedAt),
    TSK_ED_DTTM: formatDottedDate(post.schedule.winnersAt),
  };
}

const listFiles = ({ id, notice }) =>
  [
    ['기타 첨부파일', '개인정보 수집·이용 동의서.hwpx'],
    ['기타 첨부파일', '위임장(양식).hwpx'],
    ['공고문(hwp)', `${notice.title} 공고문.hwpx`],
    ['공고문(PDF)', `${notice.title} 공고문.pdf`],
  ].map(([kindName, fileName], index) => ({
    SL_PAN_AHFL_DS_CD_NM: kindName,
    CMN_AHFL_NM: fileName,
    AHFL_URL: createSampleUrl({ fileid: `${id}${index}` }),
  }));

export const createDetailDatasets = (post) => ({
  ...getLayout(post.notice.program).createDetail(post),
  dsAhflInfo: listFiles(post),
  dsCtrtPlc: [{ SIL_OFC_TLNO: post.notice.phoneNumber, ...createOfficeFields(post) }],
  dsCtrtPlcNm: [{ SIL_OFC_TLNO: '전화번호', SIL_OFC_GUD_FCTS: '안내사항' }],
});

export const createSupplyDatasets = ({ notice: { program, sites } }) => ({
  dsList01: sites.flatMap((site) =>
    site.unitTypes.map((unitType) => getLayout(program).createSupplyRow(site, unitType)),
  ),
});
