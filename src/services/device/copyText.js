import { setStringAsync } from 'expo-clipboard';

/** Gives whether the text is on the clipboard. */
export const copyText = (text) => setStringAsync(text).catch(() => false);
