import { findCommonPeriod, listApplicationMethods } from '../applicationMethods.js';
import { parseCount, sumCounts } from '../numbers.js';
import { parseEligibilityLine } from '../prose.js';
import { parseSite } from '../sites.js';
import { listUnique } from '../values.js';
import { parsePostSchedule } from './schedule.js';

const COUNT_PATTERN = /(?<![\d.-])\d[\d,]* ?(?:세대|가구|호|실)/g;
const ROOM_LIST_PATTERN = /(?<!총 ?|[\d,])\d{3,4}(?:-\d)? ?호[ ,]*\(?/g;
const OFFLINE_RESTRICTION = '인터넷 청약이 어려운 고령자·장애인 등';
const EMAIL_CAUTION = '이메일로 접수해요. 보낼 주소는 원문에서 확인해 주세요.';

/** The facts of a post whose body could not be read. */
const NO_FACTS = { stages: [], addresses: [], channels: [], restrictedChannels: [], office: {} };

/**
 * Returns the number of homes offered now: the count after the last 중, a stated total, or the sum of named parts.
 * In the post of a small house, `202호` is a room.
 */
function parseSupply(supply, { hasRoomNumbers }) {
  const [, bracketedTotal] = supply?.match(/\(총 ?([^)]*)\)$/) ?? [];
  const text = (supply ?? '')
    .replace(hasRoomNumbers ? ROOM_LIST_PATTERN : '', '')
    .replace(/\([^)]*\)/g, ' ')
    .replace(/^.*(?:세대|호|실) *중/, '');
  const counts = text.match(COUNT_PATTERN) ?? [];
  if (counts.length === 0) return null;
  const leadingText = text.slice(0, text.indexOf(counts[0]));
  if (/총 ?$/.test(leadingText)) return parseCount(counts[0]);
  if (counts.length === 1) return /예비/.test(leadingText) ? null : parseCount(counts[0]);
  return text.match(/공급 ?\d/g)?.length === counts.length ? sumCounts(counts) : parseCount(bracketedTotal);
}

function listMethods({ office, applicationUrl, restrictedChannels }, channels, entries, defaultUrl) {
  const findChannelPeriod = (channel) => findCommonPeriod(entries.filter((entry) => entry.channels.includes(channel)));
  const isOnline = channels.includes('ONLINE');
  const isMainEntry = (entry) => !isOnline || entry.channels.length === 0 || entry.channels.includes('ONLINE');
  const getRestriction = (channel) => (isOnline && restrictedChannels.includes(channel) ? OFFLINE_RESTRICTION : null);
  const inPerson = { ...office, restriction: getRestriction('IN_PERSON') };
  return listApplicationMethods({
    kinds: channels,
    guidance: { inPerson, postalRestriction: getRestriction('POSTAL') },
    url: applicationUrl ?? defaultUrl,
    mainPeriod: findCommonPeriod(entries.filter(isMainEntry)),
    inPersonPeriod: findChannelPeriod('IN_PERSON'),
    postalPeriod: findChannelPeriod('POSTAL'),
  });
}

/**
 * Returns the record fields that the facts of a board post give.
 *
 * @param {import('./facts.js').PostFacts} [facts]
 * @param {{ postedAt: string, provinceName: string, onlineUrl?: string, hasRoomNumbers?: boolean }} options
 *   `onlineUrl` is where to apply online if the post names no page
 */
export function parsePostFields(facts = NO_FACTS, { postedAt, provinceName, onlineUrl = null, hasRoomNumbers }) {
  const { entries, schedule } = parsePostSchedule(postedAt ? facts : NO_FACTS, postedAt);
  const channels = listUnique([
    ...entries.flatMap((entry) => entry.channels),
    ...facts.channels,
    facts.applicationUrl && 'ONLINE',
  ]);
  const name = facts.addresses.length === 1 ? facts.complexName : null;
  return {
    ...schedule,
    postedAt,
    tenure: 'RENTAL',
    provinceNames: [provinceName],
    sites: facts.addresses.map((address) => parseSite({ name, address, provinceName })),
    units: parseSupply(facts.supply, { hasRoomNumbers }),
    applicationMethods: listMethods(facts, channels, entries, onlineUrl),
    eligibility: listUnique([parseEligibilityLine(null, facts.eligibility)]),
    cautions: channels.includes('EMAIL') ? [EMAIL_CAUTION] : [],
    contact: facts.phone ?? null,
    hasDetail: facts !== NO_FACTS,
  };
}
