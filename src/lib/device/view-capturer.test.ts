import { NativeModules } from 'react-native';

import { deviceViewCapturer } from './view-capturer';

// The library's JavaScript runs for real, over a mock of its native module.
jest.mock('react-native-view-shot', () => {
  jest.requireActual('react-native').NativeModules.RNViewShot = { captureRef: jest.fn() };
  return jest.requireActual('react-native-view-shot');
});

const VIEW_TAG = 42;
const nativeCaptureRef = NativeModules.RNViewShot.captureRef;

describe('deviceViewCapturer', () => {
  it('asks the native module for a base64 PNG of the view', async () => {
    await deviceViewCapturer.capturePng({ current: VIEW_TAG });
    expect(nativeCaptureRef).toHaveBeenCalledWith(
      42,
      expect.objectContaining({ format: 'png', result: 'base64' }),
    );
  });

  it('resolves to the encoded image', async () => {
    nativeCaptureRef.mockResolvedValueOnce('iVBORw0KGgo=');
    await expect(deviceViewCapturer.capturePng({ current: VIEW_TAG })).resolves.toBe(
      'iVBORw0KGgo=',
    );
  });

  it('rejects when the native module cannot capture the view', async () => {
    nativeCaptureRef.mockRejectedValueOnce(new Error('No view found with reactTag: 42'));
    await expect(deviceViewCapturer.capturePng({ current: VIEW_TAG })).rejects.toThrow(
      'No view found',
    );
  });
});
