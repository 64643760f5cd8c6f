import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_SCALE, colors, sizes, spacing } from '../../theme';
import StyledText from './StyledText';

/** The navy header of a tab. `action` stands beside the title and `children` under it. */
export default function TabHeader({ title, eyebrow, action, children }) {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.header, { paddingTop: top + spacing.md }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          {eyebrow ? (
            <StyledText variant="captionStrong" color={colors.accent} maxScale={BAR_TEXT_SCALE}>
              {eyebrow}
            </StyledText>
          ) : null}
          <StyledText
            role="heading"
            aria-level={1}
            variant="screenTitle"
            color={colors.onHeader}
            maxScale={BAR_TEXT_SCALE}
          >
            {title}
          </StyledText>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: spacing.md, backgroundColor: colors.header },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.xs },
});
