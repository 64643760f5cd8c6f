import { buildGroupNotices } from '../ingestion/buildNotice.js';
import { listCorrections } from '../ingestion/corrections/correctionStore.js';
import { normalizeTitle } from '../ingestion/grouping/titleKeys.js';
import { loadGroups } from '../ingestion/noticeGroups.js';
import { iterateStoredRecords } from '../ingestion/sourceRecords.js';
import { CommandError } from './runCommand.js';

const MAX_SEARCH_RESULT_COUNT = 50;

/** Returns the BuildResult of each of `groups`, with the stored corrections. */
export const buildResults = async (db, groups) =>
  groups.length > 0 ? buildGroupNotices(db, groups, await listCorrections(db)) : [];

/** Returns the group of `grouping`, the result of `loadGroups`, that holds `alias`. */
export function findGroup({ groups, unparsedRecords }, alias) {
  const group = groups.find(({ aliases }) => aliases.includes(alias));
  if (group) return group;
  const skipReason = unparsedRecords.find((record) => record.alias === alias)?.skipReason;
  throw new CommandError(
    skipReason
      ? `The record ${alias} is stored, but its parser rejects it: ${skipReason}.`
      : `No notice or record has the id ${alias}. Search with \`npm run notice -- find <text>\`.`,
  );
}

/** Builds the notices, published or not, that hold `aliases`. Returns a BuildResult for each alias. */
export async function inspectNotices(db, aliases) {
  const grouping = await loadGroups(db);
  return buildResults(
    db,
    aliases.map((alias) => findGroup(grouping, alias)),
  );
}

/** Returns one BuildResult for each notice that holds any of `aliases`. */
export async function listAffectedNotices(db, aliases) {
  const { groups } = await loadGroups(db);
  return buildResults(
    db,
    groups.filter((group) => group.aliases.some((alias) => aliases.includes(alias))),
  );
}

/** Returns one BuildResult for each published notice whose preferred record is from `source`. */
export async function listSourceNotices(db, source) {
  const { groups } = await loadGroups(db);
  return buildResults(
    db,
    groups.filter(({ isPublished, members }) => isPublished && members[0].alias.startsWith(`${source}:`)),
  );
}

/** Returns `matchCount` and the newest BuildResults with a record whose id, title or site contains all of `words`. */
export async function searchNotices(db, words) {
  const normalizeText = (text) => normalizeTitle(text).toUpperCase();
  const postingDatesByAlias = new Map();
  for await (const { alias, record } of iterateStoredRecords(db)) {
    if (!record) continue;
    const text = normalizeText(
      [alias, record.title, ...record.sites.flatMap(({ name, address }) => [name, address])].join(),
    );
    if (words.every((word) => text.includes(normalizeText(word)))) postingDatesByAlias.set(alias, record.postedAt);
  }
  const getPostingDate = ({ members }) => members.map(({ alias }) => postingDatesByAlias.get(alias)).find(Boolean);
  const groups = (await loadGroups(db)).groups
    .filter(getPostingDate)
    .sort((first, second) => getPostingDate(second).localeCompare(getPostingDate(first)));
  return { matchCount: groups.length, results: await buildResults(db, groups.slice(0, MAX_SEARCH_RESULT_COUNT)) };
}
