import { AppState, Platform } from 'react-native';
import {
  createNativeError,
  nativeModules,
} from '../../../../dev/testing/nativeModules';
import { createCloudDrive } from '../createCloudDrive';

const { KithmapCloudDrive: drive, RNDocumentPicker: picker } = nativeModules;
const TREE_URI = 'content://drive/tree/primary%3ACase%20files';
const cloudDrive = createCloudDrive();

describe('selectDirectory', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('stores the picked tree URI undecoded', async () => {
    picker.pickDirectory.mockResolvedValue({
      uri: TREE_URI,
      bookmarkStatus: 'success',
    });
    expect(await cloudDrive.selectDirectory()).toBe(true);
    expect(drive.setDirectory).toHaveBeenCalledWith(TREE_URI);
  });

  test('resolves false if the user cancels', async () => {
    picker.pickDirectory.mockRejectedValue(
      createNativeError('OPERATION_CANCELED'),
    );
    expect(await cloudDrive.selectDirectory()).toBe(false);
  });

  test('refuses a directory whose permission was not persisted', async () => {
    picker.pickDirectory.mockResolvedValue({
      uri: TREE_URI,
      bookmarkStatus: 'error',
      bookmarkError: 'No persistable permission grants found',
    });
    await expect(cloudDrive.selectDirectory()).rejects.toThrow('not persisted');
    expect(drive.setDirectory).not.toHaveBeenCalled();
  });
});

describe('onChanged', () => {
  beforeEach(() => {
    jest
      .mocked(AppState.addEventListener)
      .mockReturnValue({ remove: jest.fn() });
  });

  test('reports native changes until it is unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = cloudDrive.onChanged(listener);
    drive.onChanged.emit();
    unsubscribe();
    drive.onChanged.emit();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a return to the foreground', () => {
    const listener = jest.fn();
    const unsubscribe = cloudDrive.onChanged(listener);
    const [[, onAppStateChange]] = jest.mocked(AppState.addEventListener).mock
      .calls;
    onAppStateChange('background');
    onAppStateChange('active');
    unsubscribe();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
