import { memo } from 'react';
import Chip from '../common/Chip';
import Section from '../common/Section';
import WrapRow from '../common/WrapRow';

/** `options` are `[value, label]` pairs of the filter list `name`. */
function FilterSection({ title, name, options, selectedValues, onToggle }) {
  return (
    <Section title={title}>
      <WrapRow>
        {options.map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(name, value)}
          />
        ))}
      </WrapRow>
    </Section>
  );
}

export default memo(FilterSection);
