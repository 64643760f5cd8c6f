import { getSourceDefinition } from '../sources/definitions.js';
import { findUnique, hasCommonRegion, hasPair, listBuckets } from './matchKeys.js';
import { includesProjectName } from './titleKeys.js';

const isCancelled = (group) => group.some(({ revisionKind }) => revisionKind === 'CANCELLATION');

const hasOwnTitle = ({ source }) => Boolean(getSourceDefinition(source).hasOwnTitles);

const hasSamePostingDate = (firstGroup, secondGroup) =>
  hasPair(firstGroup, secondGroup, (first, second) => first.postedAt === second.postedAt);

const hasCommonSource = (firstGroup, secondGroup) =>
  hasPair(firstGroup, secondGroup, (first, second) => first.source === second.source);

// A source that lists both, or two agency identifiers that no link has joined, prove that these are two notices.
const canBeDuplicates = (firstGroup, secondGroup) =>
  !hasCommonSource(firstGroup, secondGroup) &&
  !hasPair(firstGroup, secondGroup, (first, second) => first.revisionAlias && second.revisionAlias) &&
  !hasPair(
    firstGroup,
    secondGroup,
    (first, second) => first.agency && second.agency && first.agency !== second.agency,
  ) &&
  (hasSamePostingDate(firstGroup, secondGroup) || !(isCancelled(firstGroup) || isCancelled(secondGroup)));

/** Joins two groups of different sources when each is the other's only match in `bucket`. */
function linkMutualMatches(partition, bucket, isMatch) {
  const { getGroup, joinGroups } = partition;
  function findMatchingGroup(key, source) {
    const matches = bucket.filter((other) => other.source === source && isMatch(key, other));
    const groups = [...new Set(matches.map(getGroup))].filter((group) => canBeDuplicates(getGroup(key), group));
    return findUnique(groups, (group) => hasSamePostingDate(getGroup(key), group));
  }

  const sources = new Set(bucket.map(({ source }) => source));
  for (const key of bucket) {
    for (const source of sources) {
      const group = source === key.source ? undefined : findMatchingGroup(key, source);
      const match = group?.find((other) => bucket.includes(other) && isMatch(key, other));
      if (match && findMatchingGroup(match, key.source) === getGroup(key)) joinGroups(key, match);
    }
  }
}

/** Joins records of different sources that have the same normalised title, region and deadline. */
export function linkByTitle(partition, keys) {
  for (const bucket of listBuckets(keys, (key) => [key.title, key.applyEnd])) {
    linkMutualMatches(partition, bucket, hasCommonRegion);
  }
}

// Block numbers repeat in every project, and an agency announces several projects on one day.
function isSameProject(first, second) {
  const [portalKey, otherKey] = hasOwnTitle(first) ? [first, second] : [second, first];
  const { projectName } = otherKey.block;
  return (
    hasOwnTitle(portalKey) &&
    hasCommonRegion(first, second) &&
    Boolean(projectName) &&
    includesProjectName(portalKey.block.text, projectName)
  );
}

/** Joins the records of a portal that writes its own titles by agency, posting date, kind of housing and block. */
export function linkByBlock(partition, keys) {
  const getFields = (key) => [key.agency, key.postedAt, key.tenure, key.housingType, key.block?.token];
  for (const bucket of listBuckets(keys, getFields)) linkMutualMatches(partition, bucket, isSameProject);
}
