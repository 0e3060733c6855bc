import { screen } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import { advanceTimers } from '../../../test/timers';
import {
  chooseMenuOption,
  pressButton,
  pressDialogButton,
  typeText,
} from '../../../test/userActions';
import { Button } from '../primitives/Button';
import { useActionMenu } from './useActionMenu';
import { useDialog } from './useDialog';
import { useSnackbar } from './useSnackbar';
import { useTask } from './useTask';

/** Calls `open` with the value of `useOverlay`, and returns a mock that receives its result. */
async function openOverlay(useOverlay, open) {
  const handleResult = jest.fn();
  function OpenButton() {
    const overlay = useOverlay();
    return <Button label="Open" onPress={async () => handleResult(await open(overlay))} />;
  }
  await renderComponent(<OpenButton />);
  await pressButton('Open');
  return handleResult;
}

describe('useDialog', () => {
  const confirmOptions = { title: 'Delete 3 items?', confirmLabel: 'Delete' };
  const promptOptions = {
    title: 'Enter the password',
    label: 'Password',
    confirmLabel: 'Unlock',
    validate: async text => (text === 'secret' ? undefined : 'Incorrect password'),
  };

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a confirmation after %s with %s', async (label, expectedResult) => {
    const handleResult = await openOverlay(useDialog, dialog => dialog.confirm(confirmOptions));

    await pressDialogButton(label);

    expect(handleResult).toHaveBeenCalledWith(expectedResult);
  });

  it('confirms a duplicated request only once', async () => {
    const handleResult = await openOverlay(useDialog, dialog =>
      Promise.all([dialog.confirm(confirmOptions), dialog.confirm(confirmOptions)]),
    );

    await pressDialogButton('Delete');

    expect(handleResult).toHaveBeenCalledWith([true, false]);
  });

  it('shows a queued dialog after the first one closes', async () => {
    await openOverlay(useDialog, dialog =>
      Promise.all([dialog.alert({ title: 'First' }), dialog.alert({ title: 'Second' })]),
    );

    await pressDialogButton('OK');

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('keeps a prompt open with the message of a failed validation', async () => {
    await openOverlay(useDialog, dialog => dialog.prompt(promptOptions));

    await typeText('Password', 'guess');
    await pressDialogButton('Unlock');

    expect(screen.getByText('Incorrect password')).toBeOnTheScreen();
  });

  it('resolves a prompt with valid text', async () => {
    const handleResult = await openOverlay(useDialog, dialog => dialog.prompt(promptOptions));

    await typeText('Password', 'secret');
    await pressDialogButton('Unlock');

    expect(handleResult).toHaveBeenCalledWith('secret');
  });
});

describe('useActionMenu', () => {
  const shareAction = { label: 'Share', onPress: jest.fn() };

  it('calls the chosen action', async () => {
    const handleDuplicate = jest.fn();
    await openOverlay(useActionMenu, showActionMenu =>
      showActionMenu([
        { label: 'Share', onPress: jest.fn() },
        { label: 'Duplicate', onPress: handleDuplicate },
      ]),
    );

    await chooseMenuOption('Duplicate');

    expect(handleDuplicate).toHaveBeenCalledTimes(1);
  });

  it('ignores the second request of a double tap', async () => {
    await openOverlay(useActionMenu, showActionMenu => {
      showActionMenu([shareAction]);
      showActionMenu([{ label: 'Duplicate', onPress: jest.fn() }]);
    });

    expect(screen.getByText('Share')).toBeOnTheScreen();
  });

  if (Platform.OS === 'ios') {
    it('opens after a menu that never called back', async () => {
      await openOverlay(useActionMenu, showActionMenu => showActionMenu([shareAction]));
      await chooseMenuOption('Cancel');
      ActionSheetIOS.showActionSheetWithOptions.mockImplementationOnce(() => undefined);
      await pressButton('Open');

      await pressButton('Open');

      expect(screen.getByText('Share')).toBeOnTheScreen();
    });
  } else {
    it('keeps the padding before a label without an icon', async () => {
      await openOverlay(useActionMenu, showActionMenu => showActionMenu([shareAction]));

      expect(screen.getByText('Share')).toHaveStyle({ marginLeft: 0 });
    });
  }
});

describe('useSnackbar', () => {
  it('keeps a snackbar that the previous action raised', async () => {
    await openOverlay(useSnackbar, showSnackbar =>
      showSnackbar('Deleted', { label: 'Undo', onPress: () => showSnackbar('Restored') }),
    );

    await pressButton('Undo');

    expect(screen.getByText('Restored')).toBeOnTheScreen();
  });

  it('hides a message after 4 seconds', async () => {
    await openOverlay(useSnackbar, showSnackbar => showSnackbar('Saved'));
    const message = screen.getByText('Saved');

    await advanceTimers(4000);

    expect(message).not.toBeOnTheScreen();
  });
});

describe('useTask', () => {
  function runUntilAborted(runTask) {
    return runTask({ label: 'Exporting', isCancellable: true }, ({ signal, onProgress }) => {
      onProgress({ completedCount: 420, totalCount: 1200 });
      return new Promise(resolve => signal.addEventListener('abort', () => resolve('aborted')));
    });
  }

  it('shows the reported progress', async () => {
    await openOverlay(useTask, runUntilAborted);

    expect(screen.getByText('420 of 1,200')).toBeOnTheScreen();
  });

  it('aborts the signal on Cancel', async () => {
    const handleResult = await openOverlay(useTask, runUntilAborted);

    await pressButton('Cancel');

    expect(handleResult).toHaveBeenCalledWith('aborted');
  });
});
