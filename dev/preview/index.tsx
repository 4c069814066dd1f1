// The page at `/` is the dev panel. It embeds the page at `/?phone`, which is the app alone, so the
// app's window has the size of a phone.
import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { SelfTestModal } from '@dev/device/self-test/self-test-modal';
import { FAKE_NATIVE_VIEWS } from '@dev/stand-ins/fake-native-views';
import { emulateNativeResourceTiming } from '@dev/stand-ins/native-resource-timing';

import { createPreviewPhone } from './preview-phone';
import { Workbench } from './workbench';

async function startPhone(): Promise<void> {
  emulateNativeResourceTiming();
  const phone = await createPreviewPhone();
  window.previewPhone = phone;
  window.parent.postMessage('phoneStarted');
  registerRootComponent(() => (
    <>
      <App {...phone} nativeViews={FAKE_NATIVE_VIEWS} />
      <SelfTestModal store={phone.selfTestStore} />
    </>
  ));
}

if (new URLSearchParams(window.location.search).has('phone')) void startPhone();
else registerRootComponent(Workbench);
