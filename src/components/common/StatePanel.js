import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';
import ActionButton from './ActionButton';
import Icon from './Icon';
import StyledText from './StyledText';

/** An empty or error state: an icon, a title, one line and one action. */
export default function StatePanel({ icon, title, message, actionLabel, onAction, isBusy }) {
  return (
    <View style={styles.panel}>
      <View style={styles.iconCircle}>
        <Icon name={icon} color={colors.primary} />
      </View>
      <StyledText variant="title" style={styles.text}>
        {title}
      </StyledText>
      {message ? (
        <StyledText color={colors.textMuted} style={styles.text}>
          {message}
        </StyledText>
      ) : null}
      {onAction ? (
        <ActionButton variant="outline" label={actionLabel} isBusy={isBusy} onPress={onAction} style={styles.action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  iconCircle: {
    width: sizes.tabBar,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.primaryTint,
  },
  text: { textAlign: 'center' },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
