import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useI18n from '../../hooks/useI18n';
import { colors, radius, sizes, spacing } from '../../theme';
import FooterBar from './FooterBar';
import IconButton from './IconButton';
import Overlay from './Overlay';
import StyledText from './StyledText';

/** A modal sheet, shown while mounted. Pass `isScrollable={false}` for content that is itself a list. */
export default function BottomSheet({ title, footer, isScrollable = true, onClose, children }) {
  const { t } = useI18n();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={[styles.overlay, { paddingTop: top + spacing.xl }]}>
      <View style={[styles.sheet, !footer && { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <StyledText role="heading" aria-level={2} variant="subheading" maxScale={1.5} style={styles.title}>
            {title}
          </StyledText>
          <IconButton variant="outline" icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {isScrollable ? <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView> : children}
        {footer ? <FooterBar>{footer}</FooterBar> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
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
  content: { gap: spacing.md, padding: spacing.lg },
});
