import robotsParser from 'robots-parser';
import { SourceError } from './sourceError.js';
import { USER_AGENT } from './userAgent.js';

// RFC 9309: a client error means that there are no rules, and a server error that nothing may be fetched for now.
function parseRules(robotsUrl, { status, text }) {
  if (status === 200) return robotsParser(robotsUrl, text);
  if (status >= 400 && status < 500 && status !== 429) return robotsParser(robotsUrl, '');
  throw new SourceError('UNAVAILABLE', `robots.txt is unavailable (HTTP ${status})`);
}

/**
 * Returns `checkRobots(url)`, which resolves to `{ isAllowed, crawlDelayMs }` and rejects if the rules are unavailable.
 * Each origin's robots.txt is fetched once, so create a check per run.
 *
 * @param {(robotsUrl: string) => Promise<{ status: number, text: string }>} fetchText
 */
export function createRobotsCheck(fetchText) {
  const rulesByUrl = new Map();
  const fetchRules = async (robotsUrl) => parseRules(robotsUrl, await fetchText(robotsUrl));

  return async function checkRobots(url) {
    const robotsUrl = new URL('/robots.txt', url).href;
    if (!rulesByUrl.has(robotsUrl)) rulesByUrl.set(robotsUrl, fetchRules(robotsUrl));
    const rules = await rulesByUrl.get(robotsUrl);
    return {
      isAllowed: rules.isAllowed(url, USER_AGENT) === true,
      crawlDelayMs: (rules.getCrawlDelay(USER_AGENT) ?? 0) * 1000,
    };
  };
}
