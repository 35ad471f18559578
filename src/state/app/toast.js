import { create } from 'zustand';

export const TOAST_MS = 5000;

export const useToast = create(() => ({ toast: null }));

let timer;

export function hideToast() {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

/** `action` is an optional `{ label, onPress }`. */
export function showToast(message, action, { durationMs = TOAST_MS } = {}) {
  clearTimeout(timer);
  timer = setTimeout(hideToast, durationMs);
  useToast.setState({ toast: { message, action } });
}

export function showError(error) {
  // Sign in has said it already, and by now somebody else may be signed in.
  if (error.kind !== 'expired') showToast(error.message);
}
