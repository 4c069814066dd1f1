import { type ComponentType, createContext, useContext } from 'react';

import type { MapViewProps } from '@/modules/map/map-view-props';

import type { VideoViewProps } from './video-view-props';

/** The views that need native code. An entry point provides them. */
export type NativeViews = {
  /** Null in a build without a Google Maps API key. */
  MapView: ComponentType<MapViewProps> | null;
  VideoView: ComponentType<VideoViewProps>;
};

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const nativeViews = useContext(NativeViewsContext);
  if (nativeViews === null) throw new Error('NativeViewsContext has no provider');
  return nativeViews;
}
