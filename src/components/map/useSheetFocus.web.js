import { useEffect, useState } from 'react';
import { moveFocus } from '../common/moveFocus';

/** Moves keyboard focus to `contentRef` for each `contentKey`, calls `onClose` on Escape, and restores the focus on unmount. */
export default function useSheetFocus(contentRef, onClose, contentKey) {
  const [previousElement] = useState(() => document.activeElement);

  useEffect(() => {
    const sheet = contentRef.current.closest('[role=dialog]');
    const handleKeyDown = ({ key }) => key === 'Escape' && onClose();
    moveFocus(contentRef.current);
    sheet.addEventListener('keydown', handleKeyDown);
    return () => {
      sheet.removeEventListener('keydown', handleKeyDown);
      if (previousElement && document.activeElement === document.body) moveFocus(previousElement);
    };
  }, [contentKey, contentRef, onClose, previousElement]);
}
