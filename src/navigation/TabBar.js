import { StyleSheet, View } from 'react-native';
import useNewNoticeCount from '../hooks/useNewNoticeCount';
import { colors } from '../theme';
import TabButton from './TabButton';

export default function TabBar({ state, navigation, insets }) {
  const newNoticeCount = useNewNoticeCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          route={route}
          navigation={navigation}
          isSelected={index === state.index}
          count={route.name === 'Browse' ? newNoticeCount : 0}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
});
