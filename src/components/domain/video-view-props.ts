import type { StyleProp, ViewStyle } from 'react-native';

/** The view shows whatever the app's one video player plays, so it takes no source. */
export type VideoViewProps = { style: StyleProp<ViewStyle> };
