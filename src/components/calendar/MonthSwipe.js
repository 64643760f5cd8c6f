import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 40;

/** Changes the month when `children` are swiped horizontally. */
export default function MonthSwipe({ onShiftMonth, children }) {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('month-swipe')
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onEnd(({ translationX }, isSuccessful) => {
          if (isSuccessful && Math.abs(translationX) >= COMMIT_DISTANCE) onShiftMonth(translationX < 0 ? 1 : -1);
        }),
    [onShiftMonth],
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="month-grid" collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The detector sets these after the first layout, which would restyle every day.
  area: Platform.select({ web: { userSelect: 'none', touchAction: 'pan-y' }, default: {} }),
});
