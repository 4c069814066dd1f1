import type { NativeViews } from '@/hooks/app-context';

import { FakeVideoView } from './fake-video-view';
import { SvgMapView } from './map/svg-map-view';

export const FAKE_NATIVE_VIEWS: NativeViews = { MapView: SvgMapView, VideoView: FakeVideoView };
