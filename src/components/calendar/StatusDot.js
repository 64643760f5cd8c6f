import { memo } from 'react';
import { statusTones } from '../../theme';
import StyledText from '../common/StyledText';

const MAX_SCALE = 1.5;

/** A glyph inside a text, so it needs no native view and grows with the text size. */
function StatusDot({ status }) {
  return (
    <StyledText
      aria-hidden
      testID={`dot-${status}`}
      variant="dot"
      color={statusTones[status].marker}
      maxScale={MAX_SCALE}
    >
      ●
    </StyledText>
  );
}

export default memo(StatusDot);
