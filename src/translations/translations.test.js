import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import * as en from './en';
import * as ja from './ja';

const SOURCE_DIRECTORY = path.join(__dirname, '..');

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns the key literals in the app's source, each as a RegExp in which `${…}` matches any text. */
function listKeyPatterns() {
  const source = readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(file => file.endsWith('.js') && !file.endsWith('.test.js'))
    .map(file => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
  const keyLiterals = source.matchAll(
    new RegExp(`['\`]((?:${Object.keys(en).join('|')})\\.[^'\`]+)['\`]`, 'g'),
  );
  return Array.from(
    keyLiterals,
    ([, literal]) =>
      new RegExp(`^${literal.replace(/\$\{[^}]*\}?/g, '.+')}(_one|_other)?$`),
  );
}

const englishMessages = new Map(flattenMessages(en));
const japaneseMessages = new Map(flattenMessages(ja));
const keys = [...englishMessages.keys()];
const keyPatterns = listKeyPatterns();

test('both languages have the same keys', () => {
  expect([...japaneseMessages.keys()].sort()).toEqual([...keys].sort());
});

test('both languages use the same placeholders', () => {
  const listPlaceholders = message =>
    String([...new Set(message.match(/\{\{.+?\}\}/g))].sort());
  const mismatchedKeys = keys
    .filter(key => !key.endsWith('_one'))
    .filter(
      key =>
        listPlaceholders(englishMessages.get(key)) !==
        listPlaceholders(japaneseMessages.get(key)),
    );

  expect(mismatchedKeys).toEqual([]);
});

test('every key in the source has a message', () => {
  expect(
    keyPatterns.filter(pattern => !keys.some(key => pattern.test(key))),
  ).toEqual([]);
});

test('every message is used by the source', () => {
  expect(
    keys.filter(key => !keyPatterns.some(pattern => pattern.test(key))),
  ).toEqual([]);
});
