import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { colors, radius, sizes, spacing } from '../../theme';
import IconButton from './IconButton';
import StyledText from './StyledText';

/** A sheet's surface, title and close button. With `titleRef`, the title can be given the focus. */
export default function SheetFrame({ title, titleRef, onClose, style, children, ...viewProps }) {
  const { t } = useI18n();
  return (
    <View style={[styles.sheet, style]} {...viewProps}>
      <View style={styles.header}>
        <StyledText
          ref={titleRef}
          tabIndex={titleRef && -1}
          role="heading"
          aria-level={2}
          variant="subheading"
          maxScale={1.5}
          style={styles.title}
        >
          {title}
        </StyledText>
        <IconButton variant="outline" icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    overflow: 'hidden',
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
});
