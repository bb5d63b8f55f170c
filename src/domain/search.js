const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Returns `text` without differences of case, width or kana script. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ぁ-ゖ]/g, character =>
      String.fromCharCode(
        character.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET,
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
  return searchIndex
    .filter(({text}) => words.every(word => text.includes(word)))
    .map(({item}) => item);
}
