import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { fileSystem } from './fileSystem';
import { photoPicker } from './photoPicker';

jest.mock('./fileSystem', () => ({
  fileSystem: { cacheDirectory: '/cache', listDirectory: jest.fn(), remove: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  fileSystem.listDirectory.mockResolvedValue([]);
  launchImageLibrary.mockResolvedValue({ didCancel: true });
});

it('returns the decoded path of a camera photo', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///tmp/a%20b.jpg' }] });

  expect(await photoPicker.pickPhotos('camera', 10)).toEqual(['/tmp/a b.jpg']);
});

it('requests at most maxCount re-encoded photos', async () => {
  await photoPicker.pickPhotos('library', 3);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    quality: 0.9,
    maxWidth: 2560,
    maxHeight: 2560,
    selectionLimit: 3,
  });
});

it('truncates a selection that exceeds maxCount', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }],
  });

  expect(await photoPicker.pickPhotos('library', 1)).toEqual(['/a.jpg']);
});

it('opens no picker for a maxCount of 0', async () => {
  await photoPicker.pickPhotos('library', 0);

  expect(launchImageLibrary).not.toHaveBeenCalled();
});

it('returns no paths on cancellation', async () => {
  expect(await photoPicker.pickPhotos('library', 10)).toEqual([]);
});

it.each([
  ['camera_unavailable', 'cameraUnavailable'],
  ['permission', 'photoAccessDenied'],
  ['others', 'photoUnreadable'],
])('rejects errorCode %s as %s', async (errorCode, expectedCode) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(photoPicker.pickPhotos('camera', 1)).rejects.toMatchObject({ code: expectedCode });
});

it('removes only the unreported copies of this selection', async () => {
  const earlierPhoto = { name: 'rn_image_picker_lib_temp_earlier.jpg' };
  const pickedPhoto = { name: 'rn_image_picker_lib_temp_picked.jpg' };
  const unreportedCopy = { name: 'rn_image_picker_lib_temp_copy.jpg' };
  fileSystem.listDirectory
    .mockResolvedValueOnce([earlierPhoto])
    .mockResolvedValueOnce([earlierPhoto, pickedPhoto, unreportedCopy, { name: 'export.pdf' }]);
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: `file:///cache/${pickedPhoto.name}` }] });

  await photoPicker.pickPhotos('library', 1);

  expect(fileSystem.remove.mock.calls).toEqual([['/cache/rn_image_picker_lib_temp_copy.jpg']]);
});
