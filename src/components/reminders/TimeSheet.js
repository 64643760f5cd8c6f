import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useI18n from '../../hooks/useI18n';
import ActionButton from '../common/ActionButton';
import BottomSheet from '../common/BottomSheet';
import Chip from '../common/Chip';
import Section from '../common/Section';
import WrapRow from '../common/WrapRow';

const listSteps = (count, step) =>
  Array.from({ length: count }, (_value, index) => String(index * step).padStart(2, '0'));

const HOURS = listSteps(24, 1);
const MINUTES = listSteps(4, 15);

/** Chooses a time of day as `HH:mm`. Nothing changes until the user confirms. */
export default function TimeSheet({ initialTime, onSave, onClose }) {
  const { t } = useI18n();
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(3));
  const time = `${hour}:${minute}`;

  const renderOptions = (title, values, selectedValue, onSelect) => (
    <Section title={title}>
      <WrapRow role="radiogroup" aria-label={title}>
        {values.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={value}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
            style={styles.option}
          />
        ))}
      </WrapRow>
    </Section>
  );

  const footer = (
    <ActionButton label={t('reminders.time.save', { time })} onPress={() => onSave(time)} style={styles.save} />
  );
  return (
    <BottomSheet title={t('reminders.time.title')} footer={footer} onClose={onClose}>
      {renderOptions(t('reminders.time.hour'), HOURS, hour, setHour)}
      {renderOptions(t('reminders.time.minute'), MINUTES, minute, setMinute)}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Four to a row, which divides both lists evenly.
  option: { flexBasis: '21%', flexGrow: 1 },
  save: { flex: 1 },
});
