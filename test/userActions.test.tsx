import { DateField } from '../src/components/lists/DateField';
import { SelectRow } from '../src/components/lists/SelectRow';
import { TextField } from '../src/components/lists/TextField';
import { SwitchRow } from '../src/components/lists/ToggleRows';
import { useActionMenu } from '../src/components/overlays/useActionMenu';
import { useDatePicker } from '../src/components/overlays/useDatePicker';
import { useDialog } from '../src/components/overlays/useDialog';
import { Button } from '../src/components/primitives/Button';
import { renderComponent } from './renderComponent';
import { setTimeZone } from './timeZone';
import {
  chooseMenuOption,
  pickDate,
  pickTime,
  pressButton,
  pressDialogButton,
  toggleSwitch,
  typeText,
} from './userActions';

function MenuButton({ onSelect }) {
  const showActionMenu = useActionMenu();
  return (
    <Button label="More" onPress={() => showActionMenu([{ label: 'Edit', onPress: onSelect }])} />
  );
}

function DeleteButton({ onResult }) {
  const { confirm } = useDialog();
  const handlePress = () => confirm({ title: 'Delete?', confirmLabel: 'Delete' }).then(onResult);
  return <Button label="Delete" onPress={handlePress} />;
}

function TimeButton({ onResult }) {
  const picker = useDatePicker();
  const value = { hour: 9, minute: 0 };
  return (
    <Button label="Time" onPress={() => picker.pickTime({ title: 'Time', value }).then(onResult)} />
  );
}

describe('user actions', () => {
  it('does not trigger a disabled button', async () => {
    const handlePress = jest.fn();
    await renderComponent(<Button label="Save" isDisabled onPress={handlePress} />);

    await pressButton('Save');

    expect(handlePress).not.toHaveBeenCalled();
  });

  it('selects an option in a sheet', async () => {
    const handleChange = jest.fn();
    const options = [{ value: 5, label: 'Excellent' }];
    await renderComponent(
      <SelectRow title="Rating" options={options} value={null} onChange={handleChange} />,
    );

    await pressButton(/Rating/);
    await pressButton('Excellent');

    expect(handleChange).toHaveBeenCalledWith(5);
  });

  it('chooses a menu option', async () => {
    const handleSelect = jest.fn();
    await renderComponent(<MenuButton onSelect={handleSelect} />);

    await pressButton('More');
    await chooseMenuOption('Edit');

    expect(handleSelect).toHaveBeenCalledTimes(1);
  });

  it('presses a dialog button that has the name of a button behind the dialog', async () => {
    const handleResult = jest.fn();
    await renderComponent(<DeleteButton onResult={handleResult} />);

    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect(handleResult).toHaveBeenCalledWith(true);
  });

  it('types into a labelled input', async () => {
    const handleChangeText = jest.fn();
    await renderComponent(<TextField label="Title" value="" onChangeText={handleChangeText} />);

    await typeText('Title', 'Kettle');

    expect(handleChangeText).toHaveBeenCalledWith('Kettle');
  });

  it('toggles a switch', async () => {
    const handleChange = jest.fn();
    await renderComponent(<SwitchRow title="Required" value={false} onChange={handleChange} />);

    await toggleSwitch('Required');

    expect(handleChange).toHaveBeenCalledWith(true);
  });

  it.each(['Asia/Seoul', 'America/Los_Angeles'])('picks a local date in %s', async timeZone => {
    setTimeZone(timeZone);
    const handleChange = jest.fn();
    await renderComponent(<DateField label="Expiry" value={null} onChange={handleChange} />);

    await pickDate(/Expiry/, '2027-03-01');

    expect(handleChange).toHaveBeenCalledWith('2027-03-01');
  });

  it('picks a time', async () => {
    const handleResult = jest.fn();
    await renderComponent(<TimeButton onResult={handleResult} />);

    await pickTime('Time', '18:30');

    expect(handleResult).toHaveBeenCalledWith({ hour: 18, minute: 30 });
  });
});
