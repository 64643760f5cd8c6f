import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../theme';
import StyledText from '../../common/StyledText';
import LeafletMarker from './LeafletMarker';

function DistrictLabel({ name, ...markerProps }) {
  return (
    <LeafletMarker {...markerProps}>
      <StyledText variant="caption" maxScale={1.2} style={styles.name}>
        {name}
      </StyledText>
    </LeafletMarker>
  );
}

export default memo(DistrictLabel);

const styles = StyleSheet.create({
  // The district's pins stand on the same point.
  name: { display: 'flex', transform: [{ translateY: sizes.mapPin }] },
});
