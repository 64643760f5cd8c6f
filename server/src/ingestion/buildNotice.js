import { formatLongDate } from '@munpae/domain';
import { applyDocument, loadDocuments } from '../documents/index.js';
import { applyCorrections, isHidingCorrection, listGroupCorrections } from './corrections/applyCorrections.js';
import { mergeRecords } from './merging/mergeRecords.js';
import { listMemberRecords } from './noticeGroups.js';
import { findNoticeDefect } from './noticeValidation.js';
import { listUnique } from './parsing/values.js';
import { loadEnabledSources } from './runHistory.js';
import { loadRecords } from './sourceRecords.js';

const SOURCE_OFF_CAUTION = '이 공고의 정정이나 취소는 더 이상 반영되지 않아요. 최신 일정은 원문에서 꼭 확인해 주세요.';

/**
 * @typedef {object} BuildResult
 * @property {object} group One of the `groups` of `loadGroups`.
 * @property {object[]} records Its ranked records.
 * @property {import('./corrections/correctionStore.js').Correction[]} corrections
 * @property {boolean} isHidden The operator hid it, or it has only change posts.
 * @property {boolean} isSourceOff The source of its preferred record is no longer collected.
 * @property {{ code: string, detail: string, error?: Error } | null} defect Why `notice` must not be served.
 * @property {object} [sourceNotice] The Notice before the corrections. This and the rest are absent if merging threw.
 * @property {object} [notice]
 * @property {Record<string, string>} [fieldAliases]
 * @property {object} [schedule]
 */

function formatUncertainLinkCaution({ isEarlier, revisionKind, otherApplyEnd, caution }) {
  if (caution) return caution;
  if (!isEarlier) return '비슷한 이전 공고를 대신하는 공고일 수 있어요. 원문에서 확인해 주세요.';
  if (revisionKind === 'CANCELLATION')
    return '비슷한 취소공고가 있어요. 이 공고가 취소됐는지 원문에서 꼭 확인해 주세요.';
  const deadline = otherApplyEnd ? `(${formatLongDate(otherApplyEnd, 'ko')} 마감)` : '';
  const kindName = revisionKind === 'CORRECTION' ? '정정공고' : '새 공고';
  return `비슷한 ${kindName}${deadline}가 있어요. 이 공고의 일정이 바뀌었는지 원문에서 꼭 확인해 주세요.`;
}

function buildNotice({ group, records, corrections, isSourceOff }, documentsByAlias) {
  const { id, aliases, uncertainLinks } = group;
  const { content, fieldAliases, schedule } = mergeRecords(records);
  const documentedContent = applyDocument(content, { records, documentsByAlias, fieldAliases });
  const cautions = [
    ...(isSourceOff ? [SOURCE_OFF_CAUTION] : []),
    ...listUnique(uncertainLinks.map(formatUncertainLinkCaution)),
    ...documentedContent.cautions,
  ];
  const sourceNotice = { id, aliases, ...documentedContent, cautions };
  const notice = applyCorrections(sourceNotice, corrections, schedule.cautions);
  return { sourceNotice, notice, fieldAliases, schedule, defect: findNoticeDefect(notice) };
}

/**
 * Merges each of `groups`, applies its document and then its corrections, and validates the result.
 *
 * @returns {Promise<BuildResult[]>}
 */
export async function buildGroupNotices(db, groups, allCorrections) {
  const aliases = groups.flatMap(({ members }) => members.map(({ alias }) => alias));
  const recordsByAlias = await loadRecords(db, aliases);
  const documentsByAlias = await loadDocuments(db, aliases);
  const enabledSources = await loadEnabledSources(db);
  return groups.map((group) => {
    const records = listMemberRecords(group.members, recordsByAlias);
    const corrections = listGroupCorrections(group, allCorrections);
    const isSourceOff = !enabledSources.includes(records[0].source);
    const isHidden = corrections.some(isHidingCorrection) || records.every(({ changePost }) => changePost);
    const inputs = { group, records, corrections, isHidden, isSourceOff };
    try {
      return { ...inputs, ...buildNotice(inputs, documentsByAlias) };
    } catch (error) {
      // One group that cannot be merged would otherwise stop every later publication.
      return { ...inputs, defect: { code: 'MERGE_ERROR', detail: error.message, error } };
    }
  });
}
