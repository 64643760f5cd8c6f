import { useState } from 'react';
import { showToast } from '../../feedback/toast';
import { useReminderStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { colors } from '../../theme';
import ConfirmationDialog from '../common/ConfirmationDialog';
import SettingRow from '../common/SettingRow';

/** The Settings row that deletes everything the server holds for this install. */
export default function ServerDataRow() {
  const { t } = useI18n();
  const deleteServerData = useReminderStore((state) => state.deleteServerData);
  const [step, setStep] = useState('IDLE');

  async function confirmDeletion() {
    setStep('DELETING');
    const isDeleted = await deleteServerData();
    setStep('IDLE');
    showToast({ message: t(isDeleted ? 'reminders.serverData.deleted' : 'reminders.serverData.failed') });
  }

  return (
    <>
      <SettingRow
        title={t('reminders.serverData.title')}
        subtitle={t('reminders.serverData.subtitle')}
        titleColor={colors.danger}
        icon="trash-outline"
        onPress={() => setStep('CONFIRMING')}
      />
      {step !== 'IDLE' && (
        <ConfirmationDialog
          title={t('reminders.serverData.question')}
          message={t('reminders.serverData.explanation')}
          confirmLabel={t('reminders.serverData.confirm')}
          isBusy={step === 'DELETING'}
          onConfirm={confirmDeletion}
          onCancel={() => setStep('IDLE')}
        />
      )}
    </>
  );
}
