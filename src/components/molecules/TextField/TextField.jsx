import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useAnnouncement } from '../../../utils/accessibility';
import { typography, useTheme } from '../../../utils/theme';
import AppText from '../../atoms/AppText/AppText';
import Icon from '../../atoms/Icon/Icon';
import { useStyles } from './styles';

/**
 * A labelled input with its hint or error below. It is uncontrolled and has no maxLength, because either would
 * interrupt Japanese composition on iOS.
 *
 * @param {number} lineCount Visible lines; more than 1 makes the input multiline.
 */
export default function TextField({ label, initialValue, hint, error, lineCount = 1, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [defaultValue] = useState(initialValue);
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = lineCount > 1;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="footnote" isBold>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        defaultValue={defaultValue}
        multiline={isMultiline}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.input,
          isMultiline && [styles.multiline, { minHeight: (lineCount + 1) * typography.headline.lineHeight }],
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {error && (
        <View accessible role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <AppText variant="footnote" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {!error && hint && (
        <AppText variant="footnote" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
