import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/stores';
import useI18n from '../../../hooks/useI18n';
import { colors, radius, shadows, sizes, spacing } from '../../../theme';
import IconButton from '../../common/IconButton';
import StyledText from '../../common/StyledText';
import MarkerSymbol from '../MarkerSymbol';
import DistrictLabels from './DistrictLabels';
import LeafletMarker from './LeafletMarker';
import useLeafletMap from './useLeafletMap';

// A plain element, because Leaflet and react-native-web would both write a View's class attribute.
const CONTAINER_STYLE = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  outlineOffset: -2,
  background: colors.mapWater,
  // Leaflet's change of cursor would restyle every outline and marker as a drag starts and ends.
  cursor: 'grab',
};

/** The browser's PlatformMap: tiles from `config.mapTileUrl`, or else labelled district outlines. */
export default function LeafletMap({
  viewport,
  markers,
  selectedMarkerId,
  userPosition,
  onMarkerPress,
  ...mapOptions
}) {
  const { t } = useI18n();
  const { mapTileUrl, mapTileAttribution } = useServices().config;
  const { containerRef, map } = useLeafletMap({ tileUrl: mapTileUrl, ...mapOptions });

  function changeZoom(delta) {
    mapOptions.onUserInput();
    map?.setZoom(map.getZoom() + delta);
  }

  const renderMarker = (marker) => (
    <LeafletMarker
      key={marker.id}
      map={map}
      lat={marker.lat}
      lng={marker.lng}
      label={marker.label}
      onPress={() => onMarkerPress(marker)}
    >
      <MarkerSymbol
        status={marker.status}
        noticeCount={marker.noticeCount}
        isSelected={marker.id === selectedMarkerId}
      />
    </LeafletMarker>
  );

  return (
    <View style={styles.map}>
      {!selectedMarkerId && (
        <View style={styles.zoomButtons}>
          <IconButton variant="outline" icon="add" label={t('map.zoomIn')} onPress={() => changeZoom(1)} />
          <IconButton variant="outline" icon="remove" label={t('map.zoomOut')} onPress={() => changeZoom(-1)} />
        </View>
      )}
      <div ref={containerRef} role="region" aria-label={t('map.label')} style={CONTAINER_STYLE} />
      {map && viewport && !mapTileUrl && <DistrictLabels map={map} markers={markers} viewport={viewport} />}
      {map && userPosition && (
        <LeafletMarker map={map} {...userPosition}>
          <View style={styles.userPosition} />
        </LeafletMarker>
      )}
      {map && markers.map(renderMarker)}
      {mapTileAttribution && (
        <StyledText variant="caption" maxScale={1} style={styles.attribution}>
          {mapTileAttribution}
        </StyledText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  // Above the button that locates the user.
  zoomButtons: {
    position: 'absolute',
    zIndex: 1,
    right: spacing.md,
    bottom: spacing.xl + sizes.touchTarget + spacing.md,
    gap: spacing.xs,
  },
  userPosition: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radius.pill,
    borderWidth: spacing.xs,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
  attribution: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
  },
});
