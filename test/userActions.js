/** What a user does in a screen test. Each action waits for animations and database writes to finish. */
import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './renderApp';

const SETTLE_DURATION_MS = 300;

/** Returns the strings rendered outside a Text. A phone reports each as an error, and the test renderer does not. */
function findBareStrings(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(findBareStrings);
}

/** Presses the control with `role` and accessible `name`, a string or a RegExp. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime(0);
  await advanceTime(SETTLE_DURATION_MS);
  expect(findBareStrings(screen.toJSON())).toEqual([]);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

// Testing Library does not recognize Android's switch by role, so both functions query by label.
export async function setSwitch(name, value) {
  fireEvent(await screen.findByLabelText(name), 'valueChange', value);
  await advanceTime(SETTLE_DURATION_MS);
}

export function isSwitchOn(name) {
  const {on, value} = screen.getByLabelText(name).props;
  return on ?? value;
}

/** Enters `value`, 'YYYY-MM-DD' or 'HH:mm', in the open picker and confirms it. */
export async function confirmPicker(value) {
  await fillField('Picker value', value);
  await pressButton('Done');
}
