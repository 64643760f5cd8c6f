import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatBadgeCount } from '../components/common/CountBadge';
import Icon from '../components/common/Icon';
import StyledText from '../components/common/StyledText';
import Touchable from '../components/common/Touchable';
import { useFilterStore } from '../hooks/stores';
import useI18n from '../hooks/useI18n';
import useNewNoticeCount from '../hooks/useNewNoticeCount';
import useNotificationTaps from '../hooks/useNotificationTaps';
import useOpenNotice from '../hooks/useOpenNotice';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import { colors, getScaleLimitStyle, sizes, spacing, textVariants, tones } from '../theme';
import TabScene from './TabScene';

const Tabs = createBottomTabNavigator();

const TAB_ICONS = { Calendar: 'calendar', Browse: 'search', Map: 'map', Bookmarks: 'bookmark' };

const renderScene = ({ children }) => <TabScene>{children}</TabScene>;

// The default button has no pressed state on iOS or in a browser. With `href`, a Pressable would reload the page.
const renderButton = ({ href, ...buttonProps }) => <Touchable {...buttonProps} role="tab" />;

const renderLabel = ({ focused, color, children }) => (
  <StyledText variant={focused ? 'captionStrong' : 'caption'} color={color} maxScale={1.15} style={styles.label}>
    {children}
  </StyledText>
);

const TabScreens = memo(function TabScreens({ newCount }) {
  const { t } = useI18n();
  const { bottom } = useSafeAreaInsets();

  const getScreenOptions = ({ route: { name } }) => ({
    title: t(`tabs.${name}`),
    headerShown: false,
    freezeOnBlur: true,
    tabBarAccessibilityLabel: t(`tabs.${name}`),
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarAllowFontScaling: false,
    tabBarBadgeStyle: styles.badge,
    tabBarButton: renderButton,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={`${TAB_ICONS[name]}${focused ? '' : '-outline'}`} color={color} maxScale={1} />
    ),
    tabBarIconStyle: styles.icon,
    tabBarLabel: renderLabel,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: sizes.tabBar + bottom },
  });
  const newCountOptions = {
    tabBarBadge: formatBadgeCount(newCount),
    tabBarAccessibilityLabel: `${t('tabs.Browse')}, ${t('browse.newCount', { count: newCount })}`,
  };

  return (
    <Tabs.Navigator screenLayout={renderScene} screenOptions={getScreenOptions}>
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen
        name="Browse"
        getComponent={() => require('../screens/browse/BrowseScreen').default}
        options={newCount > 0 ? newCountOptions : undefined}
      />
      <Tabs.Screen name="Map" getComponent={() => require('../screens/map/MapScreen').default} />
      <Tabs.Screen name="Bookmarks" getComponent={() => require('../screens/bookmarks/BookmarksScreen').default} />
    </Tabs.Navigator>
  );
});

export default function TabNavigator() {
  const newCount = useNewNoticeCount(useFilterStore((state) => state.filters));
  useNotificationTaps(useOpenNotice());
  return <TabScreens newCount={newCount} />;
}

const styles = StyleSheet.create({
  // The badge is aligned to the right edge of this box.
  icon: { width: sizes.tabBar, height: sizes.icon + spacing.xs },
  // Uses the item's padding, so that the longest enlarged label fits on one line at 320 points.
  label: { marginHorizontal: -spacing.sm },
  badge: {
    ...textVariants.captionStrong,
    ...getScaleLimitStyle('captionStrong', 1),
    maxWidth: sizes.touchTarget,
    color: tones.accent.text,
    backgroundColor: tones.accent.background,
  },
});
