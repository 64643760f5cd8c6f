import { formatDateTime } from '@munpae/domain';
import { StyleSheet } from 'react-native';
import { useClockStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatDeadlineLabel } from '../../i18n/scheduleText';
import { colors, sizes, spacing } from '../../theme';
import Icon from '../common/Icon';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import InlineBanner from './InlineBanner';

/** Shows the deadline that reminders count from, and asks for the user's window while they rely on the default. */
export default function WindowButton({ deadline, bookmark, onPress }) {
  const { t, locale } = useI18n();
  const today = useClockStore((state) => state.today);
  const isConfirmed = bookmark?.isWindowConfirmed;
  return (
    <>
      <Touchable onPress={onPress} style={styles.button}>
        <StyledText variant="label" color={colors.primary} style={styles.label}>
          {t(isConfirmed ? 'reminders.window.own' : 'reminders.window.default', {
            label: formatDeadlineLabel({ t, locale }, deadline),
            date: formatDateTime(deadline, locale, today),
          })}
        </StyledText>
        <Icon name="chevron-down" size={sizes.iconSmall} color={colors.primary} />
      </Touchable>
      {bookmark && !isConfirmed && (
        <InlineBanner icon="help-circle-outline" message={t('reminders.window.unconfirmed')} onPress={onPress} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
  },
  label: { flexShrink: 1, paddingVertical: spacing.sm },
});
