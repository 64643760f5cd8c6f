import { formatCountdown, REMINDER_OFFSETS } from '@munpae/domain';
import { useState } from 'react';
import { useReminderStore, useServices, useSettingsStore, useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { hasPendingChip } from '../../stores/reminders/selectors';
import Chip from '../common/Chip';
import Section from '../common/Section';
import SettingRow from '../common/SettingRow';
import ToggleSwitch from '../common/ToggleSwitch';
import WrapRow from '../common/WrapRow';
import InlineBanner from './InlineBanner';
import NotificationHint from './NotificationHint';
import ServerDataRow from './ServerDataRow';
import TimeSheet from './TimeSheet';

/** The reminder section of Settings. */
export default function ReminderSettings() {
  const { t } = useI18n();
  const { notifications } = useServices();
  const { requestPermission, setDefaultOffset } = useStores().reminders.getState();
  const { notificationsEnabled, defaultOffsets, reminderTime, updateSettings } = useSettingsStore();
  const isPermissionRelevant = useReminderStore(
    (state) => state.permission !== 'UNDETERMINED' || state.hasPrompted || defaultOffsets.length > 0,
  );
  const hasScreenBanner = useReminderStore(hasPendingChip);
  const [isChoosingTime, setIsChoosingTime] = useState(false);

  async function toggleDefaultOffset(offsetDays) {
    if (defaultOffsets.includes(offsetDays)) setDefaultOffset(offsetDays, false);
    else if (await requestPermission()) setDefaultOffset(offsetDays, true);
  }

  function saveTime(time) {
    setIsChoosingTime(false);
    updateSettings({ reminderTime: time });
  }

  return (
    <Section title={t('reminders.title')}>
      {notificationsEnabled && isPermissionRelevant && !hasScreenBanner && (
        <NotificationHint Container={InlineBanner} />
      )}
      <SettingRow
        title={t('reminders.switch.title')}
        subtitle={t(notifications.canSchedule ? 'reminders.switch.subtitle' : 'reminders.pageMustBeOpen')}
        control={
          <ToggleSwitch
            label={t('reminders.switch.title')}
            value={notificationsEnabled}
            onValueChange={(value) => updateSettings({ notificationsEnabled: value })}
          />
        }
      />
      <SettingRow title={t('reminders.defaults.title')} subtitle={t('reminders.defaults.subtitle')}>
        <WrapRow role="group" aria-label={t('reminders.defaults.title')}>
          {REMINDER_OFFSETS.map((offsetDays) => (
            <Chip
              key={offsetDays}
              label={formatCountdown(offsetDays)}
              isSelected={defaultOffsets.includes(offsetDays)}
              onPress={() => toggleDefaultOffset(offsetDays)}
            />
          ))}
        </WrapRow>
      </SettingRow>
      <SettingRow
        title={t('reminders.time.title')}
        subtitle={t('reminders.time.value', { time: reminderTime })}
        onPress={() => setIsChoosingTime(true)}
      />
      <ServerDataRow />
      {isChoosingTime && (
        <TimeSheet initialTime={reminderTime} onSave={saveTime} onClose={() => setIsChoosingTime(false)} />
      )}
    </Section>
  );
}
