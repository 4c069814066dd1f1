import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { MarkerAppearance } from '@/modules/route/map-view-props';

type MapMarkerIconProps = { appearance: MarkerAppearance; onLayout?: () => void };

export function MapMarkerIcon({ appearance, onLayout }: MapMarkerIconProps): ReactElement {
  const { size, fillColor, borderColor, borderWidth, haloColor, label } = appearance;
  const haloStyle = haloColor !== undefined && { backgroundColor: haloColor, padding: 0.7 * size };
  const bodyStyle = {
    backgroundColor: fillColor,
    borderColor,
    borderWidth,
    height: size,
    minWidth: size,
  };

  return (
    // Android sizes a marker's bitmap by its first native child, so this view must not be flattened.
    <View collapsable={false} onLayout={onLayout} style={[styles.round, haloStyle]}>
      <View style={[styles.round, bodyStyle]}>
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
  round: { alignItems: 'center', borderRadius: 999, justifyContent: 'center' },
  label: { fontSize: 14, paddingHorizontal: 8 },
});
