import { StyleSheet } from 'react-native';
import { colors, surfaces } from '../../theme';
import Icon from './Icon';
import StyledText from './StyledText';
import Touchable from './Touchable';

/** The header card of a collapsible group of list rows. */
export default function GroupToggle({ title, isExpanded, onToggle, style }) {
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => onToggle(!isExpanded)} style={[styles.toggle, style]}>
      <StyledText variant="title" style={styles.title}>
        {title}
      </StyledText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textTitle} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { ...surfaces.card, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
