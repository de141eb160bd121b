import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';

import { Dialog } from '../src/ui/dialog';
import { SubmitButton } from '../src/ui/submit-button';

const onClose = jest.fn();

beforeEach(() => jest.useFakeTimers());

const passDoubleTapInterval = () => act(() => jest.advanceTimersByTime(400));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function tapBackdrop() {
  const { props } = screen.getByTestId('sheet-backdrop');
  if (props.onStartShouldSetResponder()) act(() => props.onResponderRelease());
}

function swipeDown(distance, durationMs = 1000) {
  const { props } = screen.getByTestId('sheet-swipe-area');
  const touchHistory = {
    touchBank: [
      { touchActive: true, previousPageY: 0, currentPageY: distance, currentTimeStamp: durationMs },
    ],
    numberActiveTouches: 1,
    indexOfSingleActiveTouch: 0,
    mostRecentTimeStamp: durationMs,
  };
  if (!props.onStartShouldSetResponder({ touchHistory })) return;

  act(() => {
    props.onResponderGrant({ touchHistory });
    props.onResponderMove({ touchHistory });
    props.onResponderRelease({ touchHistory });
  });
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

function openDialog(props) {
  renderDialog(props);
  passDoubleTapInterval();
}

const TAPS = [
  ['the backdrop', tapBackdrop],
  ['the close button', () => pressButton('Close')],
];

describe.each([
  ...TAPS,
  ['a long swipe', () => swipeDown(120)],
  ['a fast swipe', () => swipeDown(30, 20)],
  ["Android's Back", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
])('%s', (_name, requestClose) => {
  test('closes the dialog', () => {
    openDialog();
    requestClose();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('does nothing during a request', () => {
    openDialog({ isPending: true });
    requestClose();

    expect(onClose).not.toHaveBeenCalled();
  });

  test('asks first if there are changes', () => {
    openDialog({ hasChanges: true });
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

test('the backdrop ignores a tap just after the height of the sheet changes', () => {
  openDialog();
  fireEvent(screen.getByTestId('sheet'), 'layout', { nativeEvent: { layout: { height: 200 } } });
  tapBackdrop();

  expect(onClose).not.toHaveBeenCalled();
});

test('with the keyboard open, the backdrop dismisses only the keyboard', () => {
  openDialog();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  tapBackdrop();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test('opening a dialog dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  openDialog();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a short, slow swipe keeps the dialog open', () => {
  openDialog();
  swipeDown(30);

  expect(onClose).not.toHaveBeenCalled();
});

test('Discard closes a dialog that has changes', () => {
  openDialog({ hasChanges: true });
  tapBackdrop();
  passDoubleTapInterval();
  pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Keep editing shows the form again', () => {
  openDialog({ hasChanges: true });
  tapBackdrop();
  expect(screen.queryByText('Save')).toBeNull();
  pressButton('Keep editing');

  expect(screen.getByText('Save')).toBeVisible();
});
