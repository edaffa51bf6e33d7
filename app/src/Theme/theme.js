import { ThemeProvider, createTheme, useTheme } from '@rneui/themed';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkPalette, lightPalette } from './palettes.js';

const colors = { lightColors: lightPalette, darkColors: darkPalette };
const lightTheme = createTheme({ ...colors, mode: 'light' });
const darkTheme = createTheme({ ...colors, mode: 'dark' });

export const PaletteProvider = ({ children }) => (
  <ThemeProvider theme={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
    {children}
  </ThemeProvider>
);

export const usePalette = () => useTheme().theme.colors;

// Gives a hook. Its sheet is built once per palette, not once per card.
export const themedStyles = describe => {
  const sheets = new WeakMap();
  return function useStyles() {
    const palette = usePalette();
    if (!sheets.has(palette)) {
      sheets.set(palette, StyleSheet.create(describe(palette)));
    }
    return sheets.get(palette);
  };
};
