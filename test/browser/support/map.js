export const getMap = (page) => page.getByRole('region', { name: /^Map of notices/ });

export const getPins = (page, { title }) => getMap(page).getByRole('button', { name: title });
