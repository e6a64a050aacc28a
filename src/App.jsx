import { LINESeedJP_400Regular } from '@expo-google-fonts/line-seed-jp/400Regular';
import { LINESeedJP_700Bold } from '@expo-google-fonts/line-seed-jp/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ICON_FONTS } from './components/atoms/Icon/Icon';
import OverlayHost from './components/molecules/Overlay/OverlayHost';
import { TranslatorContext, usePhoneTranslator } from './i18n';
import RootNavigator from './navigation/RootNavigator';
import RecoveryScreen from './screens/Recovery';
import RenderErrorScreen from './screens/RenderError';
import { createNotebookStore } from './store/createNotebookStore';
import { StoreContext } from './store/StoreContext';
import { ServicesContext } from './utils/ServicesContext';
import { fonts, useTheme } from './utils/theme';

const FONT_ASSETS = { [fonts.regular]: LINESeedJP_400Regular, [fonts.bold]: LINESeedJP_700Bold, ...ICON_FONTS };

/** @param services The device adapters, or fakes with the same interface. */
export default function App({ services }) {
  const { system, logError } = services;
  const [store] = useState(() => createNotebookStore(services));
  const { actions } = store.getState();
  const status = useStore(store, (state) => state.status);
  const translator = usePhoneTranslator();
  const { colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    actions.loadNotebook();
    return system.subscribeToBackground(actions.flushSaves);
  }, [actions, system]);

  useEffect(() => {
    system.setRootBackgroundColor(colors.background);
  }, [system, colors]);

  useEffect(() => {
    if (isLoading) return;
    system.hideSplashScreen();
    if (status === 'ready') actions.cleanUpFiles();
  }, [actions, isLoading, status, system]);

  if (isLoading) return null;

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <TranslatorContext value={translator}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <StatusBar style="light" />
                <ErrorBoundary FallbackComponent={RenderErrorScreen} onError={logError}>
                  {status === 'ready' ? (
                    <RootNavigator />
                  ) : (
                    <OverlayHost>
                      <RecoveryScreen />
                    </OverlayHost>
                  )}
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </TranslatorContext>
      </StoreContext>
    </ServicesContext>
  );
}
