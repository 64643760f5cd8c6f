import { REGION_CODES } from '@munpae/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { formatRegion } from '../../i18n/noticeText';
import { spacing } from '../../theme';
import StyledText from '../common/StyledText';
import AnswerInput from './AnswerInput';
import ChildrenInput from './ChildrenInput';
import DistrictInput from './DistrictInput';
import FlagsInput from './FlagsInput';
import OptionChipGroup from './OptionChipGroup';

const formatOption = (i18n, field, value) =>
  REGION_CODES.includes(value)
    ? formatRegion(i18n, value)
    : i18n.t([`profile.${field}.options.${value}`, `profile.${value}`]);

const QuestionControl = memo(function QuestionControl({ question, answer, regionCode, focusRequest, onAnswer }) {
  const i18n = useI18n();
  const { field, type } = question;
  const label = i18n.t(`profile.${field}.label`);
  const hint = i18n.t(`profile.${field}.hint`, '');
  const controlProps = { label, onChange: (newAnswer) => onAnswer(field, newAnswer) };

  function renderControl() {
    if (type === 'FLAGS') return <FlagsInput answers={answer} {...controlProps} />;
    if (type === 'DISTRICT') return <DistrictInput regionCode={regionCode} value={answer} {...controlProps} />;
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
});

/** One question of a draft. It renders again only when its own answer or `focusRequest` changes. */
export default function ProfileQuestion({ question, draft, focusRequest, onAnswer }) {
  return (
    <QuestionControl
      question={question}
      answer={draft[question.field]}
      regionCode={draft[question.regionField]}
      focusRequest={focusRequest?.field === question.field ? focusRequest : null}
      onAnswer={onAnswer}
    />
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm },
});
