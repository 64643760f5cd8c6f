import useI18n from '../../hooks/useI18n';
import IconRow from '../common/IconRow';

const MAX_LISTED_NAME_COUNT = 2;

export const listDistinctValues = (sites, field) => [...new Set(sites.map((site) => site[field]).filter(Boolean))];

export default function SiteNames({ sites }) {
  const { t } = useI18n();
  const names = listDistinctValues(sites, 'name');
  if (names.length === 0) return null;
  const location = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const count = names.length - MAX_LISTED_NAME_COUNT;
  const text = count > 0 ? t('notice.moreLocations', { location, count }) : location;
  return <IconRow icon="business-outline" variant="label" text={text} />;
}
