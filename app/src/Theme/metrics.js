export const SPACE = { xs: 4, s: 8, m: 16, l: 24, xl: 32 };
export const RADIUS = 8;
export const PILL = 999;
// The least height and width of anything that a thumb must hit.
export const TARGET = 48;

export const TYPE_SCALE = {
  display: { weight: 'bold', fontSize: 28, lineHeight: 34 },
  title: { weight: 'bold', fontSize: 20, lineHeight: 26 },
  heading: { weight: 'semiBold', fontSize: 18, lineHeight: 24 },
  strong: { weight: 'semiBold', fontSize: 16, lineHeight: 22 },
  body: { weight: 'regular', fontSize: 16, lineHeight: 22 },
  label: { weight: 'semiBold', fontSize: 14, lineHeight: 20 },
  small: { weight: 'regular', fontSize: 14, lineHeight: 20 },
  caption: { weight: 'regular', fontSize: 13, lineHeight: 18 },
  tag: { weight: 'semiBold', fontSize: 13, lineHeight: 18 },
};

// The palette keys of each tone's textColor and of the tint behind it.
export const TONES = {
  primary: { textColor: 'primary', tint: 'primaryTint' },
  success: { textColor: 'success', tint: 'successTint' },
  warning: { textColor: 'warning', tint: 'warningTint' },
  danger: { textColor: 'danger', tint: 'dangerTint' },
  neutral: { textColor: 'mutedText', tint: 'neutralTint' },
};
