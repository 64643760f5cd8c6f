import { FlatList, StyleSheet } from 'react-native';
import StackScreen from '../../components/common/StackScreen';
import DataCredits from '../../components/settings/DataCredits';
import LicenseRow from '../../components/settings/LicenseRow';
import useI18n from '../../hooks/useI18n';
import { spacing } from '../../theme';
import licenses from './licenses.generated.json';

const renderLicense = ({ item: { name, license, copyright, textIndex } }) => (
  <LicenseRow name={name} license={license} text={`${copyright}\n\n${licenses.texts[textIndex]}`.trim()} />
);

export default function LicensesScreen() {
  const { t } = useI18n();
  return (
    <StackScreen title={t('licenses.title')} isScrollable={false}>
      <FlatList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        renderItem={renderLicense}
        ListHeaderComponent={DataCredits}
        contentContainerStyle={styles.content}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md, gap: spacing.sm },
});
