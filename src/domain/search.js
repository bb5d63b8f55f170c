import escapeRegExp from 'lodash/escapeRegExp';

const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Returns `text` without differences of case, width or thousands separators. */
export function normalizeSearchText(text) {
  return text.normalize('NFKC').toLowerCase().replaceAll(',', '');
}

function swapKanaScript(kana) {
  const direction = kana <= 'ゖ' ? 1 : -1;
  return String.fromCharCode(
    kana.charCodeAt(0) + direction * HIRAGANA_TO_KATAKANA_OFFSET,
  );
}

/** Returns a RegExp for `word` in either kana script. Converting every indexed text instead is several times slower. */
function createWordPattern(word) {
  return new RegExp(
    escapeRegExp(word).replace(
      /[ぁ-ゖァ-ヶ]/g,
      kana => `[${kana}${swapKanaScript(kana)}]`,
    ),
  );
}

/** Returns an index of `items` for `searchItems`. `getText(item)` returns an item's searchable text. */
export function createSearchIndex(items, getText) {
  return items.map(item => ({item, text: normalizeSearchText(getText(item))}));
}

/** Returns the items whose text contains every word of `query`. An entry of `searchIndex` is `{item, text}`, with normalized text. */
export function searchItems(searchIndex, query) {
  const words = normalizeSearchText(query).trim().split(/\s+/);
  const patterns = words.map(createWordPattern);
  return searchIndex
    .filter(({text}) => patterns.every(pattern => pattern.test(text)))
    .map(({item}) => item);
}
