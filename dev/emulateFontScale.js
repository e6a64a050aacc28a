import { Dimensions } from 'react-native';

/**
 * Emulates the phone's text size setting, until the window is resized. Icons and initials set their size inline and,
 * as on a phone, keep it. maxFontSizeMultiplier and adjustsFontSizeToFit have no effect in a browser.
 */
export function emulateFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale;
  for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
    for (const property of ['font-size', 'line-height']) {
      const value = style?.getPropertyValue(property);
      if (value?.endsWith('px')) style.setProperty(property, `${parseFloat(value) * fontScale}px`);
    }
  }
}
