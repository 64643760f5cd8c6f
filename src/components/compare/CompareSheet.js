import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@munpae/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { formatHousingType, formatLocation, joinTexts } from '../../i18n/noticeText';
import { BAR_TEXT_SCALE, colors, opacities, spacing, surfaces } from '../../theme';
import ActionButton from '../common/ActionButton';
import BottomSheet from '../common/BottomSheet';
import Icon from '../common/Icon';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';

/** Selects two or three of `notices`. `onConfirm` receives their ids, in the order of `notices`. */
export default function CompareSheet({ notices, onConfirm, onClose }) {
  const i18n = useI18n();
  const { t } = i18n;
  const [isSelectedById, setIsSelectedById] = useState({});
  const selectedIds = notices.map(({ id }) => id).filter((id) => isSelectedById[id]);
  const canCompare = selectedIds.length >= MIN_COMPARED_COUNT;

  function renderOption(notice) {
    const isSelected = selectedIds.includes(notice.id);
    const isDisabled = !isSelected && selectedIds.length === MAX_COMPARED_COUNT;
    return (
      <Touchable
        key={notice.id}
        role="checkbox"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => setIsSelectedById({ ...isSelectedById, [notice.id]: !isSelected })}
        style={[styles.option, isSelected && styles.selected, isDisabled && styles.disabled]}
      >
        <Icon name={isSelected ? 'checkbox' : 'square-outline'} color={isSelected ? colors.primary : undefined} />
        <View style={styles.fill}>
          <StyledText variant="bodyStrong">{notice.title}</StyledText>
          <StyledText variant="detail">
            {joinTexts([formatHousingType(i18n, notice), formatLocation(i18n, notice)])}
          </StyledText>
        </View>
      </Touchable>
    );
  }

  const footer = (
    <ActionButton
      label={canCompare ? t('compare.confirm', { count: selectedIds.length }) : t('compare.selectMore')}
      disabled={!canCompare}
      maxScale={BAR_TEXT_SCALE}
      onPress={() => onConfirm(selectedIds)}
      style={styles.fill}
    />
  );
  return (
    <BottomSheet title={t('compare.selectTitle')} footer={footer} onClose={onClose}>
      {notices.map(renderOption)}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: { ...surfaces.card, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { opacity: opacities.disabled },
  fill: { flex: 1 },
});
