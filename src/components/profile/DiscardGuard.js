import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import useI18n from '../../hooks/useI18n';
import ConfirmationDialog from '../common/ConfirmationDialog';

const preventUnload = (event) => event.preventDefault();

/** Asks before the screen, or the browser tab, closes with unsaved answers. */
export default function DiscardGuard({ hasChanges }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return undefined;
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasChanges]);

  if (!pendingAction) return null;
  return (
    <ConfirmationDialog
      title={t('profile.discard.title')}
      message={t('profile.discard.message')}
      confirmLabel={t('profile.discard.confirm')}
      cancelLabel={t('profile.discard.cancel')}
      onConfirm={() => navigation.dispatch(pendingAction)}
      onCancel={() => setPendingAction(null)}
    />
  );
}
