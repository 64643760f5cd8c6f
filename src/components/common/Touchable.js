import { Platform, Pressable, StyleSheet } from 'react-native';
import { opacities } from '../../theme';

const MAX_CLICK_DISTANCE = 16;

let pointerDownX = 0;

const createWebHandlers = ({ role, onPress, disabled }) => ({
  onPointerDown: (event) => (pointerDownX = event.clientX),
  // A swipe made with a mouse ends with a click on the control where it began. `detail` is 0 without a pointer.
  onPress(event) {
    if (!event.detail || Math.abs(event.clientX - pointerDownX) <= MAX_CLICK_DISTANCE) onPress(event);
  },
  // react-native-web activates only the button role with the space key.
  onKeyDown(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress(event);
  },
});

/** A Pressable with a role and visible press feedback. */
export default function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
      {...(Platform.OS === 'web' && createWebHandlers({ role, ...pressableProps }))}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
