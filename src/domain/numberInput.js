const MINUS_SIGNS = /[−ー‐‑–—―▲△]/g;
const IGNORED_CHARACTERS = /[\s¥\\円]/g;
// A comma must be followed by three digits: "1,5" is ambiguous and must not be read as 15.
const DECIMAL_PATTERN = /^[+-]?(\d+(,\d{3})*(\.\d*)?|\.\d+)$/;

/**
 * Returns the number in `text` as typed on a Japanese keyboard (full-width digits,
 * thousands separators, spaces, yen signs), or null if `text` is not one number.
 */
export function parseDecimal(text) {
  const normalizedText = text
    .normalize('NFKC')
    .replace(MINUS_SIGNS, '-')
    .replace(/、/g, ',')
    .replace(/。/g, '.')
    .replace(IGNORED_CHARACTERS, '');
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return null;
  }
  // `|| 0` converts -0 to 0.
  return Number(normalizedText.replace(/,/g, '')) || 0;
}
