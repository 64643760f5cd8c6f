import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import ErrorBoundary from './components/common/ErrorBoundary';
import ToastHost from './components/common/ToastHost';
import TouchBlocker from './components/common/TouchBlocker';
import { AppContext } from './hooks/stores';
import useAppFonts from './hooks/useAppFonts';
import useBrowserInput from './hooks/useBrowserInput';
import useDocumentLanguage from './hooks/useDocumentLanguage';
import { getTranslator } from './i18n';
import RootNavigator from './navigation/RootNavigator';
import { getStores, loadStores, startStores } from './stores';
import { colors, sizes } from './theme';

export default function App({ services }) {
  const stores = getStores(services);
  const areFontsReady = useAppFonts(services.logger);
  const areSettingsReady = useStore(stores.settings, (state) => state.loadStatus !== 'LOADING');
  // Until the copies of the bookmarked notices are read, the cache may show dates that they supersede.
  const areNoticesReady = useStore(stores.notices, (state) => !state.isCacheLoading && state.loadStatus !== 'LOADING');
  const locale = useStore(stores.settings, (state) => state.locale);
  const context = useMemo(
    () => ({ services, stores, i18n: { locale, t: getTranslator(locale) } }),
    [services, stores, locale],
  );
  useDocumentLanguage(locale);
  useBrowserInput();

  useEffect(() => {
    loadStores(stores);
    return startStores(stores);
  }, [stores]);

  if (!areFontsReady || !areSettingsReady || !areNoticesReady) return <View style={styles.launch} />;
  return (
    <AppContext value={context}>
      <GestureHandlerRootView style={styles.window}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.column}>
          <ErrorBoundary t={context.i18n.t} logger={services.logger}>
            <RootNavigator />
          </ErrorBoundary>
          <ToastHost />
          <TouchBlocker />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, backgroundColor: colors.header },
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.windowBackground },
  column: { width: '100%', maxWidth: sizes.column, overflow: 'hidden', backgroundColor: colors.page },
});
