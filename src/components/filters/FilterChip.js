import { memo } from 'react';
import Chip from '../common/Chip';

/** Toggles `value` in the filter list `name`. With a stable `onToggle`, a tap re-renders this chip only. */
function FilterChip({ name, value, label, isSelected, onToggle }) {
  return <Chip label={label} isSelected={isSelected} onPress={() => onToggle(name, value)} />;
}

export default memo(FilterChip);
