import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Card from './Card';
import Icon from './Icon';
import StyledText from './StyledText';
import Touchable from './Touchable';

/**
 * A bordered row with a title and a subtitle. `control` stands at its right and `children` under it.
 * With `onPress` the row is a button that ends with `icon`.
 */
export default function SettingRow({
  title,
  subtitle,
  titleColor,
  control,
  icon = 'chevron-forward',
  onPress,
  children,
}) {
  const Row = onPress ? Touchable : View;
  return (
    <Card style={styles.card}>
      <Row onPress={onPress} style={styles.row}>
        <View style={styles.text}>
          <StyledText variant="button" color={titleColor}>
            {title}
          </StyledText>
          {subtitle ? <StyledText variant="detail">{subtitle}</StyledText> : null}
        </View>
        {onPress ? <Icon name={icon} color={titleColor} /> : control}
      </Row>
      {children ? <View style={styles.content}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: spacing.xs / 2 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
