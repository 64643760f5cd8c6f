import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radius, shadows, sizes, spacing } from '../../theme';
import StyledText from './StyledText';
import Touchable from './Touchable';

function renderMessage({ isVisible, text1, props: { actionLabel, onAction }, hide }) {
  // The library keeps a hidden toast mounted, where its action would still take keyboard focus.
  if (!isVisible) return null;
  const handleAction = () => {
    onAction();
    hide();
  };
  return (
    <View role="status" style={styles.toast}>
      <StyledText color={colors.onHeader} style={styles.message}>
        {text1}
      </StyledText>
      {onAction ? (
        <Touchable onPress={handleAction} style={styles.action}>
          <StyledText variant="bodyStrong" color={colors.accent}>
            {actionLabel}
          </StyledText>
        </Touchable>
      ) : null}
    </View>
  );
}

const TOAST_CONFIG = { message: renderMessage };

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      swipeable={false}
      bottomOffset={bottom + sizes.tabBar + spacing.lg}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: spacing.md,
    borderRadius: radius.medium,
    backgroundColor: colors.header,
    ...shadows.floating,
  },
  message: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
