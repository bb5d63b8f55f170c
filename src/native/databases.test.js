import {databases} from './databases';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName => ({databaseName}),
}));

test('opens a named AsyncStorage instance', () => {
  expect(databases.openDatabase('shimebi-2')).toEqual({
    databaseName: 'shimebi-2',
  });
});
