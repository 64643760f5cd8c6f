import { isWebUrl } from '@munpae/domain';
import { parseText } from './text.js';

/** Returns an http or https address as the source wrote it, because agency sites reject altered links. */
export function parseUrl(value) {
  const text = parseText(value)?.replaceAll(' ', '%20');
  return isWebUrl(text) && URL.canParse(text) ? text : null;
}
