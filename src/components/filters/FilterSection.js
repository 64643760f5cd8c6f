import { toggleFilterValue } from '@munpae/domain';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import Section from '../common/Section';
import WrapRow from '../common/WrapRow';
import FilterChip from './FilterChip';

/** `options` are `[value, label]` pairs of the filter list `name`. */
export default function FilterSection({ title, name, options, draftStore }) {
  const selectedValues = useStore(draftStore, (draft) => draft[name]);
  const toggleValue = useCallback(
    (listName, value) => draftStore.setState((draft) => toggleFilterValue(draft, listName, value)),
    [draftStore],
  );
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
            onToggle={toggleValue}
          />
        ))}
      </WrapRow>
    </Section>
  );
}
