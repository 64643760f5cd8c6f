import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { touchBlockStore } from '../../feedback/touchBlock';

/** A transparent layer over its parent, present for a moment after `blockTouches`. */
export default function TouchBlocker() {
  const isBlocking = useStore(touchBlockStore, (state) => state.isBlocking);
  if (!isBlocking) return null;
  return (
    <View
      testID="touch-blocker"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
