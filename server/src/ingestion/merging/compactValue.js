/**
 * Returns a copy without null, undefined or empty-string members, which would only add bytes to every sync.
 * It also removes NUL and unpaired surrogates: jsonb rejects them, so one would abort the whole publication.
 */
export function compactValue(value) {
  if (typeof value === 'string') return value.replaceAll('\0', '').toWellFormed();
  if (Array.isArray(value)) return value.map(compactValue);
  if (typeof value !== 'object') return value;
  const entries = Object.entries(value).filter(([, member]) => member != null && member !== '');
  return Object.fromEntries(entries.map(([name, member]) => [name, compactValue(member)]));
}
