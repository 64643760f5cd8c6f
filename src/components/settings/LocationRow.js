import { useEffect, useState } from 'react';
import { useServices, useSettingsStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import ActionButton from '../common/ActionButton';
import StyledText from '../common/StyledText';
import StatusCard from './StatusCard';

export default function LocationRow() {
  const { t } = useI18n();
  const { appState, links, location } = useServices();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const readStatus = () => location.getPermissionStatus().then(setStatus);
    readStatus();
    return appState.subscribe((isActive) => isActive && readStatus());
  }, [appState, location]);

  async function requestPermission() {
    updateSettings({ hasRequestedLocation: true });
    setStatus(await location.requestPermission());
  }

  function renderAction() {
    // System settings list a permission only after the app has asked for it.
    if (status === 'UNDETERMINED') {
      return <ActionButton variant="outline" label={t('settings.location.request')} onPress={requestPermission} />;
    }
    if (!links.canOpenSystemSettings)
      return <StyledText variant="detail">{t('settings.location.browserHint')}</StyledText>;
    return (
      <ActionButton
        variant="outline"
        icon="open-outline"
        label={t('settings.location.openSettings')}
        onPress={links.openSystemSettings}
      />
    );
  }

  const tone = status === 'GRANTED' ? tones.positive : tones.muted;
  return (
    <StatusCard
      title={t('settings.location.title')}
      subtitle={t('settings.location.purpose')}
      statusLabel={status && t(`settings.location.${status}`)}
      statusTone={tone}
    >
      {renderAction()}
    </StatusCard>
  );
}
