import { useEffect, useEffectEvent, useState } from 'react';
import { stepError } from '../../../domain/favorites/applicationRules';
import { cleanLine } from '../../../domain/text';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { FieldError } from '../../forms/FieldError';
import { InputBox } from '../../forms/InputBox';

function LeaveGuard() {
  useLeaveGuard(true);
  return null;
}

/**
 * A step being typed. Its text goes to `onKeep` when it is submitted or left behind; leaving text
 * that cannot be kept asks first. `children({ text, submit })` draws the buttons in the field.
 */
export function StepInput({ label, initial = '', isFull, onKeep, onDone, children, ...input }) {
  // Until the member types, it follows a rename on another device instead of undoing it.
  const [typed, setTyped] = useState(null);
  const text = typed ?? initial;
  const step = cleanLine(text);
  const error = stepError(step, { isFull });

  const keep = () => !error && step !== '' && step !== initial && onKeep(step);
  const keepOnLeaving = useEffectEvent(keep);
  useEffect(() => () => void keepOnLeaving(), []);

  function submit() {
    if (error) return;
    keep();
    setTyped(null);
    onDone?.();
  }

  return (
    <>
      <InputBox
        {...input}
        aria-label={label}
        placeholder={label}
        value={text}
        invalid={Boolean(error)}
        enterKeyHint="done"
        blurOnSubmit={step === ''}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        after={children({ text, submit })}
      />
      <FieldError message={error} />
      {error && <LeaveGuard />}
    </>
  );
}
