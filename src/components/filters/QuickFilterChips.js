import useHasProfile from '../../hooks/useHasProfile';
import useI18n from '../../hooks/useI18n';
import useNewNoticeCount from '../../hooks/useNewNoticeCount';
import Chip from '../common/Chip';
import WrapRow from '../common/WrapRow';

/** "Likely eligible", which first asks for a profile, and "New" where `filters` has that flag. */
export default function QuickFilterChips({ filters, onToggle, onCreateProfile, style }) {
  const { t } = useI18n();
  const hasProfile = useHasProfile();
  const newCount = useNewNoticeCount(filters);
  return (
    <WrapRow style={style}>
      <Chip
        icon="checkmark-circle-outline"
        label={t('filters.isEligibleOnly')}
        isSelected={hasProfile && filters.isEligibleOnly}
        onPress={() => (hasProfile ? onToggle('isEligibleOnly', true) : onCreateProfile('isEligibleOnly'))}
      />
      {'isNewOnly' in filters && (
        <Chip
          icon="sparkles-outline"
          label={newCount > 0 ? `${t('filters.isNewOnly')} ${newCount}` : t('filters.isNewOnly')}
          isSelected={filters.isNewOnly}
          onPress={() => onToggle('isNewOnly', true)}
        />
      )}
    </WrapRow>
  );
}
