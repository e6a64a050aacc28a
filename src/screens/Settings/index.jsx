import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import AppText from '../../components/atoms/AppText/AppText';
import Card from '../../components/atoms/Card/Card';
import IconTile from '../../components/atoms/IconTile/IconTile';
import Header from '../../components/molecules/Header/Header';
import MenuRow from '../../components/molecules/MenuRow/MenuRow';
import SectionHeader from '../../components/molecules/SectionHeader/SectionHeader';
import { getErrorCode } from '../../domain/errors';
import { useTranslation } from '../../i18n';
import { useActions } from '../../store/StoreContext';
import { announceMessage } from '../../utils/accessibility';
import { useServices } from '../../utils/ServicesContext';
import BackButton from '../shared/BackButton';
import { useRestore } from '../shared/backup/useRestore';
import ErrorDialog from '../shared/ErrorDialog';
import SaveFailureNotice from '../shared/SaveFailureNotice';
import { useListContentStyle } from '../shared/useListContentStyle';
import DeleteAllDialog from './DeleteAllDialog';
import StorageSummary from './StorageSummary';
import { useStyles } from './styles';
import { useSaveBackup } from './useSaveBackup';

export default function SettingsScreen({ navigation }) {
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const { t } = useTranslation();
  const { system, logError } = useServices();
  const { deleteAllData } = useActions();
  const { startBackup, backupDialog } = useSaveBackup();
  const { startRestore, restoreDialog } = useRestore();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  async function deleteAllAndClose() {
    setIsConfirmingDelete(false);
    try {
      await deleteAllData();
      announceMessage(t('settings.deleteAllDone'));
      navigation.popTo('Home');
    } catch (error) {
      logError(error);
      setErrorCode(getErrorCode(error));
    }
  }

  return (
    <>
      <Header leading={<BackButton />} title={t('settings.title')} />
      <SaveFailureNotice />
      <ScrollView contentContainerStyle={contentStyle}>
        <View style={styles.section}>
          <SectionHeader title={t('settings.storage')} />
          <StorageSummary />
        </View>
        <View style={styles.section}>
          <SectionHeader title={t('settings.backup')} />
          <Card>
            <MenuRow
              icon="download-outline"
              label={t('backup.save')}
              hint={t('backup.saveHint')}
              onPress={startBackup}
            />
            <MenuRow
              hasDivider
              icon="refresh-outline"
              label={t('backup.restore')}
              hint={t('backup.restoreHint')}
              onPress={startRestore}
            />
          </Card>
        </View>
        <View style={styles.section}>
          <SectionHeader title={t('settings.privacy')} />
          <Card style={styles.privacy}>
            <IconTile icon="lock-closed-outline" tone="success" />
            <AppText variant="footnote" color="textSecondary" style={styles.privacyText}>
              {t('settings.privacyStatement')}
            </AppText>
          </Card>
        </View>
        <Card style={styles.deleteAll}>
          <MenuRow
            icon="trash-outline"
            tone="danger"
            label={t('settings.deleteAll')}
            hint={t('settings.deleteAllHint')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </Card>
        <AppText variant="footnote" color="textSecondary" isCentered>
          {t('settings.version', { version: system.appVersion })}
        </AppText>
      </ScrollView>
      {backupDialog}
      {restoreDialog}
      {isConfirmingDelete && (
        <DeleteAllDialog onDismiss={() => setIsConfirmingDelete(false)} onConfirm={deleteAllAndClose} />
      )}
      {errorCode && <ErrorDialog errorCode={errorCode} onDismiss={() => setErrorCode(null)} />}
    </>
  );
}
