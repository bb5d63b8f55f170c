const DEV_IMPORTS = {
  group: ['~dev/*', '~test/*', '**/dev/*'],
  message: 'Production code must not import dev/ or test/.',
};

const ADAPTER_IMPORTS = {
  group: ['~native/*', '**/../native/*'],
  message: 'Only entry points import native/. Use the services object.',
};

const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-fs',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-share',
  ],
  message: 'Only an adapter in src/native/ imports a native library.',
};

const NON_DOMAIN_IMPORTS = {
  group: [
    '~*',
    '!~domain',
    '../*',
    'react',
    'react-*',
    '@react*',
    '@reduxjs/*',
    'redux*',
    'axios',
    'i18next',
  ],
  message: 'domain/ holds pure rules and imports no other layer.',
};

const ICON_BARREL_IMPORT = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB.',
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.js', 'server/test/**', 'server/bench/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {paths: [ICON_BARREL_IMPORT], patterns},
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['build/', '!.*.js'],
  rules: {
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        alphabetize: {order: 'asc', caseInsensitive: true},
        groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        'newlines-between': 'never',
      },
    ],
    'no-nested-ternary': 'error',
  },
  settings: {'import/internal-regex': '^~'},
  overrides: [
    restrictImports(['./index.js', 'server/**'], [DEV_IMPORTS]),
    restrictImports(
      ['src/**'],
      [DEV_IMPORTS, ADAPTER_IMPORTS, NATIVE_LIBRARY_IMPORTS],
    ),
    restrictImports(['src/native/**'], [DEV_IMPORTS]),
    restrictImports(['src/domain/**'], [NON_DOMAIN_IMPORTS]),
    {
      files: ['src/**'],
      rules: {'react-native/no-raw-text': ['error', {skip: ['AppText']}]},
      globals: {performance: 'readonly', atob: 'readonly', btoa: 'readonly'},
    },
    {files: ['dev/**', 'e2e/**'], env: {browser: true, node: true}},
    {
      files: ['bench/**', 'scripts/**', 'server/**', '*.test.js'],
      env: {node: true},
    },
    {files: ['test/**'], env: {jest: true, node: true}},
  ],
};
