import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useServices } from '../hooks/stores';
import useI18n from '../hooks/useI18n';
import { colors } from '../theme';
import { createLinking } from './linking';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page, border: colors.border },
};

// `getComponent` keeps each screen's modules from running at launch.
const SCREEN_LOADERS = {
  NoticeDetail: () => require('../screens/detail/NoticeDetailScreen').default,
  OriginalNotice: () => require('../screens/detail/OriginalNoticeScreen').default,
  Compare: () => require('../screens/compare/CompareScreen').default,
  Settings: () => require('../screens/settings/SettingsScreen').default,
  Licenses: () => require('../screens/settings/LicensesScreen').default,
  Profile: () => require('../screens/profile/ProfileScreen').default,
};

export default function RootNavigator() {
  const { t } = useI18n();
  const { config } = useServices();
  const [linking] = useState(() => createLinking(config));
  const documentTitle = { formatter: () => `${t('app.name')} · ${t('app.tagline')}` };
  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={documentTitle}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
          <Stack.Screen key={name} name={name} getComponent={loadScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
