import { version } from '../package.json';

const backHandlers = [];

// The Escape key stands in for Android's Back. Capturing reaches it before a text input stops the event.
window.addEventListener('keydown', (event) => event.key === 'Escape' && backHandlers.at(-1)?.(), { capture: true });

function doNothing() {}

/** The browser's counterpart of src/adapters/system.js. */
export const browserSystem = {
  appVersion: version,
  playSelectionHaptic: doNothing,
  playImpactHaptic: doNothing,
  hideSplashScreen: doNothing,
  openSettings: () => console.info('A phone would open the system settings here.'),
  isScreenReaderEnabled: async () => false,
  clearImageCaches: async () => {},
  keepScreenAwake: () => doNothing,

  setRootBackgroundColor(color) {
    document.body.style.backgroundColor = color;
  },

  subscribeToBackButton(onBack) {
    backHandlers.push(onBack);
    return () => backHandlers.splice(backHandlers.indexOf(onBack), 1);
  },

  subscribeToBackground(onBackground) {
    document.addEventListener('visibilitychange', onBackground);
    return () => document.removeEventListener('visibilitychange', onBackground);
  },
};
