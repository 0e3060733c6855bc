import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Modal, Platform, StyleSheet } from 'react-native';
import LibraryDialog from 'react-native-dialog';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'styled-components/native';

import { lightTheme } from '../../../theme/themes';
import { Dialog } from './Dialog';

const FADE_DURATION_MS = 350;
const DISMISSAL_TIMEOUT_MS = 500;

const deleteButton = { label: 'Delete', variant: 'destructive', onPress: jest.fn() };
const cancelButton = { label: 'Cancel', variant: 'cancel', onPress: jest.fn() };
const moveButton = { label: 'Move', variant: 'default', onPress: jest.fn() };
const passwordInput = {
  label: 'Password',
  value: '',
  isSecure: true,
  onChangeText: jest.fn(),
  onSubmit: jest.fn(),
};
const onHidden = jest.fn();
const onRequestClose = jest.fn();

function TestDialog(props) {
  return (
    <ThemeProvider theme={lightTheme}>
      <Dialog
        isVisible
        title="Delete 3 items?"
        message="This cannot be undone."
        buttons={[deleteButton, cancelButton]}
        onHidden={onHidden}
        onRequestClose={onRequestClose}
        {...props}
      />
    </ThemeProvider>
  );
}

function mockKeyboardHeight(height) {
  useKeyboardState.mockImplementation(selector => selector({ isVisible: height > 0, height }));
}

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

function advanceTime(milliseconds) {
  act(() => jest.advanceTimersByTime(milliseconds));
}

function openDialog(props = {}) {
  render(<TestDialog {...props} />);
  advanceTime(FADE_DURATION_MS);
}

function closeDialog() {
  screen.rerender(<TestDialog isVisible={false} />);
  advanceTime(FADE_DURATION_MS);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  mockKeyboardHeight(0);
  setFontScale(1);
});

it('shows the title and message', () => {
  openDialog();

  expect(screen.getByRole('header', { name: 'Delete 3 items?' })).toBeOnTheScreen();
  expect(screen.getByText('This cannot be undone.')).toBeOnTheScreen();
});

it('reports a button press', () => {
  openDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(deleteButton.onPress).toHaveBeenCalledTimes(1);
});

it('disables the buttons while it fades out', () => {
  openDialog();

  screen.rerender(<TestDialog isVisible={false} />);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('puts Cancel first in a row of 2 buttons', () => {
  openDialog();

  expect(screen.getAllByRole('button')[0]).toHaveTextContent('Cancel');
});

it('puts Cancel last in a stack of 3 buttons', () => {
  openDialog({ buttons: [cancelButton, moveButton, deleteButton] });

  expect(screen.getAllByRole('button')[2]).toHaveTextContent('Cancel');
});

it('stacks 2 buttons at 200% text size', () => {
  setFontScale(2);

  openDialog();

  expect(screen.getAllByRole('button')[1]).toHaveTextContent('Cancel');
});

it('reports the back button', () => {
  openDialog();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onRequestClose).toHaveBeenCalledTimes(1);
});

it('reports typed text', () => {
  openDialog({ input: passwordInput });

  fireEvent.changeText(screen.getByLabelText('Password'), '비밀');

  expect(passwordInput.onChangeText).toHaveBeenCalledWith('비밀');
});

it('masks a secure input', () => {
  openDialog({ input: passwordInput });

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

it('shows the error of the input', () => {
  openDialog({ input: { ...passwordInput, errorMessage: 'Incorrect password' } });

  expect(screen.getByRole('alert')).toHaveTextContent('Incorrect password');
});

it('adds a margin for the keyboard only on Android', () => {
  mockKeyboardHeight(280);

  openDialog({ input: passwordInput });

  const { contentStyle } = screen.UNSAFE_getByType(LibraryDialog.Container).props;
  expect(StyleSheet.flatten(contentStyle).marginBottom).toBe(
    Platform.select({ ios: 0, android: 280 }),
  );
});

it('does not call onHidden for a dialog that was never shown', () => {
  openDialog({ isVisible: false });

  advanceTime(DISMISSAL_TIMEOUT_MS);

  expect(onHidden).not.toHaveBeenCalled();
});

it('calls onHidden once even without a native dismissal event', () => {
  openDialog();

  closeDialog();
  advanceTime(DISMISSAL_TIMEOUT_MS);

  expect(onHidden).toHaveBeenCalledTimes(1);
});

it('shows a dialog that is reopened during the fade-out', () => {
  openDialog();
  screen.rerender(<TestDialog isVisible={false} />);

  screen.rerender(<TestDialog title="Empty Trash?" />);
  advanceTime(FADE_DURATION_MS);
  advanceTime(DISMISSAL_TIMEOUT_MS);

  expect(screen.getByText('Empty Trash?')).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  it('presents again after a refused presentation', () => {
    const presentModal = jest.spyOn(Modal.prototype, 'componentDidMount');
    presentModal.mockImplementationOnce(() => undefined);
    openDialog();

    advanceTime(1500);

    expect(presentModal).toHaveBeenCalledTimes(2);
  });

  it('does not call onHidden before the native dismissal', () => {
    openDialog();

    closeDialog();

    expect(onHidden).not.toHaveBeenCalled();
  });

  it.each([0, DISMISSAL_TIMEOUT_MS])(
    'has called onHidden once %i ms after the native dismissal',
    delay => {
      openDialog();
      closeDialog();

      act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
      advanceTime(delay);

      expect(onHidden).toHaveBeenCalledTimes(1);
    },
  );
}
