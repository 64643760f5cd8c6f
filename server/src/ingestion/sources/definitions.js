// Definitions import no parser or HTTP client, so the configuration, the logger and the parsers can read them.
import { normalizeKey } from '../http/keys.js';
import * as sourceList from './sourceList.js';

/**
 * @typedef {object} SourceDefinition
 * @property {string} source Prefix of the source's aliases and of its `_ORIGIN` variable.
 * @property {string} name What Korean cautions call it. The app has its own names in src/i18n.
 * @property {'AGENCY'|'PORTAL'} role An agency issues its own notices, and a portal republishes those of others.
 * @property {string} origin
 * @property {() => Promise<import('./adapter.js').SourceModule>} loadModule
 * @property {{ parameter: string, configName: string, variableName: string }} [credential]
 * @property {boolean} [isOptional] Off unless OPTIONAL_SOURCES names it.
 * @property {boolean} [isWebsite] Not an API: robots.txt applies, and no setting shortens its request interval.
 * @property {object} [limits] Overrides of DEFAULT_LIMITS in adapter.js.
 * @property {{ startTime: string, endTime: string }} [nightlyReload] A period over midnight in which no run starts.
 * @property {RegExp} [issuerPattern] Matches the agency's name in a portal's row, in upper case.
 * @property {string} [resultsUrl] Where shortlists and winners are published.
 * @property {string[]} [documentOrigins] Origins whose files may be downloaded. Absent where downloads are restricted.
 * @property {boolean} [hasOwnTitles] Its titles differ from the agency's, so its records are matched by block.
 * @property {boolean} [hasUniqueTitles] A title has one round at a time, so a repetition may replace an unclosed notice.
 * @property {boolean} [isPreferredPortal] Its record ranks above those of other portals.
 */

/** @type {SourceDefinition[]} */
export const SOURCE_DEFINITIONS = Object.values(sourceList);

export const SOURCE_NAMES = SOURCE_DEFINITIONS.map(({ source }) => source);

export const OPTIONAL_SOURCE_NAMES = SOURCE_DEFINITIONS.filter(({ isOptional }) => isOptional).map(
  ({ source }) => source,
);

export const CREDENTIALS = [...new Set(SOURCE_DEFINITIONS.flatMap(({ credential }) => credential ?? []))];

export const getSourceDefinition = (source) => SOURCE_DEFINITIONS.find((definition) => definition.source === source);

/** Returns where a record's results are published, or null. A portal without such a page leaves them to the agency. */
export const getResultsUrl = ({ source, issuer }) =>
  getSourceDefinition(source).resultsUrl ?? getSourceDefinition(issuer)?.resultsUrl ?? null;

/** Returns the setting that keeps `source` off, as a sentence, or null if it is on. `config` is `config.ingestion`. */
export function getDisabledReason(source, config) {
  const { credential, isOptional } = getSourceDefinition(source);
  if (isOptional && !config.optionalSources?.includes(source)) return `OPTIONAL_SOURCES does not name ${source}`;
  return credential && !normalizeKey(config[credential.configName]) ? `${credential.variableName} is not set` : null;
}

export const listEnabledSources = (config) => SOURCE_NAMES.filter((source) => !getDisabledReason(source, config));

/**
 * Returns the URL from which to download a file of `source`, on its overridden origin if it has one.
 * Returns null if the source is off or restricts downloads, or if `fileUrl` is on another host.
 */
export function resolveDownloadUrl(source, fileUrl, config) {
  const { documentOrigins } = getSourceDefinition(source);
  if (!documentOrigins || getDisabledReason(source, config) || !URL.canParse(fileUrl)) return null;
  const { origin, pathname, search } = new URL(fileUrl);
  const overriddenOrigin = config.origins?.[source];
  const isKnownOrigin = documentOrigins.includes(origin) || origin === overriddenOrigin;
  return isKnownOrigin ? (overriddenOrigin ?? origin) + pathname + search : null;
}
