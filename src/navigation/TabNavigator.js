import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import useNotificationTaps from '../hooks/useNotificationTaps';
import useOpenNotice from '../hooks/useOpenNotice';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import TabBar from './TabBar';
import TabScene from './TabScene';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;
const renderScene = ({ children }) => <TabScene>{children}</TabScene>;

export default function TabNavigator() {
  useNotificationTaps(useOpenNotice());
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScene}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Browse" getComponent={() => require('../screens/browse/BrowseScreen').default} />
      <Tabs.Screen name="Map" getComponent={() => require('../screens/map/MapScreen').default} />
      <Tabs.Screen name="Bookmarks" getComponent={() => require('../screens/bookmarks/BookmarksScreen').default} />
    </Tabs.Navigator>
  );
}
