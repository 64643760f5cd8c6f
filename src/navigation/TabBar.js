import { StyleSheet, View } from 'react-native';
import CountBadge from '../components/common/CountBadge';
import Icon from '../components/common/Icon';
import StyledText from '../components/common/StyledText';
import Touchable from '../components/common/Touchable';
import useI18n from '../hooks/useI18n';
import useNewNoticeCount from '../hooks/useNewNoticeCount';
import { colors, sizes, spacing } from '../theme';

const TAB_ICONS = { Calendar: 'calendar', Browse: 'search', Map: 'map', Bookmarks: 'bookmark' };

export default function TabBar({ state, navigation, insets }) {
  const { t } = useI18n();
  const newNoticeCount = useNewNoticeCount();

  function renderTab({ key, name }, index) {
    const isSelected = index === state.index;
    const color = isSelected ? colors.primary : colors.textMuted;
    const count = name === 'Browse' ? newNoticeCount : 0;
    const label = t(`tabs.${name}`);
    const handlePress = () => {
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(name);
    };
    return (
      <Touchable
        key={key}
        role="tab"
        aria-selected={isSelected}
        aria-label={count > 0 ? `${label}, ${t('browse.newCount', { count })}` : label}
        onPress={handlePress}
        style={styles.tab}
      >
        <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
        <StyledText variant={isSelected ? 'captionStrong' : 'caption'} color={color} maxScale={1.15}>
          {label}
        </StyledText>
        {count > 0 && (
          <View style={styles.count}>
            <CountBadge count={count} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tab: { flex: 1, minHeight: sizes.tabBar, alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute', top: spacing.xs / 2, left: '50%', marginLeft: spacing.sm },
});
