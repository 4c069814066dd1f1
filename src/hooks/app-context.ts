import { type ComponentType, createContext, useContext } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Services } from '@/modules/app/services';
import type { Stores } from '@/modules/app/stores';
import type { Formatters } from '@/modules/format/formatters';
import type { MapViewProps } from '@/modules/map/map-view-props';

/** The view shows the output of `services.videoPlayer`, so it takes no source. */
export type VideoViewProps = { style: StyleProp<ViewStyle> };

/** The views that need native code. */
export type NativeViews = {
  /** Null in a build without a Google Maps API key. */
  MapView: ComponentType<MapViewProps> | null;
  VideoView: ComponentType<VideoViewProps>;
};

/** The dependencies that an entry point injects. */
export type AppDependencies = { services: Services; stores: Stores; nativeViews: NativeViews };

type AppContextValue = AppDependencies & { formatters: Formatters };

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) throw new Error('AppContext has no provider');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

export function useNativeViews(): NativeViews {
  return useAppContext().nativeViews;
}

/** The formatters for the phone's locale and the user's speed units. */
export function useFormatters(): Formatters {
  return useAppContext().formatters;
}
