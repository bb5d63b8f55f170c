import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getDay, openCalendar, pressDay} from '~test/calendarActions';
import {advanceTime} from '~test/renderApp';
import {pressButton, pressControl} from '~test/userActions';

const DAY_MS = 24 * 60 * 60 * 1000;

async function swipeGrid({translationX, velocityX = 0, endState = State.END}) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [
      {state: State.BEGAN},
      {state: State.ACTIVE, translationX},
      {state: endState, translationX, velocityX},
    ]),
  );
  await advanceTime(300);
}

test('opens on today, and follows it past midnight', async () => {
  await openCalendar();

  await advanceTime(DAY_MS);

  expect(getDay('16 January')).toBeSelected();
});

test('the arrows cross the end of the year', async () => {
  await openCalendar();

  await pressButton('Previous month');

  expect(
    screen.getByLabelText('December 2026, No payments due'),
  ).toBeOnTheScreen();
  expect(getDay('31 December')).toHaveAccessibleName('Thursday, 31 December');
});

test('a screen reader hears the new month', async () => {
  await openCalendar();

  await pressButton('Next month');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'February 2027',
  );
});

test.each([
  [
    'a swipe to the left opens the next month',
    {translationX: -90},
    '1 February',
  ],
  [
    'a swipe to the right opens the previous month',
    {translationX: 90},
    '1 December',
  ],
  [
    'a short flick changes the month',
    {translationX: -20, velocityX: -800},
    '1 February',
  ],
  ['a short, slow drag keeps the month', {translationX: -30}, '15 January'],
  [
    'a cancelled swipe keeps the month',
    {translationX: -90, endState: State.CANCELLED},
    '15 January',
  ],
])('%s', async (title, swipe, expectedDay) => {
  await openCalendar();

  await swipeGrid(swipe);

  expect(getDay(expectedDay)).toBeSelected();
});

test('no month follows December 2099', async () => {
  await openCalendar({project: {paymentDueDate: '2099-12-31'}});
  await pressDay('26 January');
  await pressButton(/Next: 31 Dec 2099/);

  await swipeGrid({translationX: -90});

  expect(getDay('31 December')).toBeSelected();
  expect(screen.getByRole('button', {name: 'Next month'})).toBeDisabled();
});

test('the month picker shows each month’s payments', async () => {
  await openCalendar({project: {paymentDueDate: '2027-03-31'}});

  await pressButton(/^January 2027/);

  expect(
    screen.getByRole('radio', {name: 'March 2027, ¥110,000'}),
  ).toBeOnTheScreen();
});

test('the month picker opens a month of another year', async () => {
  await openCalendar();
  await pressButton(/^January 2027/);

  await pressButton('Next year');
  await pressControl('radio', 'February 2028');

  expect(getDay('29 February')).toHaveAccessibleName('Tuesday, 29 February');
});

test('Today returns from another month', async () => {
  await openCalendar();
  await pressButton('Next month');

  await pressButton('Today');

  expect(getDay('15 January')).toBeSelected();
});

test('an item opens its project, and Back returns to the same day', async () => {
  await openCalendar({project: {paymentDueDate: '2027-02-26'}});
  await pressButton('Next month');

  await pressButton(/^Payment · ¥110,000/);
  expect(screen.getByRole('heading', {name: 'Brand site'})).toBeOnTheScreen();
  await pressButton('Back');

  expect(getDay('26 February')).toBeSelected();
});
