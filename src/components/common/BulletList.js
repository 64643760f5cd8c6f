import { StyleSheet, View } from 'react-native';
import { spacing, staticPosition } from '../../theme';
import StyledText from './StyledText';

export default function BulletList({ lines, color }) {
  return (
    <View role="list" style={styles.list}>
      {lines.map((line, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <StyledText aria-hidden color={color}>
            •
          </StyledText>
          <StyledText color={color} style={styles.text}>
            {line}
          </StyledText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { ...staticPosition, gap: spacing.xs },
  item: { ...staticPosition, flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
