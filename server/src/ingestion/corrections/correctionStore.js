/**
 * @typedef {object} Correction
 * @property {string} alias It applies to the notice that holds this alias.
 * @property {string} field A Notice field, `applicationWindows.<id>.<field>` or HIDDEN_FIELD.
 * @property {*} value Null clears the field.
 * @property {*} sourceValue The result of `getSourceValue` when the correction was made.
 * @property {string} reason
 * @property {Date} createdAt
 */

/** @returns {Promise<Correction[]>} All corrections, oldest first. */
export const listCorrections = (db) =>
  db.selectFrom('noticeCorrections').selectAll().orderBy('createdAt').orderBy('field').execute();

/** Deletes the corrections of `fields` on any of `aliases`, and returns the fields that had one. */
export async function deleteCorrections(db, aliases, fields) {
  const rows = await db
    .deleteFrom('noticeCorrections')
    .where('alias', 'in', aliases)
    .where('field', 'in', fields)
    .returning('field')
    .execute();
  return rows.map(({ field }) => field);
}

/** Stores a correction of the notice `{ id, aliases }` in place of any earlier one of its field. */
export async function saveCorrection(db, { id, aliases }, { field, value, sourceValue, ...columns }) {
  await deleteCorrections(db, aliases, [field]);
  await db
    .insertInto('noticeCorrections')
    .values({ alias: id, field, value: JSON.stringify(value), sourceValue: JSON.stringify(sourceValue), ...columns })
    .execute();
}

/** Returns `{ aliases, kind, reason, createdAt }` for each pair of records that an operator joined or separated. */
export const listRecordLinks = (db) => db.selectFrom('recordLinks').selectAll().orderBy('createdAt').execute();

/** Returns whether the pair had a link. */
export async function deleteRecordLink(db, aliases) {
  const { numDeletedRows } = await db
    .deleteFrom('recordLinks')
    .where(({ eb, val }) => eb('aliases', '=', val(aliases.toSorted())))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function saveRecordLink(db, { aliases, ...columns }) {
  await deleteRecordLink(db, aliases);
  await db
    .insertInto('recordLinks')
    .values({ aliases: aliases.toSorted(), ...columns })
    .execute();
}
