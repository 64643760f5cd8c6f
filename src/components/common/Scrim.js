import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

/** Dims its parent's content. It takes no focus, so the layer above it needs its own close button. */
export default function Scrim({ onPress }) {
  return <View aria-hidden onStartShouldSetResponder={() => true} onResponderRelease={onPress} style={styles.scrim} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
