import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { fonts } from '../Device/fonts';
import { TYPE_SCALE } from '../Theme/metrics.js';
import { themedStyles } from '../Theme/theme.js';

export const typeStyle = variant => {
  const { weight, ...size } = TYPE_SCALE[variant];
  return { fontFamily: fonts[weight], ...size };
};

const tableOf = (keys, valueOf) =>
  Object.fromEntries(Object.keys(keys).map(key => [key, valueOf(key)]));

// In a browser, one long word would otherwise push its neighbours off the row.
const useVariants = themedStyles(() =>
  tableOf(TYPE_SCALE, variant => ({ ...typeStyle(variant), minWidth: 0 })),
);
const useColors = themedStyles(palette =>
  tableOf(palette, key => ({ color: palette[key] })),
);

// `variant` is a key of the type scale and `color` a key of the palette.
export const Text = memo(
  ({ variant = 'body', color = 'text', style, ...props }) => (
    <NativeText
      style={[useVariants()[variant], useColors()[color], style]}
      {...props}
    />
  ),
);
