import { MIN_COMPARED_COUNT } from '@munpae/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { BAR_TEXT_SCALE, colors, radius, sizes, spacing } from '../../theme';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import CompareSheet from './CompareSheet';

/** For a navy header: asks which of `notices` to compare. Null if there are too few. */
export default function CompareButton({ notices }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const candidates = notices.filter(({ withdrawn }) => !withdrawn);
  if (candidates.length < MIN_COMPARED_COUNT) return null;

  function openComparison(noticeIds) {
    setIsOpen(false);
    navigation.navigate('Compare', { noticeIds });
  }

  function handlePress() {
    if (candidates.length === MIN_COMPARED_COUNT) openComparison(candidates.map(({ id }) => id));
    else setIsOpen(true);
  }

  return (
    <>
      <Touchable onPress={handlePress} style={styles.button}>
        <StyledText variant="label" color={colors.onHeader} maxScale={BAR_TEXT_SCALE}>
          {t('compare.action')}
        </StyledText>
      </Touchable>
      {isOpen && <CompareSheet notices={candidates} onConfirm={openComparison} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.headerRaised,
  },
});
