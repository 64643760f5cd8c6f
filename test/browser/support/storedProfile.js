/** Gives the pages opened afterwards a saved `profile`. */
export const storeProfile = (page, profile) =>
  page.addInitScript((data) => localStorage.setItem('munpae:profile', JSON.stringify({ version: 1, data })), {
    profile,
  });
