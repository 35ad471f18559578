import { useEffect, useState } from 'react';
import { Button } from '../../ui/controls/Button';

// Hosted Supabase sends one mail a minute to an address.
const WAIT_SECONDS = 60;

/** `sentAt` is null when the last mail could not be sent. */
export function ResendButton({ sentAt, ...props }) {
  const [now, setNow] = useState(Date.now);
  // From the clock and not by counting ticks, which stop while the user is in their mail app.
  const left = sentAt ? Math.ceil(WAIT_SECONDS - Math.abs(now - sentAt) / 1000) : 0;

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
