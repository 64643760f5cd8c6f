import { MAX_QUERY_LENGTH } from '@munpae/domain';
import { StyleSheet, TextInput, View } from 'react-native';
import { useFilterStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { BAR_TEXT_SCALE, colors, getScaleLimitStyle, radius, sizes, spacing, textVariants } from '../../theme';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';

export default function SearchField() {
  const { t } = useI18n();
  const query = useFilterStore((state) => state.filters.query);
  const updateFilters = useFilterStore((state) => state.updateFilters);
  return (
    <View style={styles.field}>
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={t('browse.searchLabel')}
        placeholder={t('browse.searchPlaceholder')}
        placeholderTextColor={colors.textMuted}
        value={query}
        onChangeText={(text) => updateFilters({ query: text })}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query ? (
        <IconButton icon="close-circle" label={t('browse.clearSearch')} onPress={() => updateFilters({ query: '' })} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.medium,
    backgroundColor: colors.card,
  },
  input: {
    ...textVariants.input,
    ...getScaleLimitStyle('input', BAR_TEXT_SCALE),
    flex: 1,
    minWidth: 0,
    minHeight: sizes.searchField,
    paddingHorizontal: spacing.sm,
    // The caret shows focus; a browser's own outline would be drawn inside the rounded field.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
