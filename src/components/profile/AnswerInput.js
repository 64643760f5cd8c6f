import { formatKrw, formatLongDate, parseAnswerText } from '@munpae/domain';
import { useEffect, useId, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useClockStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useLiveRegion from '../../hooks/useLiveRegion';
import { colors, radius, sizes, spacing, textVariants, tones } from '../../theme';
import IconRow from '../common/IconRow';
import WrapRow from '../common/WrapRow';
import UnitButtons from './UnitButtons';

// Above every income limit of a small household, so a larger "monthly" amount is probably a yearly salary.
const UNUSUAL_MONTHLY_AMOUNT_KRW = 20_000_000;
const MAX_TEXT_LENGTH = 40;

const FEEDBACK_STYLES = {
  error: { icon: 'alert-circle', color: tones.danger.text },
  warning: { icon: 'alert-circle-outline', color: tones.caution.text },
  echo: { icon: 'checkmark', color: colors.primary },
};

function describeValue({ t, locale }, { type, field, isMonthly }, value, today) {
  if (type === 'COUNT') return { ...FEEDBACK_STYLES.echo, text: t(`profile.${field}.value`, { value }) };
  if (type !== 'AMOUNT') {
    const date = formatLongDate(value, locale);
    return { ...FEEDBACK_STYLES.echo, text: value > today ? t('profile.dueOn', { date }) : date };
  }
  const amount = formatKrw(value, locale);
  if (isMonthly && value >= UNUSUAL_MONTHLY_AMOUNT_KRW) {
    return { ...FEEDBACK_STYLES.warning, text: t('profile.yearlyWarning', { amount }) };
  }
  return { ...FEEDBACK_STYLES.echo, text: isMonthly ? t('profile.perMonth', { amount }) : amount };
}

/**
 * A text field that repeats its value as understood. An error shows once the user leaves the field, or when
 * `focusRequest` is set; each new request also moves the focus here.
 */
export default function AnswerInput({ question, label, text, focusRequest, autoFocus, onChange, children }) {
  const i18n = useI18n();
  const { t } = i18n;
  const today = useClockStore((state) => state.today);
  const inputRef = useRef(null);
  const feedbackId = useId();
  const [isEditing, setIsEditing] = useState(Boolean(autoFocus));
  const { value, error = focusRequest?.error } = parseAnswerText(question, text, today);
  const showsError = Boolean(error) && (!isEditing || Boolean(focusRequest));
  const errorText = showsError ? t(`profile.error.${error}`, { text: text.trim(), max: question.max }) : null;
  const valueFeedback = value === undefined || showsError ? null : describeValue(i18n, question, value, today);
  const liveRegionProps = useLiveRegion(errorText ?? valueFeedback?.text);

  useEffect(() => {
    if (focusRequest) inputRef.current.focus();
  }, [focusRequest]);

  function handleChange(newText) {
    setIsEditing(true);
    onChange(newText);
  }

  function handleUnitPress(suffix) {
    if (/[\d천백십]$/.test(text.normalize('NFKC').trim())) handleChange(text.trim() + suffix);
    inputRef.current.focus();
  }

  return (
    <View style={styles.field}>
      <WrapRow>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={showsError}
          aria-describedby={feedbackId}
          value={text}
          onChangeText={handleChange}
          onBlur={() => setIsEditing(false)}
          placeholder={t(`profile.${question.field}.placeholder`)}
          placeholderTextColor={colors.textMuted}
          inputMode={question.type === 'COUNT' ? 'numeric' : 'decimal'}
          enterKeyHint="done"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={autoFocus}
          maxLength={MAX_TEXT_LENGTH}
          style={[styles.input, showsError && styles.invalid]}
        />
        {question.type === 'AMOUNT' && <UnitButtons onPress={handleUnitPress} />}
        {children}
      </WrapRow>
      <View id={feedbackId} {...liveRegionProps}>
        {showsError && <IconRow {...FEEDBACK_STYLES.error} text={errorText} />}
        {valueFeedback && <IconRow variant="label" {...valueFeedback} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    ...textVariants.input,
    flexGrow: 1,
    flexBasis: '45%',
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
});
