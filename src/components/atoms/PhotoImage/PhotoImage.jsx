import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { getPhotoUris } from '../../../domain/photos';
import { useServices } from '../../../utils/ServicesContext';
import Icon from '../Icon/Icon';
import { useStyles } from './styles';

/**
 * A stored photo, or `placeholder` if its file is missing.
 *
 * @param {boolean} isFullSize Shows the whole 1600 px image instead of the cropped thumbnail.
 */
export default function PhotoImage({ photoId, isFullSize, placeholder, style, onLoad }) {
  const styles = useStyles();
  const { photoStorage } = useServices();
  // An id, not a flag, because lists recycle this component.
  const [failedPhotoId, setFailedPhotoId] = useState(null);

  if (failedPhotoId === photoId) {
    return (
      placeholder ?? (
        <View testID="photo-placeholder" style={[styles.frame, style]}>
          <Icon name="image-outline" color="textSecondary" />
        </View>
      )
    );
  }

  const { fileUri, thumbUri } = getPhotoUris(photoId);
  return (
    <Image
      testID="photo"
      source={{ uri: photoStorage.resolveUri(isFullSize ? fileUri : thumbUri) }}
      contentFit={isFullSize ? 'contain' : 'cover'}
      // Downscaling to the view's size would blur a zoomed photo.
      allowDownscaling={!isFullSize}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      recyclingKey={photoId}
      accessible={false}
      style={[styles.frame, style]}
      onLoad={onLoad}
      onError={() => setFailedPhotoId(photoId)}
    />
  );
}
