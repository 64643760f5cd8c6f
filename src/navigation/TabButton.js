import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import CountBadge from '../components/common/CountBadge';
import Icon from '../components/common/Icon';
import StyledText from '../components/common/StyledText';
import Touchable from '../components/common/Touchable';
import useI18n from '../hooks/useI18n';
import { colors, sizes, spacing } from '../theme';

const TAB_ICONS = { Calendar: 'calendar', Browse: 'search', Map: 'map', Bookmarks: 'bookmark' };

/** `count` is the number of new notices to show on the tab. */
function TabButton({ route: { key, name }, navigation, isSelected, count }) {
  const { t } = useI18n();
  const color = isSelected ? colors.primary : colors.textMuted;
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

export default memo(TabButton);

const styles = StyleSheet.create({
  tab: { flex: 1, minHeight: sizes.tabBar, alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute', top: spacing.xs / 2, left: '50%', marginLeft: spacing.sm },
});
