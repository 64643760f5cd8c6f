import { memo } from 'react';
import Section from '../common/Section';
import WrapRow from '../common/WrapRow';
import FilterChip from './FilterChip';

/** `options` are `[value, label]` pairs of the filter list `name`. */
function FilterSection({ title, name, options, selectedValues, onToggle }) {
  return (
    <Section title={title}>
      <WrapRow>
        {options.map(([value, label]) => (
          <FilterChip
            key={value}
            name={name}
            value={value}
            label={label}
            isSelected={selectedValues.includes(value)}
            onToggle={onToggle}
          />
        ))}
      </WrapRow>
    </Section>
  );
}

export default memo(FilterSection);
