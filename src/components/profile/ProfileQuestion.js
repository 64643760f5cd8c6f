import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { formatRegion } from '../../i18n/noticeText';
import { spacing } from '../../theme';
import StyledText from '../common/StyledText';
import AnswerInput from './AnswerInput';
import ChildrenInput from './ChildrenInput';
import OptionChipGroup from './OptionChipGroup';

const formatOption = (i18n, field, value) =>
  field === 'residenceRegionCode'
    ? formatRegion(i18n, value)
    : i18n.t([`profile.${field}.options.${value}`, `profile.${value}`]);

function ProfileQuestion({ question, answer, focusRequest, onAnswer }) {
  const i18n = useI18n();
  const { field, type } = question;
  const label = i18n.t(`profile.${field}.label`);
  const hint = i18n.t(`profile.${field}.hint`, '');
  const controlProps = { label, onChange: (newAnswer) => onAnswer(field, newAnswer) };

  function renderControl() {
    if (type === 'CHOICE') {
      const options = question.options.map((value) => ({ value, label: formatOption(i18n, field, value) }));
      return <OptionChipGroup options={options} value={answer} {...controlProps} />;
    }
    const inputProps = { question, focusRequest, ...controlProps };
    return type === 'DATE_LIST' ? (
      <ChildrenInput texts={answer} {...inputProps} />
    ) : (
      <AnswerInput text={answer} {...inputProps} />
    );
  }

  return (
    <View style={styles.question}>
      <View>
        <StyledText variant="bodyStrong">{label}</StyledText>
        {hint ? <StyledText variant="detail">{hint}</StyledText> : null}
      </View>
      {renderControl()}
    </View>
  );
}

export default memo(ProfileQuestion);

const styles = StyleSheet.create({
  question: { gap: spacing.sm, marginTop: spacing.sm },
});
