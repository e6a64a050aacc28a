import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { AccessibilityInfo, AppState, BackHandler, Linking } from 'react-native';

const KEEP_AWAKE_TAG = 'teiban';

/** The device APIs that hold no data. Each `subscribe` function, and keepScreenAwake, returns its cleanup function. */
export function createSystem(logError) {
  return {
    appVersion: Constants.expoConfig.version,

    playSelectionHaptic: () => Haptics.selectionAsync().catch(logError),
    playImpactHaptic: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(logError),

    openSettings: () => Linking.openSettings().catch(logError),
    hideSplashScreen: () => SplashScreen.hide(),
    setRootBackgroundColor: (color) => SystemUI.setBackgroundColorAsync(color).catch(logError),
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    clearImageCaches: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),

    keepScreenAwake() {
      activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logError);
      return () => deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logError);
    },

    /** While subscribed, Android's Back calls `onBack` instead of navigating. */
    subscribeToBackButton(onBack) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    },

    subscribeToBackground(onBackground) {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') onBackground();
      });
      return () => subscription.remove();
    },
  };
}
