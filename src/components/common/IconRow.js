import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, staticPosition } from '../../theme';
import Icon from './Icon';
import StyledText from './StyledText';

function IconRow({ icon, text, variant = 'detail', color }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={sizes.iconSmall} color={color} style={styles.icon} />
      <StyledText variant={variant} color={color} style={styles.text}>
        {text}
      </StyledText>
    </View>
  );
}

export default memo(IconRow);

const styles = StyleSheet.create({
  row: { ...staticPosition, flexDirection: 'row', gap: spacing.xs },
  icon: { ...staticPosition, marginTop: spacing.xs / 2 },
  text: { flex: 1 },
});
