import { useNavigationState, useRoute } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser an inactive tab stays under the active one, where it would still take keyboard focus. */
export default function TabScene({ children }) {
  const { key } = useRoute();
  const isActive = useNavigationState((state) => state.routes[state.index].key === key);
  return <View style={[styles.scene, !isActive && styles.inactive]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike `visibility`, this is not inherited, so the browser does not restyle the tab that it hides.
  inactive: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});
