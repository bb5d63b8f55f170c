import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import camelCase from 'lodash/camelCase';
import {PALETTES} from './palettes';

const ANDROID_DIRECTORY = path.join(
  __dirname,
  '../../android/app/src/main/res',
);
const IOS_DIRECTORY = path.join(
  __dirname,
  '../../ios/ShimebiWidgetExtension/Assets.xcassets',
);

/** Returns `palette` with its tones under the native names, such as `redText` and `blueDot`. */
function flattenPalette({tones, ...colors}) {
  const toneEntries = Object.entries(tones).flatMap(([tone, {text, dot}]) => [
    [`${tone}Text`, text],
    [`${tone}Dot`, dot],
  ]);
  return {...colors, ...Object.fromEntries(toneEntries)};
}

function readAndroidColors(directory) {
  const file = path.join(ANDROID_DIRECTORY, directory, 'palette.xml');
  const matches = readFileSync(file, 'utf8').matchAll(/name="(\w+)">(#\w+)</g);
  return Object.fromEntries(
    Array.from(matches, ([, name, color]) => [camelCase(name), color]),
  );
}

/** A colour set lists its light value first, and its dark value, if it differs, last. */
function readIosColors(valueIndex) {
  const readColor = colorSet => {
    const file = path.join(IOS_DIRECTORY, colorSet, 'Contents.json');
    const {colors} = JSON.parse(readFileSync(file, 'utf8'));
    const {red, green, blue} = colors.at(valueIndex).color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  };
  return Object.fromEntries(
    readdirSync(IOS_DIRECTORY)
      .filter(name => name.endsWith('.colorset'))
      .map(colorSet => [path.parse(colorSet).name, readColor(colorSet)]),
  );
}

const ANDROID_LIGHT_COLORS = readAndroidColors('values');

test.each([
  ['Android', 'light', ANDROID_LIGHT_COLORS],
  [
    'Android',
    'dark',
    {...ANDROID_LIGHT_COLORS, ...readAndroidColors('values-night')},
  ],
  ['iOS', 'light', readIosColors(0)],
  ['iOS', 'dark', readIosColors(-1)],
])('the %s colours equal the %s palette', (platform, colorScheme, colors) => {
  expect(colors).toHaveProperty('header');
  expect(flattenPalette(PALETTES[colorScheme])).toMatchObject(colors);
});
