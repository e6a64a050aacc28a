import { Platform } from 'react-native';

// Not formSheet, which cannot guard unsaved changes on Android. An iPad's floating sheet does not end at the
// keyboard, which the Save bar follows.
export const FORM_PRESENTATION = Platform.isPad ? 'fullScreenModal' : 'modal';

/** On an iPhone, a modal starts below the status bar. */
export const IS_FORM_BELOW_STATUS_BAR = Platform.OS === 'ios' && !Platform.isPad;
