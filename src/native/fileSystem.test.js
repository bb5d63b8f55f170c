import RNFS from 'react-native-fs';
import {fileSystem} from './fileSystem';

jest.mock('react-native-fs', () => ({
  appendFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  hash: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  writeFile: jest.fn(),
}));

const ESCAPED_JSON = '"\\u00a5\\u9ad9\\ud842\\udfb7"';

test.each([
  ['writeJson', 'writeFile'],
  ['appendJson', 'appendFile'],
])(
  '%s passes ASCII-escaped JSON to %s as base64',
  (methodName, libraryMethodName) => {
    fileSystem[methodName]('/a', JSON.stringify('¥髙𠮷'));

    expect(RNFS[libraryMethodName]).toHaveBeenLastCalledWith(
      '/a',
      btoa(ESCAPED_JSON),
      'base64',
    );
  },
);

test('readJson reads base64 and decodes it', async () => {
  RNFS.readFile.mockResolvedValue(btoa(ESCAPED_JSON));

  expect(JSON.parse(await fileSystem.readJson('/a'))).toBe('¥髙𠮷');
  expect(RNFS.readFile).toHaveBeenLastCalledWith('/a', 'base64');
});

test('hashFile asks for SHA-256', () => {
  fileSystem.hashFile('/a');

  expect(RNFS.hash).toHaveBeenLastCalledWith('/a', 'sha256');
});

test('listFiles gives files with numeric sizes and omits directories', async () => {
  RNFS.exists.mockResolvedValue(true);
  RNFS.readDir.mockResolvedValue([
    {name: '1.jsonl', size: '12', isFile: () => true},
    {name: 'nested', size: 64, isFile: () => false},
  ]);

  expect(await fileSystem.listFiles('/a')).toEqual([
    {name: '1.jsonl', sizeBytes: 12},
  ]);
});

test('listFiles treats a missing directory as empty', async () => {
  RNFS.exists.mockResolvedValue(false);

  expect(await fileSystem.listFiles('/a')).toEqual([]);
});

test('getFreeBytes gives the free space of internal storage', async () => {
  RNFS.getFSInfo.mockResolvedValue({freeSpace: 5, freeSpaceEx: 900});

  expect(await fileSystem.getFreeBytes()).toBe(5);
});
