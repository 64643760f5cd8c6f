import { memo } from 'react';
import useI18n from '../../hooks/useI18n';
import { formatFilterOption } from '../../i18n/filterText';
import Chip from '../common/Chip';

/** Toggles `value` of the filter `name`. With a stable `onToggle`, a tap re-renders this chip only. */
function FilterChip({ name, value, isSelected, onToggle }) {
  const label = formatFilterOption(useI18n(), name, value);
  return <Chip label={label} isSelected={isSelected} onPress={() => onToggle(name, value)} />;
}

export default memo(FilterChip);
