/** Returns the store of what one source's adapter keeps between runs, as one JSON object. */
export const createStateStore = (db, source) => ({
  loadState: async () =>
    (await db.selectFrom('sourceStates').select('state').where('source', '=', source).executeTakeFirst())?.state ?? {},

  async saveState(state) {
    const values = { state: JSON.stringify(state) };
    await db
      .insertInto('sourceStates')
      .values({ source, ...values })
      .onConflict((conflict) => conflict.column('source').doUpdateSet(values))
      .execute();
  },
});
