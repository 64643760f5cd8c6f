import { getSourceDefinition, SOURCE_NAMES } from '../../server/src/ingestion/sources/definitions.js';

/** The sources of a deployment that has every key and no `OPTIONAL_SOURCES`. */
export const DEFAULT_SOURCES = SOURCE_NAMES.filter((source) => !getSourceDefinition(source).isOptional);
