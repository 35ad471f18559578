import { useEffect, useState } from 'react';
import { Button } from '../../ui/controls/Button';

// Hosted Supabase sends one mail a minute to an address.
const WAIT_SECONDS = 60;

export function ResendButton({ sentAt, ...props }) {
  const [now, setNow] = useState(sentAt);
  // From the clock and not by counting ticks, which stop while the user is in their mail app.
  const left = Math.min(WAIT_SECONDS, Math.ceil(WAIT_SECONDS - (now - sentAt) / 1000));

  useEffect(() => {
    if (left <= 0) return undefined;
    const timer = setTimeout(() => setNow(Date.now()), 1000);
    return () => clearTimeout(timer);
  }, [left, now]);

  return (
    <Button
      small
      kind="plain"
      label={left > 0 ? `Resend code in ${left} s` : 'Resend code'}
      disabled={left > 0}
      {...props}
    />
  );
}
