import { compactValue } from '../../ingestion/merging/compactValue.js';
import { PERIOD_FIELDS } from '../../ingestion/merging/scheduleFields.js';

const UNCONFIRMED_CAUTION = '접수 일정은 이전 공고문에서 읽은 것이에요. 최신 공고문에서 일정을 꼭 확인해 주세요.';

const isFromSource = ({ documentPage }) => !documentPage;

/** Whether `applyDocument` added a caution. */
export const isDocumentCaution = (caution) => /^공고문 \d+쪽/.test(caution);

/**
 * Returns a published notice without the values from a document that no longer applies. It keeps the period, with a
 * caution, for a notice that cannot be built again because only that document gave it a deadline.
 */
export function removeDocumentFacts(notice) {
  if (!notice.document?.pages.applyEnd) return notice;
  const filledFields = Object.keys(notice.document.pages).filter((field) => !PERIOD_FIELDS.includes(field));
  return compactValue({
    ...notice,
    ...Object.fromEntries(['document', ...filledFields].map((field) => [field, null])),
    unitTypes: notice.unitTypes?.map((unitType) => ({ ...unitType, amounts: unitType.amounts.filter(isFromSource) })),
    applicationMethods: notice.applicationMethods?.filter(isFromSource),
    cautions: [UNCONFIRMED_CAUTION, ...notice.cautions.filter((caution) => !isDocumentCaution(caution))],
  });
}
