import { ScrollView, StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { colors, radius, sizes, spacing } from '../../theme';
import ActionButton from './ActionButton';
import Icon from './Icon';
import Overlay from './Overlay';
import StyledText from './StyledText';
import WrapRow from './WrapRow';

/** Asks before a destructive action; shown while mounted. */
export default function ConfirmationDialog({ title, message, confirmLabel, cancelLabel, isBusy, onConfirm, onCancel }) {
  const { t } = useI18n();
  return (
    <Overlay label={title} onClose={onCancel} style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Icon name="alert-circle-outline" size={sizes.touchTarget} color={colors.danger} style={styles.centered} />
          <StyledText role="heading" aria-level={2} variant="subheading" style={styles.centered}>
            {title}
          </StyledText>
          <StyledText style={styles.centered}>{message}</StyledText>
          <WrapRow style={styles.actions}>
            <ActionButton
              variant="outline"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
              style={styles.action}
            />
            <ActionButton
              variant="danger"
              label={confirmLabel}
              isBusy={isBusy}
              onPress={onConfirm}
              style={styles.action}
            />
          </WrapRow>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', padding: spacing.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    borderRadius: radius.large,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.lg },
  centered: { textAlign: 'center' },
  actions: { marginTop: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
