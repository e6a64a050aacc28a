import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { getErrorCode } from '../../../domain/errors';
import { useActions } from '../../../store/StoreContext';
import { useServices } from '../../../utils/ServicesContext';

/** The state of a form's `photo` value. It deletes the files of each picked photo that is not saved in the end. */
export function usePhotoField({ control, getValues, draft }) {
  const route = useRoute();
  const { logError } = useServices();
  const { pickPhoto, resumePhotoPick, discardUnsavedPhoto } = useActions();
  const { value: photo, onChange } = useController({ control, name: 'photo' }).field;
  const [isBusy, setIsBusy] = useState(Boolean(draft));
  const [errorCode, setErrorCode] = useState(null);
  const isMountedRef = useRef(true);

  function receivePhoto(photoPromise) {
    photoPromise
      .then((pickedPhoto) => {
        if (!isMountedRef.current) discardUnsavedPhoto(pickedPhoto?.id);
        else if (pickedPhoto) onChange(pickedPhoto);
      })
      .catch((error) => {
        logError(error);
        setErrorCode(getErrorCode(error));
      })
      .finally(() => setIsBusy(false));
  }

  const resumeDraft = useEffectEvent(() => draft && receivePhoto(resumePhotoPick(draft)));
  useEffect(() => {
    isMountedRef.current = true;
    resumeDraft();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // By id, because react-hook-form clones values.
  const photoId = photo?.id;
  useEffect(() => () => discardUnsavedPhoto(photoId), [discardUnsavedPhoto, photoId]);

  return {
    photo,
    isBusy,
    errorCode,
    startPick(source) {
      setIsBusy(true);
      receivePhoto(pickPhoto(source, { routeName: route.name, params: route.params, values: getValues() }));
    },
    removePhoto: () => onChange(null),
    dismissError: () => setErrorCode(null),
  };
}
