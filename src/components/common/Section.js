import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import StyledText from './StyledText';

/** A titled group on the page background. */
export default function Section({ title, children }) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <StyledText role="heading" aria-level={2} variant="button">
        {title}
      </StyledText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.sm },
});
