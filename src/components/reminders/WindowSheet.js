import { formatCountdown, hasDeadlinePassed, isOffsetTooLate, listDeadlines } from '@munpae/domain';
import { StyleSheet, View } from 'react-native';
import { useClockStore, useSettingsStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useSuggestedWindow from '../../hooks/useSuggestedWindow';
import { formatPeriod, formatDeadlineLabel } from '../../i18n/scheduleText';
import { colors, radius, spacing, tones } from '../../theme';
import Badge from '../common/Badge';
import BottomSheet from '../common/BottomSheet';
import Icon from '../common/Icon';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import WrapRow from '../common/WrapRow';

/** Asks which application window is the user's. `offsetDays` is the chip that raised the question, if one did. */
export default function WindowSheet({ notice, currentDeadline, offsetDays, onSelect, onClose }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { now, today } = useClockStore();
  const reminderTime = useSettingsStore((state) => state.reminderTime);
  const suggestedWindowId = useSuggestedWindow()(notice, now);

  const explanationKey = currentDeadline.origin === 'CHOSEN' ? 'explanation' : 'defaultExplanation';
  const getLabel = (deadline) => formatDeadlineLabel(i18n, deadline);

  function getWarning(deadline) {
    if (hasDeadlinePassed(deadline, now)) return t('reminders.window.closed');
    if (!offsetDays || !isOffsetTooLate(deadline, offsetDays, reminderTime, now)) return null;
    return t('reminders.window.tooLate', { offset: formatCountdown(offsetDays) });
  }

  function renderOption(deadline) {
    const { windowId, date, time, isRestricted } = deadline;
    const isSelected = currentDeadline.origin === 'CHOSEN' && windowId === currentDeadline.windowId;
    const warning = getWarning(deadline);
    return (
      <Touchable
        key={windowId}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(deadline)}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? colors.primary : undefined}
        />
        <View style={styles.text}>
          <WrapRow>
            <StyledText variant="bodyStrong">{getLabel(deadline)}</StyledText>
            {windowId === suggestedWindowId && <Badge tone={tones.positive} label={t('reminders.window.suggested')} />}
            {isRestricted && <Badge label={t('reminders.window.restricted')} />}
            {warning && <Badge tone={tones.muted} label={warning} />}
          </WrapRow>
          <StyledText variant="detail">{formatPeriod(i18n, { endDate: date, endTime: time }, today)}</StyledText>
        </View>
      </Touchable>
    );
  }

  return (
    <BottomSheet title={t('reminders.window.question')} onClose={onClose}>
      <StyledText>{t(`reminders.window.${explanationKey}`, { label: getLabel(currentDeadline) })}</StyledText>
      <View role="radiogroup" aria-label={t('reminders.window.question')} style={styles.options}>
        {listDeadlines(notice).map(renderOption)}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  text: { flex: 1, gap: spacing.xs / 2 },
});
