import { toNestErrors } from '@hookform/resolvers';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from '../../../i18n';
import { useGetState } from '../../../store/StoreContext';

function createResolver(validate, t) {
  return (rawValues, _, options) => {
    const { values, errors } = validate(rawValues);
    if (isEmpty(errors)) return { values, errors };
    const fieldErrors = mapValues(errors, (error) => ({
      type: error.code,
      message: t(`validation.${error.code}`, error),
    }));
    return { values: {}, errors: toNestErrors(fieldErrors, options) };
  };
}

/**
 * react-hook-form over a domain validator, with a guard against leaving with unsaved changes.
 *
 * @param getSavedValues Takes the notebook, and returns the values that count as unchanged. Called once.
 * @param unsavedValues Values that were typed elsewhere and override the saved ones. Read once.
 * @param onSave Takes the cleaned values, and navigates away. Called at most once.
 */
export function useNotebookForm({ getSavedValues, unsavedValues, validate, onSave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getState = useGetState();
  const [initial] = useState(() => ({ savedValues: getSavedValues(getState().notebook), draft: getState().draft }));
  const { control, handleSubmit, getValues, setFocus } = useForm({
    defaultValues: { ...initial.savedValues, ...unsavedValues, ...initial.draft?.values },
    resolver: createResolver(validate, t),
  });
  const values = useWatch({ control });

  const isExitingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(!isEqual(values, initial.savedValues), ({ data: { action } }) => {
    if (isExitingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  /** Runs `navigateAway` without asking about unsaved changes. Only the first call has an effect. */
  function exitForm(navigateAway) {
    if (isExitingRef.current) return;
    isExitingRef.current = true;
    navigateAway();
  }

  return {
    control,
    values,
    ...initial,
    getValues,
    setFocus,
    exitForm,
    submitForm: () => handleSubmit((cleanValues) => exitForm(() => onSave(cleanValues)))(),
    isConfirmingDiscard: blockedAction !== null,
    confirmDiscard: () => exitForm(() => navigation.dispatch(blockedAction)),
    cancelDiscard: () => setBlockedAction(null),
  };
}
