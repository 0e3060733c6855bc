import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { runAndFlush } from '../../../test/timers';
import { AppError } from '../../domain/errors';
import { ReorderableList } from './ReorderableList';
import { Row } from './Row';

function renderList(onReorder) {
  return renderComponent(
    <ReorderableList
      items={['Price', 'Shop']}
      getKey={String}
      getLabel={String}
      renderRow={(title, handle) => <Row title={title} control={handle} />}
      onReorder={onReorder}
    />,
  );
}

function moveRowUp(title) {
  const handle = screen.getByLabelText(`Reorder ${title}`);
  return runAndFlush(() =>
    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
  );
}

describe('ReorderableList', () => {
  it('moves a row with an accessibility action', async () => {
    const handleReorder = jest.fn();
    await renderList(handleReorder);

    await moveRowUp('Shop');

    expect(handleReorder).toHaveBeenCalledWith(['Shop', 'Price'], { from: 1, to: 0 });
  });

  it('reverts the order when saving it fails', async () => {
    await renderList(() => Promise.reject(new AppError('storageFull')));

    await moveRowUp('Shop');

    expect(screen.getAllByLabelText(/^Reorder/)[0]).toHaveAccessibleName('Reorder Price');
  });
});
