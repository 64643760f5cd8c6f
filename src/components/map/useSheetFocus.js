import { useEffect } from 'react';
import useBackButton from '../../hooks/useBackButton';
import { moveFocus } from '../common/moveFocus';

/** Moves the screen reader to a sheet's `contentRef` for each `contentKey`, and calls `onClose` on Android's back button. */
export default function useSheetFocus(contentRef, onClose, contentKey) {
  useEffect(() => {
    moveFocus(contentRef.current);
  }, [contentKey, contentRef]);

  useBackButton(onClose);
}
