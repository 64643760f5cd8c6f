import { isValueSelected } from '@munpae/domain';
import { memo } from 'react';
import Section from '../common/Section';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';
import FilterChip from './FilterChip';

/** One chip for each of `options`. `selection` is the draft's value of the filter `name`. */
function FilterSection({ title, hint, name, options, selection, onToggle }) {
  return (
    <Section title={title}>
      <WrapRow>
        {options.map((value) => (
          <FilterChip
            key={value}
            name={name}
            value={value}
            isSelected={isValueSelected(selection, value)}
            onToggle={onToggle}
          />
        ))}
      </WrapRow>
      {hint ? <StyledText variant="caption">{hint}</StyledText> : null}
    </Section>
  );
}

export default memo(FilterSection);
