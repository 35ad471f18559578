import { useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Field } from './Field';
import { IconButton } from '../ui/controls/IconButton';
import { InputBox } from './InputBox';

/**
 * The return key moves to the field named `next`, or else calls `onSubmit`. `revise(typed, before)`
 * gives the text to keep after an edit.
 */
export function TextField({
  name,
  label,
  optional,
  limit,
  secret,
  next,
  onSubmit,
  revise = (typed) => typed,
  ...inputProps
}) {
  const { setFocus } = useFormContext();
  const input = useRef(null);
  const [shown, setShown] = useState(false);
  const returnKey = !inputProps.multiline && {
    enterKeyHint: next ? 'next' : 'done',
    blurOnSubmit: !next,
    onSubmitEditing: () => (next ? setFocus(next) : onSubmit?.()),
  };
  const showButton = secret && (
    <IconButton
      icon={shown ? 'hide' : 'show'}
      color="muted"
      label={shown ? 'Hide password' : 'Show password'}
      onPress={() => setShown(!shown)}
    />
  );

  return (
    <Field name={name} label={label} optional={optional} limit={limit} inputRef={input}>
      {({ onChange, ...control }) => (
        <InputBox
          ref={input}
          aria-label={label}
          {...control}
          {...returnKey}
          {...inputProps}
          onChangeText={(typed) => onChange(revise(typed, control.value))}
          secureTextEntry={secret && !shown}
          after={showButton}
        />
      )}
    </Field>
  );
}
