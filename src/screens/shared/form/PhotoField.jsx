import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import AppText from '../../../components/atoms/AppText/AppText';
import Card from '../../../components/atoms/Card/Card';
import IconButton from '../../../components/atoms/IconButton/IconButton';
import PhotoImage from '../../../components/atoms/PhotoImage/PhotoImage';
import Touchable from '../../../components/atoms/Touchable/Touchable';
import ActionSheet from '../../../components/molecules/ActionSheet/ActionSheet';
import Dialog from '../../../components/molecules/Dialog/Dialog';
import MenuRow from '../../../components/molecules/MenuRow/MenuRow';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../utils/ServicesContext';
import { useTheme } from '../../../utils/theme';
import ErrorDialog from '../ErrorDialog';
import { useStyles } from './styles';

function BusyRow() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('photo.processing')} style={styles.photoBusy}>
      <ActivityIndicator color={colors.primary} />
      <AppText color="textSecondary" style={styles.photoBusyText}>
        {t('photo.processing')}
      </AppText>
    </View>
  );
}

function PhotoRow({ photoId, onReplace, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.photoRow}>
      <Touchable
        label={t('photo.view')}
        style={styles.photoPreview}
        onPress={() => navigation.navigate('PhotoViewer', { photoId })}
      >
        <PhotoImage photoId={photoId} style={styles.photoThumbnail} />
      </Touchable>
      <Touchable label={t('photo.replace')} style={styles.photoReplace} onPress={onReplace}>
        <AppText isBold color="primary">
          {t('photo.replace')}
        </AppText>
      </Touchable>
      <View style={styles.photoRemove}>
        <IconButton
          icon="trash-outline"
          color="danger"
          background="dangerTint"
          label={t('photo.remove')}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

function PhotoErrorDialog({ errorCode, onDismiss }) {
  const { t } = useTranslation();
  const { system } = useServices();
  if (errorCode !== 'photoAccessDenied') {
    return <ErrorDialog errorCode={errorCode} note={t('photo.stillSaves')} onDismiss={onDismiss} />;
  }
  return (
    <Dialog
      icon="images-outline"
      title={t('errors.photoAccessDenied.title')}
      message={`${t('errors.photoAccessDenied.message')}\n${t('photo.stillSaves')}`}
      dismissLabel={t('common.close')}
      confirmLabel={t('photo.openSettings')}
      onDismiss={onDismiss}
      onConfirm={() => {
        onDismiss();
        system.openSettings();
      }}
    />
  );
}

/** Takes the result of usePhotoField. */
export default function PhotoField({ photo, isBusy, errorCode, startPick, removePhoto, dismissError }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = () => setIsMenuOpen(true);

  return (
    <Card>
      {isBusy && <BusyRow />}
      {!isBusy && photo && <PhotoRow photoId={photo.id} onReplace={openMenu} onRemove={removePhoto} />}
      {!isBusy && !photo && <MenuRow icon="camera-outline" label={t('photo.add')} onPress={openMenu} />}
      {isMenuOpen && (
        <ActionSheet
          title={t('photo.title')}
          actions={[
            { name: 'camera', icon: 'camera-outline', label: t('photo.camera'), onPress: () => startPick('camera') },
            { name: 'library', icon: 'images-outline', label: t('photo.library'), onPress: () => startPick('library') },
          ]}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
      {errorCode && <PhotoErrorDialog errorCode={errorCode} onDismiss={dismissError} />}
    </Card>
  );
}
