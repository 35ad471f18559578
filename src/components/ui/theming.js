import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes } from '../../config/theme';

const Palette = createContext(palettes.light);

export function ThemeProvider({ children }) {
  return <Palette value={palettes[useColorScheme()] ?? palettes.light}>{children}</Palette>;
}

export const useColors = () => use(Palette);

/** Makes a hook that gives the style sheet for the current palette, built once on first use. */
export function themedStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(build(colors)));
    return sheets.get(colors);
  };
}
