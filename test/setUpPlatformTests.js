import {format} from 'node:util';
import {setUpTests} from 'react-native-reanimated';
import {TEST_NOW} from './clock';

// react-native-reorderable-list passes dependency arrays, which Reanimated notes once in debug builds.
const LIBRARY_NOTICE =
  '[Reanimated] Dependencies should only be used on the web';

let consoleProblems;

function recordConsoleProblem(...values) {
  consoleProblems.push(format(...values));
}

setUpTests();

beforeEach(() => {
  jest.useFakeTimers({
    now: TEST_NOW,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  consoleProblems = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleProblem);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleProblem);
});

afterEach(() => {
  expect(
    consoleProblems.filter(message => !message.startsWith(LIBRARY_NOTICE)),
  ).toEqual([]);
});
