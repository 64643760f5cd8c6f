import { showToast } from '../../feedback/toast';
import { useStorageStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import Banner from '../common/Banner';

export default function StorageBanner() {
  const { t } = useI18n();
  const { problem, retryFailures, acknowledgeCorruption } = useStorageStore((state) => state);
  if (!problem) return null;

  async function handleRetry() {
    if (!(await retryFailures())) showToast({ message: t('sync.retryFailed') });
  }

  const handlePress = problem === 'CORRUPT' ? acknowledgeCorruption : handleRetry;
  return (
    <Banner
      icon="alert-circle-outline"
      tone={problem === 'CACHE_SAVE_FAILED' ? tones.banner : tones.danger}
      message={t(`sync.storage.${problem}`)}
      onPress={problem === 'NEWER_FORMAT' ? undefined : handlePress}
    />
  );
}
