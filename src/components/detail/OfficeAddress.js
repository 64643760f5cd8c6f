import { getSearchableAddress } from '@munpae/domain';
import { StyleSheet } from 'react-native';
import { showToast } from '../../feedback/toast';
import { useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { spacing } from '../../theme';
import IconRow from '../common/IconRow';
import TextLink from '../common/TextLink';
import WrapRow from '../common/WrapRow';

export default function OfficeAddress({ address, hasMapLink }) {
  const { t } = useI18n();
  const { clipboard, links, logger } = useServices();

  async function copyAddress() {
    try {
      await clipboard.copyText(address);
      showToast({ message: t('method.addressCopied') });
    } catch (error) {
      logger.logError('Copying an address failed', error);
      showToast({ message: t('method.copyFailed') });
    }
  }

  async function openMap() {
    if (!(await links.openMapSearch(getSearchableAddress(address)))) showToast({ message: t('method.mapFailed') });
  }

  return (
    <>
      <IconRow icon="location-outline" text={address} />
      <WrapRow style={styles.actions}>
        <TextLink label={t('method.copyAddress')} icon="copy-outline" onPress={copyAddress} />
        {hasMapLink && links.openMapSearch && (
          <TextLink role="link" label={t('method.openMap')} icon="map-outline" onPress={openMap} />
        )}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: spacing.lg },
});
