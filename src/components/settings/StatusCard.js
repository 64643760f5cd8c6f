import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Badge from '../common/Badge';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';

/** A setting with a status badge, which moves under the title when both do not fit. */
export default function StatusCard({ title, subtitle, statusLabel, statusTone, children }) {
  return (
    <Card>
      <View accessible style={styles.text}>
        <WrapRow style={styles.heading}>
          <StyledText variant="button" style={styles.title}>
            {title}
          </StyledText>
          {statusLabel ? <Badge label={statusLabel} tone={statusTone} /> : null}
        </WrapRow>
        <StyledText variant="detail">{subtitle}</StyledText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs / 2 },
  heading: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
