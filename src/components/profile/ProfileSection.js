import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { spacing } from '../../theme';
import Card from '../common/Card';
import SettingRow from '../common/SettingRow';
import ProfileQuestion from './ProfileQuestion';

/** A card of questions. Unless `isInitiallyOpen`, it is a row that says what they are for until the user opens it. */
export default function ProfileSection({ section, questions, isInitiallyOpen, ...questionProps }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const title = t(`profile.section.${section}.title`);
  if (!isOpen) {
    return (
      <SettingRow
        title={title}
        subtitle={t(`profile.section.${section}.hint`)}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Card title={title} style={styles.card}>
      {questions.map((question) => (
        <ProfileQuestion key={question.field} question={question} {...questionProps} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
