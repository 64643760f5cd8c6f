// Text for filter values. Each function takes the `{ t, locale }` of `useI18n` first.
import { BUDGET_FILTERS, formatCompactKrw, parseDistrictKey } from '@munpae/domain';
import { formatRegion } from './noticeText';

const KEY_PREFIXES = {
  types: 'housingType',
  programs: 'program',
  statuses: 'status',
  groups: 'group',
  tenures: 'tenure',
  sizes: 'sizeClass',
};

/** Returns the label of a value under the title of its filter `name`. */
export function formatFilterOption(i18n, name, value) {
  const { t, locale } = i18n;
  if (name === 'regions') return formatRegion(i18n, value);
  if (name === 'districts') return parseDistrictKey(value).name;
  if (BUDGET_FILTERS.includes(name)) return t('filters.upTo', { amount: formatCompactKrw(value, locale) });
  return t(KEY_PREFIXES[name] ? `${KEY_PREFIXES[name]}.${value}` : `filters.${name}`);
}

/** Returns a label that needs no title: several regions have a 중구, and an amount can be of any budget. */
export function formatActiveFilter(i18n, name, value) {
  const option = formatFilterOption(i18n, name, value);
  if (name === 'districts') return `${formatRegion(i18n, parseDistrictKey(value).regionCode)} ${option}`;
  return BUDGET_FILTERS.includes(name) ? `${i18n.t(`filters.${name}`)} ${option}` : option;
}
