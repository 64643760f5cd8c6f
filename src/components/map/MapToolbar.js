import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useFilterStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { colors, radius, spacing } from '../../theme';
import Chip from '../common/Chip';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import UnlocatedButton from './UnlocatedButton';

/** The row of chips, above a search's result `message` and an action passed as `children`. */
export default function MapToolbar({ notices, message, onSearch, children }) {
  const { t } = useI18n();
  const query = useFilterStore((state) => state.filters.query.trim());
  const updateFilters = useFilterStore((state) => state.updateFilters);
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View style={styles.toolbar}>
      <WrapRow style={styles.chips}>
        <Chip role="button" isSelected icon="refresh" label={t('map.searchArea')} onPress={onSearch} />
        <UnlocatedButton notices={notices} />
        {/* Browse's query filters the pins too, and the filter sheet does not show it. */}
        {query ? (
          <Chip
            role="button"
            icon="search"
            trailingIcon="close"
            label={query}
            aria-label={t('map.clearQuery', { query })}
            onPress={() => updateFilters({ query: '' })}
          />
        ) : null}
      </WrapRow>
      <View role="status" style={styles.status}>
        {message ? (
          <StyledText variant="label" color={colors.onHeader} maxScale={1.5} style={styles.message}>
            {message}
          </StyledText>
        ) : null}
      </View>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingTop: spacing.md, pointerEvents: 'box-none' },
  chips: { alignSelf: 'stretch', justifyContent: 'center', pointerEvents: 'box-none' },
  action: { maxWidth: '100%', marginTop: spacing.sm },
  status: { maxWidth: '100%' },
  message: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.medium,
    overflow: 'hidden',
    backgroundColor: colors.headerRaised,
    textAlign: 'center',
  },
});
