import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Dialog } from '../src/ui/dialog';
import { SubmitButton } from '../src/ui/submit-button';

const onClose = jest.fn();

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

const passDoubleTapInterval = () => act(() => jest.advanceTimersByTime(400));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function tapBackdrop() {
  const { props } = screen.getByTestId('sheet-backdrop');
  if (props.onStartShouldSetResponder()) act(() => props.onResponderRelease());
}

function swipeDown(translationY, velocityY = 0) {
  act(() => fireGestureHandler(getByGestureTestId('sheet-swipe'), [{ translationY, velocityY }]));
}

function renderDialog({ isPending = false, hasChanges = false } = {}) {
  render(
    <NavigationContainer>
      <Dialog title="Edit" hasChanges={hasChanges} onClose={onClose}>
        <SubmitButton label="Save" mutation={{ isPending, error: null }} />
      </Dialog>
    </NavigationContainer>,
  );
}

async function openDialog(props) {
  renderDialog(props);
  passDoubleTapInterval();
  // `GestureDetector` applies new props in an immediate.
  await act(() => new Promise(setImmediate));
}

const TAPS = [
  ['the backdrop', tapBackdrop],
  ['the close button', () => pressButton('Close')],
];

describe.each([
  ...TAPS,
  ['a long swipe', () => swipeDown(120)],
  ['a fast swipe', () => swipeDown(30, 1500)],
  ["Android's Back", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
])('%s', (_name, requestClose) => {
  test('closes the dialog', async () => {
    await openDialog();
    requestClose();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('does nothing during a request', async () => {
    await openDialog({ isPending: true });
    requestClose();

    expect(onClose).not.toHaveBeenCalled();
  });

  test('asks first if there are changes', async () => {
    await openDialog({ hasChanges: true });
    requestClose();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});

test.each(TAPS)('%s ignores the second tap of a double tap', (_name, tap) => {
  renderDialog();
  tap();

  expect(onClose).not.toHaveBeenCalled();
});

test('the backdrop ignores a tap just after the height of the sheet changes', async () => {
  await openDialog();
  fireEvent(screen.getByTestId('sheet'), 'layout', { nativeEvent: { layout: { height: 200 } } });
  tapBackdrop();

  expect(onClose).not.toHaveBeenCalled();
});

test('with the keyboard open, the backdrop dismisses only the keyboard', async () => {
  await openDialog();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  tapBackdrop();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test('opening a dialog dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openDialog();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a short, slow swipe keeps the dialog open', async () => {
  await openDialog();
  swipeDown(30);

  expect(onClose).not.toHaveBeenCalled();
});

test('Discard closes a dialog that has changes', async () => {
  await openDialog({ hasChanges: true });
  tapBackdrop();
  passDoubleTapInterval();
  pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Keep editing shows the form again', async () => {
  await openDialog({ hasChanges: true });
  tapBackdrop();
  expect(screen.queryByText('Save')).toBeNull();
  pressButton('Keep editing');

  expect(screen.getByText('Save')).toBeVisible();
});
