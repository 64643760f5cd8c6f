import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFilterStore } from '../../hooks/stores';
import useHasProfile from '../../hooks/useHasProfile';
import useI18n from '../../hooks/useI18n';
import useProfileFilter from '../../hooks/useProfileFilter';
import { selectCalendarFilters } from '../../stores/filterStore';
import { isStoreLoaded } from '../../stores/selectors';
import { colors, sizes, spacing } from '../../theme';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import FilterSheet from '../filters/FilterSheet';

/** Offers a new user the region filter and the profile, until it is dismissed or both are set. */
function SetupCard() {
  const { t } = useI18n();
  const openProfile = useProfileFilter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPending = useFilterStore((state) => isStoreLoaded(state) && !state.isSetupDismissed);
  const dismissSetup = useFilterStore((state) => state.dismissSetup);
  const hasRegion = useFilterStore((state) => state.filters.regions.length > 0);
  const hasProfile = useHasProfile();
  const isComplete = hasRegion && hasProfile;

  useEffect(() => {
    if (isPending && isComplete) dismissSetup();
  }, [isPending, isComplete, dismissSetup]);

  if (!isPending || isComplete) return null;
  const renderAction = (icon, label, onPress) => (
    <ActionButton variant="text" icon={icon} label={label} onPress={onPress} style={styles.action} />
  );
  return (
    <Card testID="setup-card" style={styles.card}>
      <StyledText variant="bodyStrong" style={styles.title}>
        {t('calendar.setup.title')}
      </StyledText>
      <WrapRow style={styles.actions}>
        {!hasRegion && renderAction('location-outline', t('calendar.setup.region'), () => setIsSheetOpen(true))}
        {!hasProfile &&
          renderAction('person-outline', t('calendar.setup.profile'), () => openProfile('hideIneligible'))}
      </WrapRow>
      <IconButton icon="close" label={t('calendar.setup.dismiss')} onPress={dismissSetup} style={styles.dismiss} />
      {isSheetOpen && (
        <FilterSheet isRegionOnly selectFilters={selectCalendarFilters} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

export default memo(SetupCard);

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: spacing.sm, padding: 0, backgroundColor: colors.primaryTint },
  title: { paddingTop: spacing.sm + 2, paddingLeft: spacing.md, paddingRight: sizes.touchTarget },
  actions: { gap: 0, paddingLeft: spacing.xs },
  action: { maxWidth: '100%', minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.sm },
  dismiss: { position: 'absolute', top: 0, right: 0 },
});
