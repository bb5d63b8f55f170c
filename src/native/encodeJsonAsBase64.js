const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;

function escapeCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/**
 * Returns `json` as base64 of an equivalent ASCII-only JSON text. react-native-fs encodes UTF-8 in
 * JavaScript, which is over ten times slower on a large file than these escapes and the native btoa.
 */
export function encodeJsonAsBase64(json) {
  return btoa(json.replace(NON_ASCII_CHARACTERS, escapeCharacter));
}
