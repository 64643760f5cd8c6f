import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import Icon from './Icon';
import StyledText from './StyledText';
import Touchable from './Touchable';

/** An action set as text. Its touch target extends into the gaps of the enclosing card. */
export default function TextLink({ label, icon, color = colors.primary, style, ...touchableProps }) {
  return (
    <Touchable style={[styles.link, style]} {...touchableProps}>
      <StyledText variant="label" color={color} style={styles.label}>
        {label}
      </StyledText>
      {icon ? <Icon name={icon} size={sizes.iconSmall} color={color} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
