// Each is both a file's name, for Android, and its PostScript name, for iOS.
// Use one without a fontWeight, or Android falls back to the system's font.
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};
