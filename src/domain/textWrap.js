/** Breaks text into lines without measuring it. Widths are in em, and are upper bounds for Helvetica, Arial and Roboto. */
const NARROW_CHARACTERS = " !'(),-./:;I[]fijlrt|";
const FULL_WIDTH_ASCII_CHARACTERS = '%@MWmw';
const EMOJI_PATTERN = /\p{Extended_Pictographic}/u;

// A Latin word, the honorific 御中 or one other character, with the brackets and punctuation that must not be split from it (禁則処理).
const UNBREAKABLE_RUN_PATTERN =
  /[（「『【]*(?:[!-~¡-ɏ]+|御中|\S)[\p{M}、。，．）」』】ー！？ﾞﾟ]*|\s/gu;

function estimateCharacterWidth(character) {
  if (character > '~') {
    return EMOJI_PATTERN.test(character) ? 1.4 : 1;
  }
  if (NARROW_CHARACTERS.includes(character)) {
    return 0.36;
  }
  if (FULL_WIDTH_ASCII_CHARACTERS.includes(character)) {
    return 1;
  }
  return /[A-Z&]/.test(character) ? 0.78 : 0.6;
}

function estimateTextWidth(text) {
  let width = 0;
  for (const character of text) {
    width += estimateCharacterWidth(character);
  }
  return width;
}

function wrapParagraph(paragraph, maxWidth) {
  const lines = [''];
  let lineWidth = 0;

  function appendRun(run) {
    const runWidth = estimateTextWidth(run);
    if (runWidth > maxWidth) {
      Array.from(run).forEach(appendRun);
      return;
    }
    // A space never starts a line: it stays at the end of the full one, where it is trimmed.
    if (lineWidth + runWidth > maxWidth && run.trim() !== '') {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += run;
    lineWidth += runWidth;
  }

  paragraph.match(UNBREAKABLE_RUN_PATTERN)?.forEach(appendRun);
  return lines.map(line => line.trimEnd());
}

/** Returns `text` as lines of at most `maxWidth` em (2 or more), keeping its own line breaks. Empty text has no lines. */
export function wrapText(text, maxWidth) {
  if (text === '') {
    return [];
  }
  return text
    .replace(/\t/g, ' ')
    .split(/\r\n|[\n\v\f\r\u2028\u2029]/)
    .flatMap(paragraph => wrapParagraph(paragraph, maxWidth));
}
