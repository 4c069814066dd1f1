import type { ViewCapturer } from '@/modules/device/device-actions';

/** The eight bytes with which every PNG starts. */
const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';

/** Under Jest, a view's ref is a component instance. */
type MockView = { props: { collapsable?: boolean } };

/** Like Android, it finds no view that is unmounted or could have been flattened away. */
export const fakeViewCapturer: ViewCapturer = {
  capturePng: async (viewRef) => {
    const view = viewRef.current as MockView | null;
    if (view?.props.collapsable !== false) {
      throw new Error('viewRef is not a mounted view with collapsable=false');
    }
    return PNG_SIGNATURE_BASE64;
  },
};
