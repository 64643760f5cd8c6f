import { memo } from 'react';
import StyledText from '../../common/StyledText';
import LeafletMarker from './LeafletMarker';

function DistrictLabel({ name, ...markerProps }) {
  return (
    <LeafletMarker {...markerProps}>
      <StyledText variant="caption" maxScale={1.2}>
        {name}
      </StyledText>
    </LeafletMarker>
  );
}

export default memo(DistrictLabel);
