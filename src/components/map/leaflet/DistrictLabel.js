import { memo } from 'react';
import { View } from 'react-native';
import StyledText from '../../common/StyledText';
import LeafletMarker from './LeafletMarker';

/** A name, `offset` pixels under its point. */
function DistrictLabel({ name, offset, ...markerProps }) {
  return (
    <LeafletMarker {...markerProps}>
      <View style={{ top: offset }}>
        <StyledText variant="caption" maxScale={1.2}>
          {name}
        </StyledText>
      </View>
    </LeafletMarker>
  );
}

export default memo(DistrictLabel);
