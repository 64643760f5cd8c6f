import { StyleSheet } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { colors, surfaces } from '../../theme';
import Icon from '../common/Icon';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';

export default function PastGroupToggle({ count, isExpanded, onToggle }) {
  const { t } = useI18n();
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => onToggle(!isExpanded)} style={styles.toggle}>
      <StyledText variant="title" style={styles.title}>
        {t('bookmarks.past', { count })}
      </StyledText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textTitle} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { ...surfaces.card, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
