import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { colors, radius, roundedTextClip, sizes, spacing, statusTones, tones } from '../../theme';
import Icon from '../common/Icon';
import StyledText from '../common/StyledText';

const PIN_TONES = {
  ...statusTones,
  POSTPONED: { ...tones.caution, marker: tones.caution.text },
  START_UNKNOWN: statusTones.UPCOMING,
};

/** A pin under its status name, so that colour is not the only cue, or without `status` a cluster's count. */
function MarkerSymbol({ status, noticeCount, isSelected }) {
  const { t } = useI18n();
  if (!status) {
    return (
      <View style={styles.cluster}>
        <StyledText variant="bodyStrong" color={colors.onHeader} maxScale={1.2} numberOfLines={1}>
          {noticeCount}
        </StyledText>
      </View>
    );
  }
  const tone = PIN_TONES[status];
  return (
    <View style={styles.pin}>
      <StyledText
        variant="captionStrong"
        color={isSelected ? colors.onPrimary : tone.text}
        maxScale={1.2}
        numberOfLines={1}
        style={[styles.status, { backgroundColor: isSelected ? tone.text : tone.background }]}
      >
        {t(`map.pinStatus.${status}`)}
      </StyledText>
      <Icon name="location" size={sizes.mapPin} color={isSelected ? tone.text : tone.marker} />
    </View>
  );
}

export default memo(MarkerSymbol);

const styles = StyleSheet.create({
  cluster: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.header,
  },
  pin: { minWidth: sizes.touchTarget, alignItems: 'center' },
  status: { paddingHorizontal: spacing.xs, borderRadius: radius.small, ...roundedTextClip },
});
