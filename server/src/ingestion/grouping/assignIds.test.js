import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assignIds } from './assignIds.js';

const assignAliases = (aliasLists, publishedNotices) =>
  assignIds(
    aliasLists.map((aliases) => aliases.map((alias) => ({ alias }))),
    publishedNotices,
  ).map(({ members, isPublished, ...identity }) => identity);

const createPublished = (id, preferredAlias = id, mergedIntoId = null) => ({ id, preferredAlias, mergedIntoId });

test('a new notice takes the alias of its preferred record', () => {
  assert.deepEqual(assignAliases([['LH:2', 'LH:1']], []), [{ id: 'LH:2', aliases: ['LH:1', 'LH:2'], mergedIds: [] }]);
});

test('the notice published first survives a merge', () => {
  assert.deepEqual(assignAliases([['LH:1', 'MYHOME:1']], [createPublished('MYHOME:1'), createPublished('LH:1')]), [
    { id: 'MYHOME:1', aliases: ['LH:1', 'MYHOME:1'], mergedIds: ['LH:1'] },
  ]);
});

test('a split restores the merged notice', () => {
  const published = [createPublished('MYHOME:1', 'LH:1'), createPublished('LH:1', 'LH:1', 'MYHOME:1')];
  assert.deepEqual(assignAliases([['LH:1'], ['MYHOME:1']], published), [
    { id: 'LH:1', aliases: ['LH:1'], mergedIds: [] },
    { id: 'MYHOME:1', aliases: ['MYHOME:1'], mergedIds: [] },
  ]);
});

test('an id stays with the content that users saw when its record moves to another notice', () => {
  assert.deepEqual(assignAliases([['LH:1'], ['LH:2', 'MYHOME:1']], [createPublished('MYHOME:1', 'LH:1')]), [
    { id: 'MYHOME:1', aliases: ['LH:1', 'MYHOME:1'], mergedIds: [] },
    { id: 'LH:2', aliases: ['LH:2'], mergedIds: [] },
  ]);
});

test('through any merges and splits, no id is lost and each alias belongs to exactly one notice', () => {
  const aliases = ['LH:3', 'LH:2', 'LH:1', 'MYHOME:2', 'MYHOME:1'];
  const groupIndexes = fc.array(fc.nat(3), { minLength: aliases.length, maxLength: aliases.length });
  const property = fc.property(fc.array(groupIndexes, { minLength: 1, maxLength: 6 }), (partitions) => {
    const published = new Map();
    for (const indexes of partitions) {
      const aliasLists = [...new Set(indexes)].map((group) => aliases.filter((_, index) => indexes[index] === group));
      const identities = assignAliases(aliasLists, [...published.values()]);
      assert.deepEqual(identities.flatMap((identity) => identity.aliases).sort(), aliases.toSorted());
      const ids = identities.flatMap(({ id, mergedIds }) => [id, ...mergedIds]);
      assert.equal(new Set([...ids, ...published.keys()]).size, ids.length);
      identities.forEach(({ id, aliases: ownAliases, mergedIds }, index) => {
        assert.ok(ownAliases.includes(id));
        published.set(id, createPublished(id, aliasLists[index][0]));
        for (const mergedId of mergedIds) published.get(mergedId).mergedIntoId = id;
      });
    }
  });
  fc.assert(property, { seed: 20270107, numRuns: 500 });
});
