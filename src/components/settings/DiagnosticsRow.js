import { Platform } from 'react-native';
import { showToast } from '../../feedback/toast';
import { useServices, useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatDiagnostics } from '../../stores/diagnostics';
import SettingRow from '../common/SettingRow';

export default function DiagnosticsRow() {
  const { t } = useI18n();
  const services = useServices();
  const stores = useStores();

  async function copyDiagnostics() {
    try {
      await services.clipboard.copyText(formatDiagnostics({ services, stores }, Platform.OS));
      showToast({ message: t('settings.diagnostics.copied') });
    } catch (error) {
      services.logger.logError('Copying diagnostics failed', error);
      showToast({ message: t('settings.diagnostics.failed') });
    }
  }

  return (
    <SettingRow
      title={t('settings.diagnostics.title')}
      subtitle={t('settings.diagnostics.subtitle')}
      icon="copy-outline"
      onPress={copyDiagnostics}
    />
  );
}
