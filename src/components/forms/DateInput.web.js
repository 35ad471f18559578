import { useEffect, useRef, useState } from 'react';
import { fonts, size } from '../../config/theme';
import { ClearDateButton } from './ClearDateButton';
import { FieldBox } from './InputBox';
import { useColors } from '../ui/theming';

// A browser reports an impossible date, such as 30 February, as an empty one.
const IMPOSSIBLE = 'impossible';

export function DateInput({ label, value, onChange, invalid }) {
  const colors = useColors();
  const input = useRef(null);
  const [focused, setFocused] = useState(false);

  // Not a controlled input: React would wipe a half-typed date.
  useEffect(() => {
    const { current } = input;
    if (value !== IMPOSSIBLE && (current.value !== value || current.validity.badInput)) {
      current.value = value;
    }
  }, [value]);

  function handleEdit({ target }) {
    const typed = target.validity.badInput ? IMPOSSIBLE : target.value;
    if (typed !== value) onChange(typed);
  }

  return (
    <FieldBox focused={focused} invalid={invalid}>
      <input
        ref={input}
        type="date"
        max="2999-12-31"
        aria-label={label}
        aria-invalid={invalid}
        onChange={handleEdit}
        onKeyUp={handleEdit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          ...inputStyle,
          color: value ? colors.text : colors.muted,
          colorScheme: colors.dark ? 'dark' : 'light',
        }}
      />
      {value !== '' && <ClearDateButton label={label} onPress={() => onChange('')} />}
    </FieldBox>
  );
}

const inputStyle = {
  flex: 1,
  minWidth: 0,
  height: size.touch,
  padding: '0 12px',
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: fonts.regular,
  fontSize: 16,
};
