import { compareAliases, isAgencySource } from '../aliases.js';
import { getSourceDefinition } from '../sources/definitions.js';

const compareLatestFirst = (first, second) => compareAliases(second.alias, first.alias);

/**
 * Orders a group's match keys by preference, and returns `{ alias, isSuperseded, isAhead }` for each.
 * A record is superseded when it, or the agency's revision that it republishes, has been replaced. It is ahead when it
 * republishes a later revision than any that the agency's own source has given.
 */
export function rankRecords(group) {
  const keys = group.toSorted(compareLatestFirst);
  const agencyKey = keys.find(({ source }) => isAgencySource(source));

  const entries = keys.map((key) => {
    const revisionOrder = agencyKey && key.revisionAlias ? compareAliases(key.revisionAlias, agencyKey.alias) : 0;
    const isSuperseded = revisionOrder < 0 || key !== keys.find(({ source }) => source === key.source);
    const conditions = [
      key === agencyKey,
      !isSuperseded && agencyKey && key.revisionAlias,
      isAgencySource(key.source),
      getSourceDefinition(key.source).isPreferredPortal,
      true,
    ];
    return { rank: conditions.findIndex(Boolean), alias: key.alias, isSuperseded, isAhead: revisionOrder > 0 };
  });
  return entries.sort((first, second) => first.rank - second.rank).map(({ rank, ...entry }) => entry);
}
