import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { MarkerAppearance } from '@/modules/map/map-view-props';

const ANCHORS = {
  // iOS ignores an anchor of exactly (0, 0), which equals the native prop's default.
  topLeft: { x: 0.01, y: 0.01 },
  center: { x: 0.5, y: 0.5 },
  bottomRight: { x: 1, y: 1 },
};

const TIP_STYLES = {
  topLeft: { borderTopLeftRadius: 1 },
  bottomRight: { borderBottomRightRadius: 1 },
};

/** Returns the point of the icon that is on the position, as fractions of the icon's size. */
export function getMarkerAnchor({ tip }: MarkerAppearance): { x: number; y: number } {
  return ANCHORS[tip ?? 'center'];
}

type MapMarkerIconProps = { appearance: MarkerAppearance; onLayout?: () => void };

export function MapMarkerIcon({ appearance, onLayout }: MapMarkerIconProps): ReactElement {
  const { size, fillColor, borderColor, borderWidth, haloColor, tip, label } = appearance;
  const haloStyle = haloColor !== undefined && {
    backgroundColor: haloColor,
    borderRadius: 2 * size,
    padding: 0.7 * size,
  };
  const bodyStyle = {
    backgroundColor: fillColor,
    borderColor,
    borderRadius: size / 2,
    borderWidth,
    height: size,
    minWidth: size,
  };

  return (
    // Android sizes a marker's bitmap by its first native child, so this view must not be flattened.
    <View collapsable={false} onLayout={onLayout} style={haloStyle}>
      <View style={[styles.body, bodyStyle, tip && TIP_STYLES[tip]]}>
        {label && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.label, { color: label.color, fontFamily: label.fontFamily }]}
          >
            {label.text}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 14, paddingHorizontal: 8 },
});
