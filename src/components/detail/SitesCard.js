import { useState } from 'react';
import { View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { formatSiteLocation } from '../../i18n/noticeText';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';

const COLLAPSED_SITE_COUNT = 3;

export default function SitesCard({ notice }) {
  const i18n = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const sites = notice.sites.filter(({ name, address, district }) => name || address || district);
  if (sites.length === 0) return null;

  function renderSite(site, index) {
    const location = site.address ?? formatSiteLocation(i18n, site);
    return (
      <View key={index} accessible>
        {site.name ? <StyledText variant="bodyStrong">{site.name}</StyledText> : null}
        {location ? <IconRow icon="location-outline" text={location} /> : null}
      </View>
    );
  }

  return (
    <Card title={i18n.t('detail.sites')}>
      {(isExpanded ? sites : sites.slice(0, COLLAPSED_SITE_COUNT)).map(renderSite)}
      {sites.length > COLLAPSED_SITE_COUNT && (
        <ActionButton
          variant="text"
          aria-expanded={isExpanded}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={i18n.t(isExpanded ? 'detail.showFewerSites' : 'detail.showAllSites', { count: sites.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
