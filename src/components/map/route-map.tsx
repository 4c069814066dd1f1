import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Pill } from '@/components/ui/pill';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { radii, sizes, spacing, useTheme } from '@/components/ui/theme';
import { useFormatters, useNativeViews } from '@/hooks/app-context';
import type { MapPadding } from '@/modules/map/map-view-props';

import { MAP_PALETTES } from './map-palette';
import { MapPlaceholder } from './map-placeholder';
import { createShapeCache } from './map-shapes';
import { type MapContent, useMapViewport } from './use-map-viewport';

const PITCH_OPTIONS = [
  { value: 0, label: '2D' },
  { value: 50, label: '3D' },
];
const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.small;

/** Google Maps reports no tile error, so tiles that take longer than this count as unavailable. */
const TILE_TIMEOUT_MS = 12_000;

/** For a map between a header and a footer, which already keep it inside the safe area. */
export const NO_VERTICAL_INSETS = { top: 0, bottom: 0 };

export type RouteMapProps = MapContent & {
  /** What the map shows, for screen readers. */
  summary: string;
  /** Leaves the map blank while its route is being built. */
  isLoading?: boolean;
  /** An embedded map is a card that takes no gestures, so the page around it scrolls. */
  layout: 'embedded' | 'fullScreen';
  /** Controls at the top left of a full-screen map. */
  header?: ReactNode;
  /** Pills at the bottom left. */
  status?: ReactNode;
  /** Replaces the safe-area insets on the edges where a full-screen map meets a panel. */
  insets?: Partial<MapPadding>;
  onExpand?: () => void;
};

function useTileStatus(isMapMounted: boolean): { hasTimedOut: boolean; onTilesLoad: () => void } {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timedOut'>('loading');
  useEffect(() => {
    if (!isMapMounted || status !== 'loading') return;
    const timeoutId = setTimeout(() => setStatus('timedOut'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isMapMounted, status]);
  return { hasTimedOut: status === 'timedOut', onTilesLoad: () => setStatus('loaded') };
}

export function RouteMap(props: RouteMapProps): ReactElement {
  const { overlays, camera, isMovedByUser, ...viewport } = useMapViewport(props);
  const { MapView } = useNativeViews();
  const theme = useTheme();
  const formatters = useFormatters();
  const safeAreaInsets = useSafeAreaInsets();
  const [pitchDegrees, setPitchDegrees] = useState(0);
  const getShape = useMemo(() => createShapeCache(theme, formatters), [theme, formatters]);
  const isMapMounted = MapView !== null && camera !== null;
  const { hasTimedOut, onTilesLoad } = useTileStatus(isMapMounted);

  const isEmbedded = props.layout === 'embedded';
  const palette = MAP_PALETTES[theme.colorScheme];
  const insets = isEmbedded ? NO_PADDING : { ...safeAreaInsets, ...props.insets };
  const padding = isEmbedded ? NO_PADDING : { ...insets, top: insets.top + HEADER_HEIGHT };

  function reportSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) viewport.onResize(layout);
  }

  const pitchControl = isMapMounted && (
    <SegmentedControl
      label="Map view"
      fitsContent
      options={PITCH_OPTIONS}
      selectedValue={pitchDegrees}
      onChange={setPitchDegrees}
    />
  );
  const expandButton = isMapMounted && props.onExpand && (
    <IconButton icon={Maximize2} label="Expand map" hasSurface onPress={props.onExpand} />
  );
  const recenterButton = isMovedByUser && (
    <IconButton icon={LocateFixed} label="Recentre" hasSurface onPress={viewport.onRecenter} />
  );

  return (
    <View style={[isEmbedded ? styles.card : styles.fill, { backgroundColor: palette.land }]}>
      {isMapMounted && (
        <View
          accessible
          role="img"
          aria-label={props.summary}
          style={[StyleSheet.absoluteFill, isEmbedded && styles.inert]}
        >
          <MapView
            shapes={overlays.map(getShape)}
            palette={palette}
            camera={camera}
            isCameraControlled={viewport.isCameraControlled}
            pitchDegrees={pitchDegrees}
            padding={padding}
            onGestureStart={viewport.onGestureStart}
            onCameraIdle={viewport.onCameraIdle}
            onTilesLoad={onTilesLoad}
          />
        </View>
      )}
      <View onLayout={reportSize} style={[styles.layer, padding]}>
        {MapView === null && (
          <MapPlaceholder
            icon={MapIcon}
            title="Map unavailable"
            message="Your route and results are still recorded."
          />
        )}
        {MapView !== null && camera === null && !props.isLoading && (
          <MapPlaceholder
            icon={MapPin}
            title="No position yet"
            message="Your route appears as soon as the phone knows where it is."
          />
        )}
      </View>
      <View style={[styles.layer, insets, isEmbedded ? styles.cardControls : styles.controls]}>
        <View style={styles.topRow}>
          <View style={styles.group}>{props.header}</View>
          {isEmbedded ? expandButton : pitchControl}
        </View>
        <View style={styles.bottomRow}>
          <View style={[styles.group, styles.status]}>
            {props.status}
            {hasTimedOut && <Pill icon={MapIcon} label="Map unavailable" />}
          </View>
          {isEmbedded ? pitchControl : recenterButton}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, height: 220, overflow: 'hidden' },
  fill: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  layer: { justifyContent: 'space-between', pointerEvents: 'box-none', position: 'absolute' },
  cardControls: { padding: spacing.small },
  controls: { paddingHorizontal: spacing.large, paddingVertical: spacing.small },
  topRow: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  bottomRow: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  group: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  // Google's logo is in this corner, and its terms do not allow covering it.
  status: { marginBottom: 24 },
});
