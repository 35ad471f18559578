import { create } from 'zustand';

export const TOAST_MS = 5000;

export const useToast = create(() => ({ toast: null }));

let timer;

export function hideToast() {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

/** `action` is an optional `{ label, onPress }`. */
export function showToast(message, action) {
  clearTimeout(timer);
  timer = setTimeout(hideToast, TOAST_MS);
  useToast.setState({ toast: { message, action } });
}

export const showError = (error) => showToast(error.message);
