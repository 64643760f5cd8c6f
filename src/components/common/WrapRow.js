import { StyleSheet, View } from 'react-native';
import { spacing, staticPosition } from '../../theme';

/** A row of chips or badges that wraps. */
export default function WrapRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { ...staticPosition, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
