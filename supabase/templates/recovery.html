<div
  style="
    max-width: 420px;
    margin: 0 auto;
    font:
      16px/1.5 Arial,
      sans-serif;
    color: #1f2937;
  "
>
  <h1 style="font-size: 24px">Reset your Foothold password</h1>
  <p>Enter this code in the app, then choose a new password.</p>
  <p style="font-size: 32px; font-weight: 700; letter-spacing: 6px; color: #4f46e5">{{ .Token }}</p>
  <p style="font-size: 14px; color: #4b5563">
    If you did not ask for this, ignore it. Your password stays as it is.
  </p>
</div>
