import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_HEIGHT = 700;

/** True on a small phone and in landscape, where screens shrink or omit large graphics. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_MAX_HEIGHT;
}
