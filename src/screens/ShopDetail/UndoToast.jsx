import { useEffect } from 'react';
import { View } from 'react-native';
import Toast from '../../components/molecules/Toast/Toast';
import { useTranslation } from '../../i18n';
import { useActions, useNotebookStore } from '../../store/StoreContext';
import { announceMessage, joinLabel } from '../../utils/accessibility';
import { useServices } from '../../utils/ServicesContext';
import { useStyles } from './styles';

const UNDO_TIMEOUT_MS = 4000;
const SCREEN_READER_UNDO_TIMEOUT_MS = 30000;

function describeChange(t, { type, count, state }) {
  return t(`changes.${type}`, { count, state: state && t(`states.${state}`) });
}

/** Confirms the latest order change, and ends its Undo after a timeout or when the screen closes. */
export default function UndoToast() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { system } = useServices();
  const { undoLastChange, expireUndo } = useActions();
  const change = useNotebookStore((state) => state.undo?.change);

  useEffect(() => {
    if (!change) return undefined;
    announceMessage(joinLabel(describeChange(t, change), t('common.undo')));
    let isCurrent = true;
    let timer;
    system.isScreenReaderEnabled().then((isEnabled) => {
      if (isCurrent) timer = setTimeout(expireUndo, isEnabled ? SCREEN_READER_UNDO_TIMEOUT_MS : UNDO_TIMEOUT_MS);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [change, expireUndo, system, t]);

  useEffect(() => expireUndo, [expireUndo]);

  if (!change) return null;

  return (
    <View style={styles.toastArea}>
      <View style={styles.toastColumn}>
        <Toast
          message={describeChange(t, change)}
          actionLabel={t('common.undo')}
          onAction={() => {
            undoLastChange();
            system.playSelectionHaptic();
            announceMessage(t('changes.undone'));
          }}
        />
      </View>
    </View>
  );
}
