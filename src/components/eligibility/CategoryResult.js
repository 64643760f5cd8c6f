import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { colors, sizes, spacing } from '../../theme';
import BulletList from '../common/BulletList';
import Icon from '../common/Icon';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import WrapRow from '../common/WrapRow';
import EligibilityStatusBadge from './EligibilityStatusBadge';
import ReasonRow from './ReasonRow';
import { formatUncheckedReason } from './ruleText';

/** The result for one supply category, which opens to show its reasons. */
export default function CategoryResult({ result: { category, eligibilityStatus, reasons }, isInitiallyOpen = false }) {
  const i18n = useI18n();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const checkedReasons = reasons.filter(({ outcome }) => outcome !== 'NOT_CHECKED');
  const uncheckedReasons = reasons.filter(({ outcome }) => outcome === 'NOT_CHECKED');
  return (
    <View style={styles.category}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <WrapRow style={styles.heading}>
          <StyledText variant="button">{category.label[i18n.locale]}</StyledText>
          <EligibilityStatusBadge eligibilityStatus={eligibilityStatus} />
        </WrapRow>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={sizes.iconSmall} />
      </Touchable>
      {isOpen && (
        <View style={styles.reasons}>
          <View role="list" style={styles.reasons}>
            {checkedReasons.map((reason, index) => (
              <ReasonRow key={index} reason={reason} />
            ))}
          </View>
          {uncheckedReasons.length > 0 && (
            <View>
              <StyledText variant="label">{i18n.t('eligibility.notChecked')}</StyledText>
              <BulletList lines={uncheckedReasons.map((reason) => formatUncheckedReason(i18n, reason))} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  category: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: spacing.xs },
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { flex: 1, paddingVertical: spacing.xs },
  reasons: { gap: spacing.sm },
});
