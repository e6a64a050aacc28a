import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/atoms/Button/Button';
import BottomBar from '../../../components/molecules/BottomBar/BottomBar';
import Dialog from '../../../components/molecules/Dialog/Dialog';
import Header from '../../../components/molecules/Header/Header';
import { useTranslation } from '../../../i18n';
import { useIsLargeText } from '../../../utils/accessibility';
import { IS_FORM_BELOW_STATUS_BAR } from '../../../utils/presentation';
import { useStyles } from './styles';

// Room for the hint or error under the focused input.
const FIELD_FOOTER_HEIGHT = 44;

/**
 * A modal form with Cancel, scrolling fields, and a Save bar that stays above the keyboard.
 *
 * @param form The result of useNotebookForm.
 * @param {boolean} isBusy Disables Save while a photo is being processed.
 * @param secondaryButton Shown beside Save.
 */
export default function FormLayout({ form, title, isBusy, secondaryButton, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const [barHeight, setBarHeight] = useState(0);

  return (
    <>
      <Header
        title={title}
        isBelowStatusBar={IS_FORM_BELOW_STATUS_BAR}
        isTitleCentered
        leading={
          <Button
            variant="plain"
            tone="onHeader"
            label={t('common.cancel')}
            style={styles.cancel}
            onPress={() => navigation.goBack()}
          />
        }
        trailing={!isLargeText && <View style={styles.titleSpacer} />}
      />
      <KeyboardAwareScrollView
        bottomOffset={barHeight - insets.bottom + FIELD_FOOTER_HEIGHT}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
      >
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>
          {secondaryButton}
          <Button label={t('common.save')} isBusy={isBusy} onPress={form.submitForm} />
        </BottomBar>
      </KeyboardStickyView>
      {form.isConfirmingDiscard && (
        <Dialog
          icon="create-outline"
          tone="warning"
          title={t('form.discardTitle')}
          message={t('form.discardMessage')}
          dismissLabel={t('form.keepEditing')}
          confirmLabel={t('form.discard')}
          onDismiss={form.cancelDiscard}
          onConfirm={form.confirmDiscard}
        />
      )}
    </>
  );
}
