import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { pressButton } from '../../../test/userActions';
import { PhotoCarousel } from './PhotoCarousel';

const photos = ['first', 'second'].map(id => ({ id, width: 400, height: 300, createdAt: 0 }));

describe('PhotoCarousel', () => {
  it('shows the position among several photos', async () => {
    await renderComponent(<PhotoCarousel photos={photos} />);

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  it('opens the pressed photo in the viewer', async () => {
    await renderComponent(<PhotoCarousel photos={photos} />);

    await pressButton('Photo 1 of 2');

    expect(screen.getByRole('adjustable')).toHaveAccessibleName('Photo 1 of 2');
  });
});
