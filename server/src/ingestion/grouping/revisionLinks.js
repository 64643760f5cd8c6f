import { compareAliases, isAgencySource } from '../aliases.js';
import { groupBy } from '../parsing/values.js';
import { getSourceDefinition } from '../sources/definitions.js';
import { hasCommonRegion, hasCommonSite, hasDifferentBlocks, hasDifferentSites, listBuckets } from './matchKeys.js';
import {
  addsRevisionTerm,
  areTitlesEquivalent,
  areTitlesSimilar,
  differsByOneJamo,
  removeDates,
} from './titleSimilarity.js';

/** A portal's record that names no agency's revision is a revision in the portal's own sequence. */
const getRevisionId = (key) => key.revisionAlias ?? key.alias;
const getSequenceName = (key) => getRevisionId(key).split(':')[0];

export const isEarlierRevision = (earlier, later) =>
  getSequenceName(earlier) === getSequenceName(later) &&
  compareAliases(getRevisionId(earlier), getRevisionId(later)) < 0;

const hasOwnPostingDate = (key) => isAgencySource(key.source) && !key.originalPostedAt;

// Titles recur yearly, so a correction with its own posting date must be of the original's round.
const isSameRound = (earlier, later) =>
  !earlier.applyEnd ||
  earlier.applyEnd >= later.postedAt ||
  earlier.applyEnd === later.applyEnd ||
  (earlier.applyStart != null && earlier.applyStart === later.applyStart);

const canRevise = (earlier, later) =>
  isEarlierRevision(earlier, later) &&
  (earlier.source !== later.source || (earlier.programName === later.programName && earlier.issuer === later.issuer)) &&
  hasCommonRegion(earlier, later);

// A date in the title tells rounds apart, unless the posting date already shows that the round is the same.
const listTitles = (...keys) =>
  keys.map(({ title }) => (keys[0].postedAt === keys[1].postedAt ? removeDates(title) : title));

const isSibling = (earlier, later) =>
  earlier.programName !== later.programName || hasDifferentBlocks(earlier, later) || hasDifferentSites(earlier, later);

const hasSameTitle = (earlier, later) => earlier.title === later.title;

function hasEquivalentTitle(earlier, later) {
  const titles = listTitles(earlier, later);
  const isEquivalent = areTitlesEquivalent(...titles) || (hasCommonSite(earlier, later) && differsByOneJamo(...titles));
  return isEquivalent && !isSibling(earlier, later);
}

const isSimilar = (earlier, later) =>
  !hasDifferentBlocks(earlier, later) &&
  (hasCommonSite(earlier, later) || areTitlesSimilar(...listTitles(earlier, later)));

/** Returns one key per revision. A portal's record stands in for a revision that the agency does not list. */
function listRevisions(keys) {
  const keysByRevision = new Map();
  for (const key of keys) {
    const revisionId = getRevisionId(key);
    if (keysByRevision.get(revisionId)?.alias !== revisionId) keysByRevision.set(revisionId, key);
  }
  return [...keysByRevision.values()];
}

/** Returns the earlier revisions of each other notice that `revision` could continue, one list per notice. */
function listCandidates({ getGroup, canJoinGroups }, revision, roundRevisions) {
  const hasOriginal = (key) =>
    getGroup(key).some((other) => other.revisionKind === 'ORIGINAL' && roundRevisions.includes(other));
  const earlierRevisions = roundRevisions.filter(
    (earlier) =>
      canRevise(earlier, revision) &&
      canJoinGroups(earlier, revision) &&
      !(hasOriginal(earlier) && hasOriginal(revision)),
  );
  // A cancelled notice is not corrected, but its cancellation can be posted twice.
  const isRevisable = (keys) => keys.at(-1).revisionKind !== 'CANCELLATION' || revision.revisionKind === 'CANCELLATION';
  return [...groupBy(earlierRevisions, getGroup).values()].filter(isRevisable);
}

