import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** One row of chips that scrolls to the edges of the screen. */
export default function ChipScroller({ ref, children }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.md, marginBottom: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
