import { useState } from 'react';
import useI18n from '../../hooks/useI18n';
import ActionButton from '../common/ActionButton';
import IconButton from '../common/IconButton';
import AnswerInput from './AnswerInput';
import OptionChipGroup from './OptionChipGroup';

/** `texts` holds one birth date for each child, or is null for "not sure". */
export default function ChildrenInput({ question, label, texts, focusRequest, onChange }) {
  const { t } = useI18n();
  // The typed dates are restored when the user selects "yes" again.
  const [hiddenTexts, setHiddenTexts] = useState(['']);
  const hasChildren = texts && texts.length > 0;
  const options = [true, false].map((value) => ({ value, label: t(`profile.childBirthDates.options.${value}`) }));

  function handleChoice(choice) {
    if (choice === hasChildren) return;
    if (hasChildren) setHiddenTexts(texts);
    if (choice === null) onChange(null);
    else onChange(choice ? hiddenTexts : []);
  }

  return (
    <>
      <OptionChipGroup label={label} options={options} value={hasChildren} onChange={handleChoice} />
      {texts?.map((text, index) => (
        <AnswerInput
          key={index}
          question={question}
          label={t('profile.childBirthDates.child', { number: index + 1 })}
          text={text}
          autoFocus={text === ''}
          focusRequest={focusRequest?.index === index ? focusRequest : null}
          onChange={(newText) => onChange(texts.map((oldText, oldIndex) => (oldIndex === index ? newText : oldText)))}
        >
          <IconButton
            icon="trash-outline"
            label={t('profile.childBirthDates.remove', { number: index + 1 })}
            onPress={() => onChange(texts.filter((_text, oldIndex) => oldIndex !== index))}
          />
        </AnswerInput>
      ))}
      {hasChildren ? (
        <ActionButton
          variant="text"
          icon="add"
          label={t('profile.childBirthDates.add')}
          onPress={() => onChange([...texts, ''])}
        />
      ) : null}
    </>
  );
}
