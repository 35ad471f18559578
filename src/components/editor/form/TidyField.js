import { useFormContext } from 'react-hook-form';
import { TextField } from '../../forms/TextField';

/** A text field that shows `tidy(text)` once it is left, so the editor sees what will be stored. */
export function TidyField({ name, tidy, ...props }) {
  const { getValues, setValue } = useFormContext();

  function handleBlur() {
    const tidied = tidy(getValues(name));
    if (tidied !== getValues(name)) setValue(name, tidied);
  }

  return <TextField name={name} {...props} onBlur={handleBlur} />;
}
