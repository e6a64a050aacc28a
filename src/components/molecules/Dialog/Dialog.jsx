import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinLabel, useAnnouncement } from '../../../utils/accessibility';
import { useTheme } from '../../../utils/theme';
import AppText from '../../atoms/AppText/AppText';
import Button from '../../atoms/Button/Button';
import IconTile from '../../atoms/IconTile/IconTile';
import ButtonRow from '../ButtonRow/ButtonRow';
import Overlay from '../Overlay/Overlay';
import { useStyles } from './styles';

/**
 * Shown while mounted. With no `confirmLabel`, the dismiss button is the only one.
 *
 * @param {boolean} shouldDismissOnScrim Pass false where a stray tap would cancel work in progress.
 * @param {boolean} hasInput Keeps the end of `children` in view when the keyboard shrinks the dialog.
 */
export default function Dialog({
  icon,
  tone = 'primary',
  title,
  message,
  dismissLabel,
  confirmLabel,
  shouldDismissOnScrim,
  hasInput,
  onDismiss,
  onConfirm,
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  useAnnouncement(joinLabel(title, message));

  return (
    <Overlay shouldDismissOnScrim={shouldDismissOnScrim} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={[styles.safeArea, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <View role="alertdialog" aria-label={title} style={styles.card}>
            <View style={[styles.stripe, { backgroundColor: colors[tone] }]} />
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
              onLayout={() => hasInput && isKeyboardVisible && scrollRef.current.scrollToEnd()}
            >
              <View style={styles.icon}>
                <IconTile icon={icon} tone={tone} size={68} isRound />
              </View>
              <AppText role="heading" variant="headline" isBold isCentered>
                {title}
              </AppText>
              {message && (
                <AppText color="textSecondary" isCentered>
                  {message}
                </AppText>
              )}
              {children}
            </ScrollView>
            <View style={styles.buttons}>
              <ButtonRow>
                <Button variant="tinted" label={dismissLabel} onPress={onDismiss} />
                {confirmLabel && <Button tone={tone} label={confirmLabel} onPress={onConfirm} />}
              </ButtonRow>
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
