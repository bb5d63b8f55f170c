import escape from 'lodash/escape';

/** Returns `source` as markup that `html` inserts unescaped. It must hold no user text. */
export function trustMarkup(source) {
  return {source};
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value.source ?? escape(String(value));
}

/** A template tag that returns markup, `{source}`. It escapes every value but markup, and joins arrays. */
export function html(strings, ...values) {
  return trustMarkup(
    strings.reduce(
      (source, string, index) =>
        source + renderValue(values[index - 1]) + string,
    ),
  );
}
