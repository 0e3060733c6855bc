import { ImageManipulator } from 'expo-image-manipulator';

import { photoResizer } from './photoResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width, height) {
  let size = { width, height };
  const release = jest.fn();
  const saveAsync = jest.fn(async ({ format }) => ({ uri: `file:///cache/1.${format}`, ...size }));
  const renderAsync = jest.fn(async () => ({ ...size, saveAsync, release }));
  ImageManipulator.manipulate.mockReturnValue({
    resize(targetSize) {
      size = targetSize;
    },
    renderAsync,
    release,
  });
  return { release, renderAsync, saveAsync };
}

it.each([
  [4000, 3000, 480, 360],
  [3000, 4000, 360, 480],
  [300, 200, 300, 200],
  [9000, 2, 480, 1],
])('scales %i x %i to %i x %i', async (sourceWidth, sourceHeight, width, height) => {
  mockSourceImage(sourceWidth, sourceHeight);

  expect(await photoResizer.resizePhoto('/tmp/a.png', 480)).toMatchObject({ width, height });
});

it('returns the path of a JPEG', async () => {
  mockSourceImage(300, 200);

  expect(await photoResizer.resizePhoto('/tmp/a.png', 480)).toMatchObject({
    path: '/cache/1.jpeg',
  });
});

it('rejects a file that cannot be decoded', async () => {
  mockSourceImage(0, 0).renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

  await expect(photoResizer.resizePhoto('/tmp/a.png', 480)).rejects.toThrow(
    'Loading bitmap failed',
  );
});

it('releases the context and both images after a failed write', async () => {
  const { release, saveAsync } = mockSourceImage(4000, 3000);
  saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(photoResizer.resizePhoto('/tmp/a.png', 480)).rejects.toThrow('ENOSPC');
  expect(release).toHaveBeenCalledTimes(3);
});
