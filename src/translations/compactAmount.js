const UNITS = {
  en: [
    {size: 1e9, suffix: 'B'},
    {size: 1e6, suffix: 'M'},
    {size: 1e3, suffix: 'k'},
  ],
  ja: [
    {size: 1e8, suffix: '億'},
    {size: 1e4, suffix: '万'},
  ],
};

/** Formats `amount`, a round axis tick, as "400k" or "40万". It does not round. */
export function formatCompactAmount(amount, language) {
  const unit = UNITS[language].find(({size}) => Math.abs(amount) >= size);
  return unit ? `${amount / unit.size}${unit.suffix}` : String(amount);
}
