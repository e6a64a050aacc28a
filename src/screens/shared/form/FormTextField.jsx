import { useController } from 'react-hook-form';
import TextField from '../../../components/molecules/TextField/TextField';

/** A TextField bound to the form value `name`. `liveError` shows even before the form is submitted. */
export default function FormTextField({ control, name, liveError, ...fieldProps }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      initialValue={value}
      error={liveError ?? fieldState.error?.message}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}
