import { classifyRental } from '../../parsing/housingType.js';
import { listAttachments } from '../../parsing/attachments.js';
import { parsePostFields } from '../../parsing/posts/fields.js';
import { parseIdentifier } from '../../parsing/text.js';
import { parseTitle } from '../../parsing/title.js';
import { createRecord } from '../record.js';
import { getNoticeAlias, getYouthRoundAlias } from './links.js';
import { getProgramName, isOperatorRun } from './titles.js';
import { APPLICATION_URL, getFileUrl, getPostPath, SH_ORIGIN } from './urls.js';

const PROVINCE_NAME = '서울특별시';
const CALL_CENTER_PHONE = '1600-3456';
const OPERATOR_CAUTION = 'SH가 아닌 민간 운영기관이 입주자를 뽑고 계약하는 주택이에요.';
const DEPOSIT_SUPPORT_CAUTION = '집을 공급하는 것이 아니라, 직접 구한 집의 보증금을 지원하는 사업이에요.';

function parseOperatorFields({ facts }, postedAt) {
  const fields = parsePostFields(facts, { postedAt, provinceName: PROVINCE_NAME, hasRoomNumbers: true });
  return { ...fields, issuer: '민간 운영기관', cautions: [OPERATOR_CAUTION, ...fields.cautions], resultsUrl: null };
}

function parseAgencyFields({ facts, departmentPhone }, postedAt, programName) {
  const fields = parsePostFields(facts, { postedAt, provinceName: PROVINCE_NAME, onlineUrl: APPLICATION_URL });
  return {
    ...fields,
    issuer: 'SH',
    cautions: [...(programName === '장기안심주택' ? [DEPOSIT_SUPPORT_CAUTION] : []), ...fields.cautions],
    contact: fields.contact ?? departmentPhone ?? CALL_CENTER_PHONE,
  };
}

/** Parses `{ row, detail? }`: a recruitment's row and the facts of its post. */
export function parseRecruitment({ row, detail }) {
  const titleFields = parseTitle(row.title);
  const post = { title: titleFields.title, postedAt: row.postedAt };
  const programName = getProgramName(post.title);
  const content = detail?.content ?? { files: [] };
  return createRecord({
    source: 'SH',
    sourceId: parseIdentifier(row.seq),
    ...titleFields,
    // A marked revision usually keeps the original's date, but not always.
    originalPostedAt: titleFields.revisionKind === 'ORIGINAL' ? row.postedAt : null,
    linkedAliases: [getNoticeAlias(post), ...(programName.startsWith('청년안심') ? [getYouthRoundAlias(post)] : [])],
    programName,
    housingType: classifyRental(programName, post.title),
    ...(isOperatorRun(post.title) ? parseOperatorFields : parseAgencyFields)(content, row.postedAt, programName),
    attachments: listAttachments(content.files.map((file) => ({ name: file.name, url: getFileUrl(file) }))),
    originalUrl: SH_ORIGIN + getPostPath(row.seq),
  });
}
