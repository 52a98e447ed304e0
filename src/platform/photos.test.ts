import type * as ImagePicker from 'expo-image-picker';

import { photos } from './photos';
import {
  Directory,
  listFileUris,
  resetFileSystem,
  seedFile,
} from './test-support/memory-file-system';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('./test-support/memory-file-system'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'photo-1' }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_URI = 'file:///cache/ImagePicker/picked.jpg';
const ENCODED_URI = 'file:///cache/ImageManipulator/encoded.jpg';
const ENCODED_BYTES = [1, 2, 3];
const PICKER_RESULT = { canceled: false, assets: [{ uri: PICKED_URI }] };

const picker = jest.requireMock<Record<keyof typeof ImagePicker, jest.Mock>>('expo-image-picker');
const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };

function stubRenderedImage(size: { width: number; height: number }) {
  mockContext.renderAsync.mockResolvedValue({
    ...size,
    release: jest.fn(),
    async saveAsync() {
      seedFile(ENCODED_URI, ENCODED_BYTES);
      return { uri: ENCODED_URI };
    },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  seedFile(PICKED_URI, [9, 9]);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  picker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  mockContext.resize.mockReturnThis();
  stubRenderedImage({ width: 800, height: 600 });
});

describe('pickPhoto', () => {
  it.each(['camera', 'gallery'] as const)('stores the re-encoded %s image', async (source) => {
    const result = await photos.pickPhoto(source);

    expect(result).toEqual({ status: 'saved', fileName: 'photo-1.jpg' });
    expect(await photos.readPhoto('photo-1.jpg')).toEqual(Uint8Array.from(ENCODED_BYTES));
  });

  it.each([
    { width: 4000, height: 3000, expected: { width: 1600 } },
    { width: 3000, height: 4000, expected: { height: 1600 } },
    { width: 900, height: 1601, expected: { height: 1600 } },
  ])('limits only the longer side of a $width x $height image', async ({ expected, ...size }) => {
    stubRenderedImage(size);

    await photos.pickPhoto('gallery');

    expect(mockContext.resize.mock.calls).toEqual([[expected]]);
  });

  it('does not upscale a small image', async () => {
    stubRenderedImage({ width: 640, height: 480 });

    await photos.pickPhoto('gallery');

    expect(mockContext.resize).not.toHaveBeenCalled();
  });

  it('leaves no cached copy after saving', async () => {
    await photos.pickPhoto('gallery');

    expect(listFileUris()).toEqual(['file:///document/photos/photo-1.jpg']);
  });

  it('leaves no cached copy when the image cannot be decoded', async () => {
    mockContext.renderAsync.mockRejectedValue(new Error('Could not load the image'));

    await expect(photos.pickPhoto('gallery')).rejects.toThrow('Could not load the image');

    expect(listFileUris()).toEqual([]);
  });

  it('reports a cancelled picker', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photos.pickPhoto('gallery')).toEqual({ status: 'cancelled' });
  });

  it('reports a denied camera permission without opening the camera', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photos.pickPhoto('camera')).toEqual({ status: 'denied' });
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports the denied storage permission that the camera needs on Android 7 to 9', async () => {
    picker.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error('User rejected permissions'), {
        code: 'ERR_USER_REJECTED_PERMISSIONS',
      }),
    );

    expect(await photos.pickPhoto('camera')).toEqual({ status: 'denied' });
  });

  it('rejects when the camera fails for another reason', async () => {
    picker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

    await expect(photos.pickPhoto('camera')).rejects.toThrow('Camera not available');
  });
});

describe('recoverPendingPhoto', () => {
  it('saves the pending image', async () => {
    picker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

    expect(await photos.recoverPendingPhoto()).toBe('photo-1.jpg');
    expect(listFileUris()).toEqual(['file:///document/photos/photo-1.jpg']);
  });

  it.each([null, { canceled: true, assets: null }, { code: 'ERR_FAILED', message: 'Failed' }])(
    'returns null for the pending result %j',
    async (pendingResult) => {
      picker.getPendingResultAsync.mockResolvedValue(pendingResult);

      expect(await photos.recoverPendingPhoto()).toBeNull();
    },
  );
});

describe('stored photos', () => {
  it('lists a written photo with its size', async () => {
    await photos.writePhoto('restored.jpg', Uint8Array.of(1, 2));

    expect(await photos.listPhotos()).toEqual([{ fileName: 'restored.jpg', sizeBytes: 2 }]);
  });

  it('has no URI or bytes for a deleted photo', async () => {
    await photos.writePhoto('restored.jpg', Uint8Array.of(1));

    await photos.deletePhoto('restored.jpg');

    expect(await photos.getPhotoUri('restored.jpg')).toBeNull();
    expect(await photos.readPhoto('restored.jpg')).toBeNull();
  });

  it('ignores the deletion of a missing photo', async () => {
    await expect(photos.deletePhoto('missing.jpg')).resolves.toBeUndefined();
  });

  it('rejects a fileName that contains a path', async () => {
    await expect(photos.writePhoto('../photo.jpg', Uint8Array.of(1))).rejects.toThrow(
      'invalid_string',
    );
  });

  it('deletes all photos and cached copies but keeps the photo directory', async () => {
    seedFile('file:///document/photos/first.jpg');
    seedFile(ENCODED_URI);

    await photos.deleteAllPhotos();

    expect(listFileUris()).toEqual([]);
    expect(new Directory('file:///document/photos').exists).toBe(true);
  });
});
