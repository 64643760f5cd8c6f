import { listAttachments } from '../../parsing/attachments.js';
import { parseDate } from '../../parsing/dates.js';
import { parsePostFields } from '../../parsing/posts/fields.js';
import { parseIdentifier, parseText } from '../../parsing/text.js';
import { parseTitle } from '../../parsing/title.js';
import { createExclusion, createRecord, hasFields } from '../record.js';
import { getYouthRoundAlias } from '../sh/links.js';
import { APPLICATION_URL } from '../sh/urls.js';
import { definition } from './definition.js';

export const BOARD_ID = 'BMSR00015';

const REQUIRED_FIELDS = ['nttSj', 'optn1', 'optn2', 'facts'];
const PUBLIC_CATEGORY = '1';
const PROVINCE_NAME = '서울특별시';

const PRIVATE_CAUTION = '민간 사업자가 운영하는 주택이에요. 신청과 계약은 SH가 아닌 사업자와 해요.';
const WAITING_LIST_CAUTION = '빈집이 생길 때 입주할 예비자를 뽑는 공고예요.';
const COPY_CAUTION = '서울시가 옮겨 실은 SH 공고예요. SH에서 정정했을 수 있으니 SH 공고를 확인해 주세요.';

function parsePublicFields({ facts }, post) {
  const fields = parsePostFields(facts, { ...post, provinceName: PROVINCE_NAME, onlineUrl: APPLICATION_URL });
  return {
    ...fields,
    issuer: 'SH',
    programName: '청년안심주택(공공임대)',
    linkedAliases: [getYouthRoundAlias(post)],
    scheduleCautions: [...fields.scheduleCautions, COPY_CAUTION],
  };
}

function parsePrivateFields({ facts }, { postedAt }) {
  const fields = parsePostFields(facts, { postedAt, provinceName: PROVINCE_NAME });
  const isWaitingList = !fields.units && /예비/.test(facts.supply);
  return {
    ...fields,
    issuer: '민간 임대사업자',
    programName: '청년안심주택(민간임대)',
    cautions: [PRIVATE_CAUTION, ...(isWaitingList ? [WAITING_LIST_CAUTION] : []), ...fields.cautions],
  };
}

// The list names a post's set of files but not its members. The first is the notice.
function listFiles({ atchFileId }) {
  const fileId = parseIdentifier(atchFileId);
  const url = `${definition.origin}/coHouse/cmmn/file/fileDown.do?atchFileId=${fileId}&fileSn=1`;
  return fileId ? [{ kind: 'NOTICE', name: '모집공고문', url }] : [];
}

/** Parses `{ row }`: a row of the board, with the facts of its body. */
export function parseSeoulYouthPayload({ row }) {
  if (!hasFields(row, REQUIRED_FIELDS)) return { skipReason: 'INVALID_FIELDS' };
  const rawTitle = parseText(row.nttSj) ?? '';
  if (/발표|결과|경쟁률/.test(rawTitle)) return createExclusion('EXCLUDED_NOT_RECRUITMENT');

  const sourceId = parseIdentifier(row.boardId);
  const titleFields = parseTitle(rawTitle);
  const post = { title: titleFields.title, postedAt: parseDate(row.optn1) };
  return createRecord({
    source: definition.source,
    sourceId,
    ...titleFields,
    housingType: 'OTHER_RENTAL',
    ...(parseText(row.optn2) === PUBLIC_CATEGORY ? parsePublicFields : parsePrivateFields)(row, post),
    attachments: listAttachments(listFiles(row)),
    originalUrl: `${definition.origin}/youth/bbs/${BOARD_ID}/view.do?boardId=${sourceId}&menuNo=400008`,
  });
}
