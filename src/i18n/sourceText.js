/** A source that a newer server has added is shown by its id. */
export const formatSourceName = (t, source) => t(`source.${source}`, { defaultValue: source });
