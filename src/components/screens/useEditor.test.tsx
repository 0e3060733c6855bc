import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { createTestContext } from '../../../test/createTestContext';
import { renderRoot } from '../../../test/renderRoot';
import { pressButton, pressDialogButton, typeText } from '../../../test/userActions';
import { AppError } from '../../domain/errors';
import { AppProviders } from '../../features/startup/components/AppProviders';
import { AppNavigator } from '../../navigation/AppNavigator';
import { TextField } from '../lists/TextField';
import { useSnackbar } from '../overlays/useSnackbar';
import { useTask } from '../overlays/useTask';
import { Button } from '../primitives/Button';
import { EditorHeader } from './EditorHeader';
import { FormScreen } from './FormScreen';
import { useEditor } from './useEditor';

function ListScreen({ navigation }) {
  return <Button label="Open editor" onPress={() => navigation.navigate('ItemEditor')} />;
}

async function openEditor(saveName = jest.fn()) {
  function EditorScreen() {
    const [name, setName] = useState('');
    const editor = useEditor(name !== '');
    const runTask = useTask();
    const showSnackbar = useSnackbar();

    async function handleSave() {
      await saveName(name, runTask);
      showSnackbar('Saved');
      editor.close();
    }

    return (
      <FormScreen submitCount={editor.submitCount}>
        <EditorHeader editor={editor} title="New item" onSave={handleSave} />
        <TextField label="Name" value={name} onChangeText={setName} />
      </FormScreen>
    );
  }

  const context = await createTestContext();
  await renderRoot(context.services, services => (
    <AppProviders services={services}>
      <AppNavigator routes={{ Home: ListScreen, ItemEditor: EditorScreen }} />
    </AppProviders>
  ));
  await pressButton('Open editor');
}

describe('an editor screen', () => {
  it('closes without a prompt when nothing has changed', async () => {
    await openEditor();

    await pressButton('Cancel');

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });

  it('keeps the input when discarding is declined', async () => {
    await openEditor();
    await typeText('Name', 'Kettle');

    await pressButton('Cancel');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kettle');
  });

  it('asks again after discarding was declined', async () => {
    await openEditor();
    await typeText('Name', 'Kettle');
    await pressButton('Cancel');
    await pressDialogButton('Keep editing');

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes when discarding is confirmed', async () => {
    await openEditor();
    await typeText('Name', 'Kettle');

    await pressButton('Cancel');
    await pressDialogButton('Discard');

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });

  it('saves the latest input', async () => {
    const saveName = jest.fn();
    await openEditor(saveName);
    await typeText('Name', 'Kettle');

    await pressButton('Save');

    expect(saveName).toHaveBeenCalledWith('Kettle', expect.any(Function));
  });

  it('closes without a prompt right after a task has saved', async () => {
    await openEditor(
      jest.fn((_name, runTask) =>
        runTask({ label: 'Saving' }, () => new Promise(resolve => setTimeout(resolve, 100))),
      ),
    );
    await typeText('Name', 'Kettle');

    await pressButton('Save');

    expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('shows its snackbar on the screen below after closing', async () => {
    await openEditor();

    await pressButton('Save');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('saves once after two presses', async () => {
    const saveName = jest.fn(() => new Promise(() => {}));
    await openEditor(saveName);

    await pressButton('Save');
    await pressButton('Save');

    expect(saveName).toHaveBeenCalledTimes(1);
  });

  it('keeps the input after a failed save', async () => {
    await openEditor(jest.fn().mockRejectedValue(new AppError('storageFull')));
    await typeText('Name', 'Kettle');

    await pressButton('Save');
    await pressDialogButton('OK');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kettle');
  });
});
