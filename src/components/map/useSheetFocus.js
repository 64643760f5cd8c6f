import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler } from 'react-native';
import { moveFocus } from '../common/moveFocus';

/** Moves the screen reader to a sheet's `contentRef`, closes the sheet on Android's back button, and returns its close handler. */
export default function useSheetFocus(contentRef, onClose) {
  useEffect(() => {
    moveFocus(contentRef.current);
  }, [contentRef]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return onClose;
}
