/** Each weight is its own family: on Android, `fontWeight` on a custom font selects the system font. */
export const FONT_FAMILIES = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

export const TEXT_STYLES = {
  hero: {fontFamily: FONT_FAMILIES.bold, fontSize: 34, lineHeight: 46},
  title: {fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 28},
  section: {fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 23},
  button: {fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 22},
  body: {fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 21},
  caption: {fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 18},
  small: {fontFamily: FONT_FAMILIES.regular, fontSize: 11, lineHeight: 16},
};

/** The largest system text scale that each style follows. Large styles grow less, as in the system's own type ramp. */
export const MAX_FONT_SCALES = {
  hero: 1.2,
  title: 1.4,
  section: 1.6,
  button: 1.6,
  body: 2,
  caption: 2,
  small: 1.6,
};
