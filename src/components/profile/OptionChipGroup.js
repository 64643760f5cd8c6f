import useI18n from '../../hooks/useI18n';
import Chip from '../common/Chip';
import WrapRow from '../common/WrapRow';

/** Single-choice chips for `options`, each `{ value, label }`, followed by "Not sure", whose value is null. */
export default function OptionChipGroup({ label, options, value, onChange }) {
  const { t } = useI18n();
  return (
    <WrapRow role="radiogroup" aria-label={label}>
      {[...options, { value: null, label: t('profile.notSure') }].map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </WrapRow>
  );
}
