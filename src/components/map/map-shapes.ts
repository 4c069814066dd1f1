import type { Theme } from '@/components/ui/theme';
import { fontFamilies } from '@/components/ui/typography';
import type { Formatters } from '@/modules/format/formatters';
import type { MapShape, MarkerAppearance } from '@/modules/map/map-view-props';
import type { MarkerContent, RouteOverlay } from '@/modules/map/route-overlay';
import type { Grade } from '@/modules/model/grade';
import type { FailureReason } from '@/modules/model/speed-result';

const LINE_WIDTH = 6;
const GAP_WIDTH = 3;

const FAILURE_LABELS: Partial<Record<FailureReason, string>> = {
  busy: 'Busy',
  noConnection: 'Offline',
};

/** A worse grade is on top of a better one, and no dot covers a label. */
const GRADE_Z_INDEXES: Record<Grade, number> = { good: 1, fair: 2, poor: 3, none: 4 };
const RESULT_Z_INDEXES = { position: 5, speedSample: 6, stall: 6, degradedSegment: 7, deadZone: 8 };

function getGradeZIndex(grade: Grade | null): number {
  return grade === null ? 0 : GRADE_Z_INDEXES[grade];
}

/** A label is offset so that it does not cover the route. An estimated position has no fill. */
function createLabelAppearance(text: string, color: string, fillColor: string): MarkerAppearance {
  const label = { text, color, fontFamily: fontFamilies.bold };
  return { size: 25, fillColor, borderColor: color, borderWidth: 1.5, tip: 'topLeft', label };
}

function createMarkerAppearance(
  marker: MarkerContent,
  { colors, tones }: Theme,
  { formatSpeed, formatDuration }: Formatters,
): MarkerAppearance {
  switch (marker.kind) {
    case 'sample': {
      const gradeColor = tones[marker.grade ?? 'accent'].fill;
      return marker.isImprecise
        ? { size: 14, fillColor: colors.surface, borderColor: gradeColor, borderWidth: 2.5 }
        : { size: 14, fillColor: gradeColor, borderColor: colors.surface, borderWidth: 1.5 };
    }
    case 'speedSample': {
      if (marker.downMbps !== null) {
        const speedText = formatSpeed(marker.downMbps, marker.isLowerBound).value;
        return marker.isEstimated
          ? createLabelAppearance(speedText, colors.text, colors.surface)
          : createLabelAppearance(speedText, colors.background, colors.text);
      }
      const failureText =
        (marker.failureReason && FAILURE_LABELS[marker.failureReason]) ?? 'Failed';
      return createLabelAppearance(failureText, colors.textSecondary, colors.surface);
    }
    case 'stall': {
      const durationText = formatDuration(marker.durationMs);
      return marker.isEstimated
        ? createLabelAppearance(durationText, tones.poor.text, colors.surface)
        : createLabelAppearance(durationText, colors.onAccent, tones.poor.text);
    }
    case 'degradedSegment':
      return {
        ...createLabelAppearance(marker.isOutage ? 'Ø' : '!', colors.onAccent, tones.poor.text),
        tip: 'bottomRight',
      };
    case 'deadZone': {
      const text = String(marker.zoneNumber);
      const label = { text, color: colors.onAccent, fontFamily: fontFamilies.bold };
      return {
        size: 30,
        fillColor: tones.poor.fill,
        borderColor: colors.surface,
        borderWidth: 2,
        label,
      };
    }
    case 'position': {
      const { fill: fillColor, tint: haloColor } = tones.accent;
      return { size: 20, fillColor, borderColor: '#FFFFFF', borderWidth: 3, haloColor };
    }
  }
}

function createShape(overlay: RouteOverlay, theme: Theme, formatters: Formatters): MapShape {
  const { id } = overlay;
  switch (overlay.kind) {
    case 'line':
    case 'estimatedLine':
    case 'gap': {
      const isDashed = overlay.kind !== 'line';
      const ungradedTone = overlay.kind === 'gap' ? 'none' : 'accent';
      return {
        kind: 'polyline',
        id,
        zIndex: getGradeZIndex(overlay.grade),
        path: overlay.path,
        color: theme.tones[overlay.grade ?? ungradedTone].fill,
        width: isDashed ? GAP_WIDTH : LINE_WIDTH,
        isDashed,
      };
    }
    case 'sample':
    case 'speedSample':
    case 'stall':
    case 'degradedSegment':
    case 'deadZone':
    case 'position':
      return {
        kind: 'marker',
        id,
        zIndex:
          overlay.kind === 'sample'
            ? getGradeZIndex(overlay.grade)
            : RESULT_Z_INDEXES[overlay.kind],
        coordinates: overlay.coordinates,
        appearance: createMarkerAppearance(overlay, theme, formatters),
      };
  }
}

/** Returns a function that styles an overlay, and returns the same shape for the same overlay. */
export function createShapeCache(
  theme: Theme,
  formatters: Formatters,
): (overlay: RouteOverlay) => MapShape {
  const shapesByOverlay = new WeakMap<RouteOverlay, MapShape>();
  return (overlay) => {
    const shape = shapesByOverlay.get(overlay) ?? createShape(overlay, theme, formatters);
    shapesByOverlay.set(overlay, shape);
    return shape;
  };
}
