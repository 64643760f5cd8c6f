import useI18n from '../../hooks/useI18n';
import { formatSiteLocation } from '../../i18n/noticeText';
import IconRow from '../common/IconRow';
import SiteNames from './SiteNames';

/** The district of the `sites` that share a map pin, and their names if the notice has other sites too. */
export default function PinLocation({ notice, sites }) {
  const i18n = useI18n();
  const location = formatSiteLocation(i18n, sites[0]);
  return (
    <>
      <IconRow icon="location-outline" text={i18n.t('notice.approximateLocation', { location })} />
      {sites.length < notice.sites.length && <SiteNames sites={sites} />}
    </>
  );
}
