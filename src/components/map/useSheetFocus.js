import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler } from 'react-native';
import { moveFocus } from '../common/moveFocus';

/** Moves the screen reader to a sheet's `contentRef` for each `contentKey`, and calls `onClose` on Android's back button. */
export default function useSheetFocus(contentRef, onClose, contentKey) {
  useEffect(() => {
    moveFocus(contentRef.current);
  }, [contentKey, contentRef]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );
}
