import { getSourceDefinition } from './sources/definitions.js';

const NUMERIC_COLLATOR = new Intl.Collator('en', { numeric: true });

export const getAlias = ({ source, sourceId }) => `${source}:${sourceId}`;

/** Whether `source` issues its own notices. The other sources are portals, which republish them. */
export const isAgencySource = (source) => getSourceDefinition(source).role === 'AGENCY';

/** Orders the aliases of one source from the oldest revision to the latest. */
export const compareAliases = NUMERIC_COLLATOR.compare;

/** Returns the alias of the agency's revision that a record is or republishes, or undefined if it names none. */
export const getRevisionAlias = (record) =>
  [getAlias(record), ...record.linkedAliases].find((alias) => isAgencySource(alias.split(':')[0]));