/** Joins `revision` to the notice that it revises. Returns the uncertain links that remain. */
function linkRevision(partition, revision, candidates) {
  const filterCandidates = (keyLists, isMatch) => keyLists.filter((keys) => keys.some((key) => isMatch(key, revision)));
  const createLinks = (keyLists, isAlternative) =>
    keyLists.map((keys) => ({ earlier: keys.at(-1), later: revision, isAlternative }));

  const exactMatches = filterCandidates(candidates, hasSameTitle);
  const titleMatches = exactMatches.length > 0 ? exactMatches : filterCandidates(candidates, hasEquivalentTitle);
  if (titleMatches.length === 0) return createLinks(filterCandidates(candidates, isSimilar), false);

  const siteMatches = filterCandidates(titleMatches, hasCommonSite);
  const matches = siteMatches.length === 1 ? siteMatches : titleMatches;
  const [match, ...others] =
    matches.length > 1 ? filterCandidates(matches, ({ applyEnd }) => applyEnd === revision.applyEnd) : matches;
  if (!match || others.length > 0) return createLinks(matches, false);

  partition.joinGroups(match[0], revision);
  // A correction can move one notice's deadline to the day on which another closes.
  const alternatives = revision.revisionKind === 'CORRECTION' ? matches.filter((keys) => keys !== match) : [];
  return createLinks(alternatives, true);
}

const isLatestRevision = ({ getGroup }, key) => !getGroup(key).some((other) => isEarlierRevision(key, other));

/** Returns the uncertain links from an original whose title extends a live notice's like an unknown revision marker. */
const listUnmarkedRevisionLinks = (partition, original, revisions) =>
  revisions
    .filter((earlier) => earlier.revisionKind !== 'CANCELLATION' && isSameRound(earlier, original))
    .filter((earlier) => addsRevisionTerm(earlier.title, original.title) && canRevise(earlier, original))
    .filter((earlier) => isSimilar(earlier, original) && isLatestRevision(partition, earlier))
    .map((earlier) => ({ earlier, later: original, isAlternative: false }));

/**
 * Returns the uncertain links from `revision` to live notices with its title that no rule may join, as their posting
 * date or programme differs. Where titles repeat, an original can only be the reissue of a postponed notice.
 */
function listReissueLinks(partition, revision, sameTitleRevisions) {
  const isUnclosed = ({ applyEnd, revisionKind }) => revisionKind !== 'CANCELLATION' && applyEnd >= revision.postedAt;
  const canReplace = revision.revisionKind !== 'ORIGINAL' || getSourceDefinition(revision.source).hasUniqueTitles;
  return sameTitleRevisions
    .filter((earlier) => earlier.isPostponed || (canReplace && isUnclosed(earlier)))
    .filter(
      (earlier) =>
        isEarlierRevision(earlier, revision) &&
        hasCommonRegion(earlier, revision) &&
        isLatestRevision(partition, earlier),
    )
    .map((earlier) => ({ earlier, later: revision, isAlternative: false }));
}

/**
 * Joins each correction or cancellation to the revision that it replaces. Two originals are never joined.
 * Returns `{ earlier, later, isAlternative }` for each pair of keys in which `later` may revise `earlier`;
 * `isAlternative` says that `later` was joined to another candidate on weak evidence.
 */
export function linkRevisions(partition, keys) {
  return listBuckets(listRevisions(keys), (key) => [getSequenceName(key), key.housingType]).flatMap((revisions) => {
    revisions.sort((first, second) => compareAliases(getRevisionId(first), getRevisionId(second)));
    const revisionsByDate = groupBy(revisions, ({ postedAt }) => postedAt);
    const links = revisions
      .filter(({ revisionKind }) => revisionKind !== 'ORIGINAL')
      .flatMap((revision) => {
        const roundRevisions = hasOwnPostingDate(revision)
          ? revisions.filter((earlier) => isSameRound(earlier, revision))
          : revisionsByDate.get(revision.postedAt);
        return linkRevision(partition, revision, listCandidates(partition, revision, roundRevisions));
      });
    const reissueLinks = listBuckets(revisions, ({ title }) => [title]).flatMap((sameTitleRevisions) =>
      sameTitleRevisions.flatMap((revision) => listReissueLinks(partition, revision, sameTitleRevisions)),
    );
    const unmarkedLinks = revisions
      .filter(({ revisionKind, title }) => revisionKind === 'ORIGINAL' && addsRevisionTerm('', title))
      .flatMap((original) => listUnmarkedRevisionLinks(partition, original, revisions));
    const linkedRevisions = new Set(links.map(({ later }) => later));
    return [...links, ...unmarkedLinks, ...reissueLinks.filter(({ later }) => !linkedRevisions.has(later))];
  });
}
