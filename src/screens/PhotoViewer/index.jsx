import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/atoms/AppText/AppText';
import Icon from '../../components/atoms/Icon/Icon';
import IconButton from '../../components/atoms/IconButton/IconButton';
import PhotoImage from '../../components/atoms/PhotoImage/PhotoImage';
import { useTranslation } from '../../i18n';
import { getActionProps } from '../../utils/accessibility';
import { spacing } from '../../utils/theme';
import { useStyles } from './styles';
import { useZoom } from './useZoom';

/** Params: `photoId`, of a saved photo or of one that a form has just picked. */
export default function PhotoViewerScreen({ navigation, route }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);
  const { zoomGesture, zoomStyle, zoomBy } = useZoom(aspectRatio);
  const closeViewer = () => navigation.goBack();
  const tap = Gesture.Tap()
    .withTestId('photo-tap')
    .runOnJS(true)
    .onEnd((_, isCompleted) => isCompleted && closeViewer());

  return (
    <View style={styles.screen}>
      <GestureDetector gesture={Gesture.Race(zoomGesture, tap)}>
        <View
          accessible
          role="img"
          aria-label={t('photo.title')}
          collapsable={false}
          style={styles.fill}
          {...getActionProps([
            { name: 'zoomIn', label: t('photo.zoomIn'), onPress: () => zoomBy(2) },
            { name: 'zoomOut', label: t('photo.zoomOut'), onPress: () => zoomBy(0.5) },
          ])}
        >
          <Animated.View testID="zoomed-photo" style={[styles.fill, zoomStyle]}>
            <PhotoImage
              isFullSize
              photoId={route.params.photoId}
              style={styles.photo}
              placeholder={
                <View style={styles.missing}>
                  <Icon name="image-outline" size={48} color="onHeader" />
                  <AppText color="onHeader" isCentered>
                    {t('photo.missing')}
                  </AppText>
                </View>
              }
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.close, { top: insets.top + spacing.sm }]}>
        <IconButton icon="close" background="viewerControl" label={t('photo.closeViewer')} onPress={closeViewer} />
      </View>
    </View>
  );
}
