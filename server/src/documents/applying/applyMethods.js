import { listApplicationMethods, removeMethodPeriods } from '../../ingestion/parsing/applicationMethods.js';

const KIND_NAMES = { ONLINE: '온라인', IN_PERSON: '현장', POSTAL: '우편' };
const RESTRICTION = '공고문에서 정한 일부 신청자만';

const isOnline = (methods) => methods.some(({ kind }) => kind === 'ONLINE');

/** Gives the notice's closing time to its main method, and drops periods that outlast its deadline. */
function alignPeriods(methods, { applyEnd, applyEndTime }) {
  if (methods.some(({ endDate }) => endDate > applyEnd)) return removeMethodPeriods(methods);
  const isMainMethod = ({ kind }) => kind === 'ONLINE' || !isOnline(methods);
  return methods.map((method) =>
    method.endDate === applyEnd && isMainMethod(method) ? { endTime: applyEndTime, ...method } : method,
  );
}

/**
 * Adds the ways to apply that only the document names.
 *
 * @returns {import('./applyDocument.js').DocumentChange}
 */
export function applyMethods(content, { facts, pages }, isReplaceable) {
  const sourceMethods = alignPeriods(content.applicationMethods ?? [], content);
  const documentMethods = listApplicationMethods({ kinds: facts.applicationMethods ?? [] }).map((method) =>
    facts.restrictedMethods?.includes(method.kind)
      ? { ...method, restriction: RESTRICTION, documentPage: pages.restrictedMethods }
      : { ...method, documentPage: pages.applicationMethods },
  );
  const toChange = (methods) => ({ values: { applicationMethods: methods.length > 0 ? methods : null } });
  const isContradicted =
    sourceMethods.length > 0 && documentMethods.length > 0 && isOnline(sourceMethods) !== isOnline(documentMethods);
  if (!isContradicted) {
    return toChange([
      ...sourceMethods,
      ...documentMethods.filter(({ kind }) => sourceMethods.every((method) => method.kind !== kind)),
    ]);
  }
  if (isReplaceable('applicationMethods')) return toChange(documentMethods);
  const names = facts.applicationMethods.map((kind) => KIND_NAMES[kind]).join('·');
  const caution = `공고문 ${pages.applicationMethods}쪽의 신청 방법은 ${names} 접수예요. 공고문에서 꼭 확인해 주세요.`;
  return { ...toChange(sourceMethods), cautions: [caution] };
}
