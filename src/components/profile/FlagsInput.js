import useI18n from '../../hooks/useI18n';
import Chip from '../common/Chip';
import WrapRow from '../common/WrapRow';

const mapAnswers = (answers, getAnswer) =>
  Object.fromEntries(Object.entries(answers).map(([flag, answer]) => [flag, getAnswer(answer)]));

/** Once one flag is chosen, the unchosen ones mean no. */
export const completeFlags = (answers) =>
  Object.values(answers).includes(true) ? mapAnswers(answers, Boolean) : answers;

/** Multiple-choice chips. `answers` maps each yes-or-no profile field to true, false or null. */
export default function FlagsInput({ label, answers, onChange }) {
  const { t } = useI18n();
  const renderUniformChip = (chipLabel, value) => (
    <Chip
      label={chipLabel}
      isSelected={Object.values(answers).every((answer) => answer === value)}
      onPress={() => onChange(mapAnswers(answers, () => value))}
    />
  );
  return (
    <WrapRow role="group" aria-label={label}>
      {renderUniformChip(t('profile.none'), false)}
      {Object.entries(answers).map(([flag, answer]) => (
        <Chip
          key={flag}
          label={t(`profile.flag.${flag}`)}
          isSelected={answer === true}
          onPress={() => onChange({ ...mapAnswers(answers, Boolean), [flag]: !answer })}
        />
      ))}
      {renderUniformChip(t('profile.notSure'), null)}
    </WrapRow>
  );
}
