import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { pressButton } from '../../../test/userActions';
import { AppError } from '../../domain/errors';
import { Button } from './Button';

describe('Button', () => {
  it('ignores a second press while its handler is pending', async () => {
    const handlePress = jest.fn(() => new Promise(() => {}));
    await renderComponent(<Button label="Export" onPress={handlePress} />);

    await pressButton('Export');
    await pressButton('Export');

    expect(handlePress).toHaveBeenCalledTimes(1);
  });

  it('accepts another press after its handler settles', async () => {
    const handlePress = jest.fn().mockResolvedValue(undefined);
    await renderComponent(<Button label="Export" onPress={handlePress} />);

    await pressButton('Export');
    await pressButton('Export');

    expect(handlePress).toHaveBeenCalledTimes(2);
  });

  it('shows an error dialog when its handler rejects', async () => {
    await renderComponent(
      <Button label="Export" onPress={() => Promise.reject(new AppError('storageFull'))} />,
    );

    await pressButton('Export');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('shows no dialog when its handler is cancelled', async () => {
    await renderComponent(
      <Button label="Export" onPress={() => Promise.reject(new AppError('cancelled'))} />,
    );

    await pressButton('Export');

    expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
  });
});
