import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getNativeVideoPlayer } from './native-video-player';

export function DeviceVideoView({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <VideoView
      player={getNativeVideoPlayer()}
      style={style}
      contentFit="cover"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores rounded corners and can be drawn beneath the map.
      surfaceType="textureView"
    />
  );
}
