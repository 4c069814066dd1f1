import { captureRef } from 'react-native-view-shot';

import type { ViewCapturer } from '@/modules/device/device-actions';

export const deviceViewCapturer: ViewCapturer = {
  // The default result is a temporary file, which Android may put on external storage.
  capturePng: (viewRef) => captureRef(viewRef, { format: 'png', result: 'base64' }),
};
