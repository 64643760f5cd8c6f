// Reduces a board post to the facts that are stored. Its publishers restrict the reuse of the text itself.
import { parseMethodGuidance } from '../methodGuidance.js';
import { parsePhone } from '../phone.js';
import { parseUrl } from '../url.js';
import { getOnlyValue, listUnique } from '../values.js';
import { listPostLines } from './outline.js';
import { getLabel, isAboutLaterStage, listChannels, listStages } from './stages.js';

const SUPPLY_LABEL_PATTERN = /^(금회|총)?((공급|모집)(호수|호실|세대수?|물량|규모|인원)|공급단지)$/;
const ADDRESS_LABEL_PATTERN = /^((사회)?주택|공급|단지)(위치|소재지|주소)$|^소재지$/;
const ADDRESS_PATTERN = /^(?:서울\S* )?[가-힣]+구 [가-힣\d ]+?[동가로길] ?\d+(?:-\d+)?(?![\d-]|[가나다라마번]?길|가)/;
const ELIGIBILITY_PATTERN = /^(?!.*(참조|참고|아래|다음)).{5,200}(자|구성원|사람|부부)$/;
const RESTRICTION_PATTERN = /인터넷 ?청약.{0,4} (어려[우운]|불가한)|(고령자|장애인).*에 한하여/;
const MAX_SUPPLY_LENGTH = 120;

/**
 * @typedef {object} PostFacts
 * @property {import('./stages.js').PostStage[]} stages
 * @property {?string} supply The value of the line that gives the number of homes.
 * @property {?string} complexName
 * @property {string[]} addresses
 * @property {?string} eligibility Who may apply, if one line says it completely.
 * @property {?string} phone
 * @property {?string} applicationUrl
 * @property {string[]} channels The ways to apply that are named outside the schedule.
 * @property {string[]} restrictedChannels Those that are only for applicants who cannot apply online.
 * @property {{ address: ?string, notes: string[], isAtCommunityCenter: boolean }} office
 */

function listValues(lines, labelPattern) {
  return lines.flatMap(({ text, headings, laterCells }) => {
    if (laterCells && labelPattern.test(getLabel(headings.at(-1) ?? ''))) return [text];
    return text.includes(':') && labelPattern.test(getLabel(text)) ? [text.replace(/^[^:]*: ?/, '')] : [];
  });
}

const findSupply = (lines) =>
  getOnlyValue(
    listValues(lines, SUPPLY_LABEL_PATTERN).filter(
      (value) => /\d ?(세대|가구|호|실)/.test(value) && value.length <= MAX_SUPPLY_LENGTH,
    ),
  );

// Under another heading, 주소 is that of an office.
function listAddresses(lines) {
  const houseLines = lines.filter(({ headings }) => /주택 ?(정보|개요)/.test(headings.join()));
  const values = [...listValues(lines, ADDRESS_LABEL_PATTERN), ...listValues(houseLines, /^(주소|위치)$/)];
  return listUnique(
    values.map((value) => value.match(ADDRESS_PATTERN)?.[0] ?? value.match(/^서울\S* [가-힣]+구(?= |$)/)?.[0]),
  );
}

// The visible address is read, because a link's target is sometimes left over from an earlier post.
function findApplicationUrl(lines) {
  const applicationLines = lines.filter(({ text, headings }) => /청약|신청/.test([...headings, getLabel(text)].join()));
  const [address] =
    listValues(applicationLines, /^((청약)?신청홈?|홈)페이지$/)
      .join(' ')
      .match(/(https?:\/\/|www\.)[^\s()]+/) ?? [];
  const url = parseUrl(address?.replace(/^www/, 'http://www'));
  return url && new URL(url).href;
}

// A mobile number can be a landlord's own.
const findPhone = (lines) =>
  lines
    .filter(({ text }) => /문의/.test(getLabel(text)) && !/계약|입주관련/.test(getLabel(text)))
    .map(({ text }) => parsePhone(text))
    .find((phone) => phone && !phone.startsWith('01')) ?? null;

// `우편접수 및 방문접수 불가` rules out both, and `일반우편 접수 불가` leaves registered mail open.
const normalizeChannels = (text) =>
  text
    .replace(/ ?접수(?=(,| 및) ?(방문|현장|우편|일반우편))/g, '')
    .replaceAll('일반우편', '')
    .replace(/(주민|복지) ?센터 (?=접수|신청)/, '$1센터에서 ');

function readChannels(lines) {
  const texts = lines.filter((line) => !isAboutLaterStage(line)).map(({ text }) => normalizeChannels(text));
  const { kinds, deniedKinds, inPerson } = parseMethodGuidance([texts.map((text) => `- ${text}`).join('\n')]);
  const methodTexts = texts.filter((text) => /^(신청|접수| )+방법 ?:|^이메일 ?접수/.test(text) && !/불가/.test(text));
  const restrictedChannels = texts.filter((text) => RESTRICTION_PATTERN.test(text)).flatMap(listChannels);
  return {
    channels: listUnique([...kinds, ...methodTexts.flatMap(listChannels)]).filter(
      (kind) => !deniedKinds.includes(kind),
    ),
    restrictedChannels: listUnique(restrictedChannels).filter((channel) => channel !== 'ONLINE'),
    office: { address: inPerson.address, notes: inPerson.notes, isAtCommunityCenter: inPerson.isAtCommunityCenter },
  };
}

/**
 * @param root the DOM node of a post's body
 * @returns {PostFacts}
 */
export function readPostFacts(root) {
  const lines = listPostLines(root);
  return {
    stages: listStages(lines),
    supply: findSupply(lines),
    complexName: getOnlyValue(listValues(lines, /^(단지|주택)명$/)),
    addresses: listAddresses(lines),
    eligibility: listValues(lines, /^(신청|입주)자격$/).find((value) => ELIGIBILITY_PATTERN.test(value)) ?? null,
    phone: findPhone(lines),
    applicationUrl: findApplicationUrl(lines),
    ...readChannels(lines),
  };
}
