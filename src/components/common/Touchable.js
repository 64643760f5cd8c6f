import { Platform, Pressable, StyleSheet } from 'react-native';
import { opacities } from '../../theme';

/** A Pressable with a role and visible press feedback. */
export default function Touchable({ role = 'button', style, onPress, disabled, ...pressableProps }) {
  // react-native-web activates only the button role with the space key.
  const handleKeyDown = (event) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress(event);
  };
  return (
    <Pressable
      role={role}
      onPress={onPress}
      onKeyDown={Platform.OS === 'web' ? handleKeyDown : undefined}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
