import { screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { createTestContext } from '../../../test/createTestContext';
import { renderComponent } from '../../../test/renderComponent';
import { Input } from './Input';

it.each([
  ['next', '다음'],
  [undefined, '완료'],
])("translates a number pad's return key of type %s", async (returnKeyType, expectedLabel) => {
  const context = await createTestContext({ locale: { languageCodes: ['ko'] } });

  await renderComponent(<Input label="가격" returnKeyType={returnKeyType} />, context);

  expect(screen.getByLabelText('가격')).toHaveProp('inputAccessoryViewButtonLabel', expectedLabel);
});

if (Platform.OS === 'android') {
  it('requests the focus of an autoFocus input after mounting', async () => {
    await renderComponent(<Input label="Name" autoFocus />);

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });
}
