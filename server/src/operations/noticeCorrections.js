// Each export stores a change and publishes the result in one transaction, so a rejected change stores nothing.
import { toKoreaDate } from '@munpae/domain';
import {
  getDateField,
  getFieldValue,
  getSourceValue,
  HIDDEN_FIELD,
} from '../ingestion/corrections/correctableFields.js';
import {
  deleteCorrections,
  deleteRecordLink,
  listRecordLinks,
  saveCorrection,
  saveRecordLink,
} from '../ingestion/corrections/correctionStore.js';
import { loadGroups } from '../ingestion/noticeGroups.js';
import { publishStoredRecords } from '../ingestion/publishStoredRecords.js';
import { assertValidCorrections, parseAssignment } from './correctionInput.js';
import { buildResults, findGroup, inspectNotices } from './noticeLookup.js';
import { CommandError } from './runCommand.js';

const publishChange = (dependencies, prepare) => publishStoredRecords(dependencies, { prepare });

const createAuditColumns = ({ clock }, reason) => ({ reason, createdAt: new Date(clock.now()) });

/** Deletes the corrected times of a BuildResult whose day `assignments` move. */
async function deleteMovedTimes(trx, { group, notice, corrections }, assignments) {
  const isMoved = (dateField) =>
    assignments.some(({ field, value }) => field === dateField && value !== getFieldValue(notice, field));
  const timeFields = corrections.map(({ field }) => field).filter((field) => isMoved(getDateField(field)));
  if (timeFields.length > 0) await deleteCorrections(trx, group.aliases, timeFields);
}

/** Corrects the notice that holds `alias`. Each of `assignmentTexts` is `<field>=<value>`. */
export async function setFields(dependencies, alias, assignmentTexts, reason) {
  const assignments = assignmentTexts.map(parseAssignment);
  return publishChange(dependencies, async (trx) => {
    const [previous] = await inspectNotices(trx, [alias]);
    const { group, sourceNotice, defect } = previous;
    if (!sourceNotice) throw new CommandError(`The records of ${group.id} cannot be merged: ${defect.detail}`);
    await deleteMovedTimes(trx, previous, assignments);
    if (assignments.some(({ field }) => field === 'applyEnd'))
      await deleteCorrections(trx, group.aliases, ['isPostponed']);
    for (const { field, value } of assignments) {
      const sourceValue = getSourceValue(sourceNotice, field);
      await saveCorrection(trx, group, { field, value, sourceValue, ...createAuditColumns(dependencies, reason) });
    }
    const [result] = await buildResults(trx, [group]);
    assertValidCorrections(result, assignments, toKoreaDate(dependencies.clock.now()));
  });
}

export const unsetFields = (dependencies, alias, fields) =>
  publishChange(dependencies, async (trx) => {
    const [previous] = await inspectNotices(trx, [alias]);
    const { group, sourceNotice } = previous;
    const { id, aliases } = group;
    const deletedFields = await deleteCorrections(trx, aliases, fields);
    const absentField = fields.find((field) => !deletedFields.includes(field));
    if (absentField) throw new CommandError(`${id} has no correction of ${absentField}.`);
    const restoredValues = sourceNotice
      ? fields.map((field) => ({ field, value: getFieldValue(sourceNotice, field) }))
      : [];
    await deleteMovedTimes(trx, previous, restoredValues);
    const [result] = await buildResults(trx, [group]);
    // The last valid version would stay published, with the value that was to be removed.
    if (result.defect && !result.isHidden) {
      throw new CommandError(
        `${id} needs this correction: ${result.defect.detail}. Set another value, or hide the notice.`,
      );
    }
  });

/** Returns `{ group, sourceNotice? }` for each alias. A record that cannot be parsed is a group of its own. */
async function listHidingTargets(trx, aliases) {
  const grouping = await loadGroups(trx);
  const isUnparsed = (alias) => grouping.unparsedRecords.some((record) => record.alias === alias);
  const groups = aliases.filter((alias) => !isUnparsed(alias)).map((alias) => findGroup(grouping, alias));
  const unparsedTargets = aliases.filter(isUnparsed).map((alias) => ({ group: { id: alias, aliases: [alias] } }));
  return [...unparsedTargets, ...(await buildResults(trx, groups))];
}

export const hideNotices = (dependencies, aliases, reason) =>
  publishChange(dependencies, async (trx) => {
    for (const { group, sourceNotice } of await listHidingTargets(trx, aliases)) {
      const sourceValue = sourceNotice ? getSourceValue(sourceNotice, HIDDEN_FIELD) : null;
      const columns = { field: HIDDEN_FIELD, value: true, sourceValue, ...createAuditColumns(dependencies, reason) };
      await saveCorrection(trx, group, columns);
      for (const id of group.mergedIds ?? []) await saveCorrection(trx, { id, aliases: [id] }, columns);
    }
  });

export const unhideNotices = (dependencies, aliases) =>
  publishChange(dependencies, async (trx) => {
    for (const { group } of await listHidingTargets(trx, aliases)) {
      const deletedFields = await deleteCorrections(trx, group.aliases, [HIDDEN_FIELD]);
      if (deletedFields.length === 0) throw new CommandError(`${group.id} is not hidden.`);
    }
  });

/** Returns the `groups` of two ids and one of `recordAliases` for each. An id's own record can have moved. */
async function resolvePair(trx, aliases) {
  const grouping = await loadGroups(trx);
  const groups = aliases.map((alias) => findGroup(grouping, alias));
  const recordAliases = groups.map(
    ({ members }, index) => (members.find(({ alias }) => alias === aliases[index]) ?? members[0]).alias,
  );
  if (recordAliases[0] === recordAliases[1]) throw new CommandError(`Both ids name the record ${recordAliases[0]}.`);
  return { groups, recordAliases };
}

export const joinNotices = (dependencies, aliases, reason) =>
  publishChange(dependencies, async (trx) => {
    const { groups, recordAliases } = await resolvePair(trx, aliases);
    const memberAliases = groups.flatMap(({ members }) => members.map(({ alias }) => alias));
    for (const link of await listRecordLinks(trx)) {
      const isContradicted = link.kind === 'SEPARATE' && link.aliases.every((alias) => memberAliases.includes(alias));
      if (isContradicted) await deleteRecordLink(trx, link.aliases);
    }
    await saveRecordLink(trx, { aliases: recordAliases, kind: 'JOIN', ...createAuditColumns(dependencies, reason) });
  });

export const separateRecords = (dependencies, aliases, reason) =>
  publishChange(dependencies, async (trx) => {
    const { recordAliases } = await resolvePair(trx, aliases);
    await saveRecordLink(trx, {
      aliases: recordAliases,
      kind: 'SEPARATE',
      ...createAuditColumns(dependencies, reason),
    });
    const hasBoth = ({ members }) => members.filter(({ alias }) => recordAliases.includes(alias)).length === 2;
    if ((await loadGroups(trx)).groups.some(hasBoth)) {
      throw new CommandError(
        `Earlier joins connect ${aliases.join(' and ')}. See \`list\`, and \`unlink\` one of them first.`,
      );
    }
  });

export function unlinkRecords(dependencies, aliases) {
  async function prepare(trx) {
    if (await deleteRecordLink(trx, aliases)) return;
    throw new CommandError(`${aliases.join(' and ')} were neither joined nor separated. See \`list\`.`);
  }
  return publishStoredRecords(dependencies, { prepare, regroupedAliases: aliases });
}
