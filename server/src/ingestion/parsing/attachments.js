import { compareStrings } from '@munpae/domain';
import { parseText } from './text.js';
import { parseUrl } from './url.js';
import { groupBy } from './values.js';

const KIND_ORDER = ['NOTICE', 'PLAN', 'FORM', 'OTHER'];
const PDF_PATTERN = /\.pdf$/i;
const DOCUMENT_PATTERN = /\.(pdf|hwpx?)$/i;
// Agencies also file these under 공고문, or repeat the notice's title in their names.
const SUPPLEMENT_PATTERN = /Q[n&]?A|FAQ|목록|내역|포스터|연락처|방법|예시|유의사항|대비표/i;
const PLAN_PATTERN = /카탈로그|[팸팜][플프][릿렛]|리플[릿렛]|평면도|배치도|조감도|도면/;
const FORM_PATTERN = /양식|서식|서류|위임장|(신청|동의|확인|확약|서약|계획|요구|각)서/;
// `공고문(서식 포함)`, `공고문(접수방법 변경)` and `공고문 및 신청서` are the notice itself.
const ADDENDUM_PATTERN = /\([^()]*(포함|변경|수정|정정)[^()]*\)|(?<=공고문?) ?및.*/g;

function classifyFile({ name, kindName }) {
  const subject = name.replace(ADDENDUM_PATTERN, '').replaceAll(' ', '');
  if (SUPPLEMENT_PATTERN.test(subject)) return 'OTHER';
  if (PLAN_PATTERN.test(`${kindName} ${subject}`)) return 'PLAN';
  if (FORM_PATTERN.test(subject)) return 'FORM';
  return /공고/.test(kindName ?? name) && DOCUMENT_PATTERN.test(name) ? 'NOTICE' : 'OTHER';
}

const isPdf = ({ name }) => PDF_PATTERN.test(name);
const isCorrectedNotice = ({ kind, kindName }) => kind === 'NOTICE' && /정정/.test(kindName);
const getFormatIndependentName = ({ name }) => name.replace(DOCUMENT_PATTERN, '').replace(/[\s._]/g, '');

const compareFiles = (first, second) =>
  KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
  isPdf(second) - isPdf(first) ||
  compareStrings(first.name, second.name) ||
  compareStrings(first.url, second.url);

/** Returns an attachment whose name says that a correction has replaced it. */
export const markSuperseded = (attachment) => ({ ...attachment, name: `(정정 전) ${attachment.name}` });

/**
 * Returns the `attachments` for files `{ name, url, kindName?, kind? }`, the notice's PDF first. `kindName` is the
 * source's own category. A file that also exists as a PDF is listed only as that, because few phones open HWP.
 */
export function listAttachments(files) {
  const classifiedFiles = files
    .map(({ name, url, kindName, kind }) => ({
      name: parseText(name),
      url: parseUrl(url),
      kindName: parseText(kindName),
      kind,
    }))
    .filter(({ name, url }) => name && url)
    .map((file) => ({ ...file, kind: file.kind ?? classifyFile(file) }));
  const hasCorrection = classifiedFiles.some(isCorrectedNotice);
  const currentFiles = classifiedFiles.map((file) =>
    hasCorrection && file.kind === 'NOTICE' && !isCorrectedNotice(file)
      ? markSuperseded({ ...file, kind: 'OTHER' })
      : file,
  );
  return [...groupBy(currentFiles, getFormatIndependentName).values()]
    .flatMap((formats) => (formats.some(isPdf) ? formats.filter(isPdf) : formats))
    .sort(compareFiles)
    .map(({ kind, name, url }) => ({ kind, name, url }));
}
