import { useState } from 'react';
import LoadingPanel from '../../components/common/LoadingPanel';
import StackScreen from '../../components/common/StackScreen';
import StatePanel from '../../components/common/StatePanel';
import ProfileForm from '../../components/profile/ProfileForm';
import { useProfileStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';

export default function ProfileScreen() {
  const { t } = useI18n();
  const loadStatus = useProfileStore((state) => state.loadStatus);
  const load = useProfileStore((state) => state.load);
  // A read that fails during a save must not replace the form and its typed answers.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (loadStatus === 'LOADED' && !hasLoaded) setHasLoaded(true);
  if (hasLoaded) return <ProfileForm />;
  return (
    <StackScreen title={t('profile.title')}>
      {loadStatus === 'FAILED' ? (
        <StatePanel
          icon="alert-circle-outline"
          title={t('profile.loadFailed.title')}
          message={t('profile.loadFailed.message')}
          actionLabel={t('common.retry')}
          onAction={() => load()}
        />
      ) : (
        <LoadingPanel message={t('common.loading')} />
      )}
    </StackScreen>
  );
}
