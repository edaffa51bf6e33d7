import { colorsTuple, createTheme } from '@mantine/core';
import { darkPalette, lightPalette } from '../../../app/src/Theme/palettes.js';

const FONT = 'Inter, system-ui, sans-serif';
const INSTANT = { duration: 0 };

// Every palette key is a CSS variable of the same name, such as var(--card).
const variablesOf = palette => ({
  ...Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--${name}`, color]),
  ),
  '--neutral': palette.mutedText,
  // The tone that Mantine gives its own small buttons.
  '--gray': palette.mutedText,
  '--mantine-color-body': palette.card,
  '--mantine-color-text': palette.text,
  '--mantine-color-dimmed': palette.mutedText,
  '--mantine-color-placeholder': palette.mutedText,
  '--mantine-color-error': palette.danger,
  '--mantine-color-anchor': palette.primary,
  '--mantine-color-default-border': palette.border,
  '--mantine-color-primary-filled': palette.primary,
  '--mantine-color-disabled': palette.neutralTint,
});

export const paletteVariables = () => ({
  variables: {},
  light: variablesOf(lightPalette),
  dark: variablesOf(darkPalette),
});

// A control's `color` is a tone: primary, success, warning, danger or neutral.
const variantColorResolver = ({ color = 'primary', variant }) => {
  const ink = `var(--${color})`;
  const tint = `var(--${color}Tint)`;
  const [background, text, border = 'transparent'] = {
    filled: [ink, 'var(--onPrimary)'],
    light: [tint, ink],
    default: ['var(--card)', 'var(--text)', 'var(--fieldBorder)'],
    outline: ['var(--card)', ink, ink],
    header: ['transparent', 'var(--onHeader)'],
  }[variant] ?? ['transparent', ink];
  return {
    background,
    color: text,
    hover: `color-mix(in srgb, ${background} 90%, ${text})`,
    border: `1px solid ${border}`,
  };
};

const defaults = defaultProps => ({ defaultProps });
const field = defaults({ size: 'md' });

export const theme = createTheme({
  fontFamily: FONT,
  fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '1rem' },
  headings: {
    fontFamily: FONT,
    sizes: {
      h1: { fontSize: '1.625rem' },
      h2: { fontSize: '1.0625rem', fontWeight: '600' },
    },
  },
  colors: { primary: colorsTuple(lightPalette.primary) },
  primaryColor: 'primary',
  variantColorResolver,
  defaultRadius: 8,
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    // Without a named variant, Mantine ignores the resolver's hover colour.
    Button: defaults({ size: 'md', variant: 'filled' }),
    TextInput: field,
    Textarea: field,
    PasswordInput: defaults({ size: 'md', visibilityToggleFocusable: true }),
    NativeSelect: field,
    Combobox: defaults({ size: 'md', shadow: 'md', keepMounted: false }),
    Checkbox: defaults({ size: 'md', radius: 4, iconColor: 'var(--card)' }),
    InputWrapper: defaults({
      inputWrapperOrder: ['label', 'input', 'error', 'description'],
      errorProps: { role: 'alert' },
    }),
    Menu: defaults({ shadow: 'md', transitionProps: INSTANT }),
    Modal: defaults({
      padding: 'lg',
      closeOnClickOutside: false,
      // Mantine's lock restyles the whole page. layout.css has a cheaper one.
      lockScroll: false,
      closeButtonProps: { 'aria-label': 'Close', size: 44 },
      transitionProps: INSTANT,
    }),
  },
});
