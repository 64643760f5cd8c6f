import { useCallback, useEffect, useState } from 'react';
import { moveFocus } from '../common/moveFocus';

/** Moves keyboard focus to a sheet's `contentRef`. Escape and the returned handler close the sheet and restore the focus. */
export default function useSheetFocus(contentRef, onClose) {
  const [previousElement] = useState(() => document.activeElement);
  const closeSheet = useCallback(() => {
    if (previousElement) moveFocus(previousElement);
    onClose();
  }, [onClose, previousElement]);

  useEffect(() => {
    const sheet = contentRef.current.closest('[role=dialog]');
    const handleKeyDown = ({ key }) => key === 'Escape' && closeSheet();
    moveFocus(contentRef.current);
    sheet.addEventListener('keydown', handleKeyDown);
    return () => sheet.removeEventListener('keydown', handleKeyDown);
  }, [closeSheet, contentRef]);

  return closeSheet;
}
