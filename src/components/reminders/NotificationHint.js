import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices, useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useNotificationBlock from '../../hooks/useNotificationBlock';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import BottomSheet from '../common/BottomSheet';
import StyledText from '../common/StyledText';

const ICON = 'notifications-off-outline';

/** Says why notifications cannot arrive, and leads to the setting that allows them. `Container` draws the message. */
export default function NotificationHint({ Container = Banner }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { links } = useServices();
  const stores = useStores();
  const block = useNotificationBlock();
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  if (!block) return null;
  if (block === 'UNSUPPORTED') return <Container icon={ICON} message={t('reminders.unsupported')} />;

  function openSettings() {
    const { permission, hasPrompted, requestPermission } = stores.reminders.getState();
    if (block === 'SWITCHED_OFF') navigation.navigate('Settings');
    // iOS lists no notification setting for an app that has never asked, as after a restored backup.
    else if (permission === 'UNDETERMINED' && !hasPrompted) requestPermission();
    else if (links.canOpenSystemSettings) links.openSystemSettings();
    else setIsHelpVisible(true);
  }

  function closeHelp() {
    setIsHelpVisible(false);
    stores.reminders.getState().syncReminders();
  }

  return (
    <>
      <Container icon={ICON} message={t('reminders.notificationsOff')} onPress={openSettings} />
      {isHelpVisible && (
        <BottomSheet title={t('reminders.browserHelp.title')} onClose={closeHelp}>
          <StyledText>{t('reminders.browserHelp.message')}</StyledText>
          <ActionButton label={t('reminders.browserHelp.done')} onPress={closeHelp} />
        </BottomSheet>
      )}
    </>
  );
}
