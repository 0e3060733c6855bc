import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { pressButton, typeText } from '../../../test/userActions';
import { MultiOptionSheet, OptionSheet } from './OptionSheet';

const sheetProps = {
  title: 'Category',
  options: [
    { value: 'books', label: 'Books' },
    { value: 'cafes', label: 'Cafés' },
  ],
  onClose: jest.fn(),
};

describe('OptionSheet', () => {
  it('reports the pressed option', async () => {
    const handleSelect = jest.fn();
    await renderComponent(<OptionSheet {...sheetProps} onSelect={handleSelect} />);

    await pressButton('Books');

    expect(handleSelect.mock.calls).toEqual([['books']]);
  });

  it('calls onClose after Cancel', async () => {
    const handleClose = jest.fn();
    await renderComponent(
      <OptionSheet {...sheetProps} onSelect={jest.fn()} onClose={handleClose} />,
    );

    await pressButton('Cancel');

    expect(handleClose).toHaveBeenCalledTimes(1);
  });

  it('filters options regardless of case and accents', async () => {
    await renderComponent(<OptionSheet {...sheetProps} isSearchable onSelect={jest.fn()} />);

    await typeText('Search', 'CAFE');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Cafés');
  });
});

describe('MultiOptionSheet', () => {
  it('reports the toggled selection on Done', async () => {
    const handleDone = jest.fn();
    await renderComponent(
      <MultiOptionSheet {...sheetProps} values={['books']} onDone={handleDone} />,
    );

    await pressButton('Books');
    await pressButton('Cafés');
    await pressButton('Done');

    expect(handleDone).toHaveBeenCalledWith(['cafes']);
  });
});
