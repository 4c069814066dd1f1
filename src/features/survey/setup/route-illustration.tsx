import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { MAP_PALETTES } from '@/components/map/map-palette';
import { radii, useTheme } from '@/components/ui/theme';
import type { Grade } from '@/modules/model/grade';

const BLOCK_SIZE = 50;
const COLUMN_COUNT = 8;
const ROW_COUNT = 8;
const PARK_BLOCK_INDEXES = [13, 26, 38, 51];

const ROUTE_PARTS: { grade: Grade; path: string }[] = [
  { grade: 'good', path: 'M80 250H150V215M275 150H315' },
  { grade: 'fair', path: 'M150 215V200H195M250 170V150H275' },
  { grade: 'poor', path: 'M195 200H250V170' },
];

/** A drawing of what a coverage survey produces. It takes the height that the screen has left. */
export function RouteIllustration(): ReactElement {
  const { colorScheme, colors, tones } = useTheme();
  const palette = MAP_PALETTES[colorScheme];

  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: palette.road, borderColor: colors.border }]}
    >
      <Svg viewBox="25 25 350 350" preserveAspectRatio="xMidYMid slice" style={styles.drawing}>
        {Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => (
          <Rect
            key={index}
            x={(index % COLUMN_COUNT) * BLOCK_SIZE + 4}
            y={Math.floor(index / COLUMN_COUNT) * BLOCK_SIZE + 4}
            width={BLOCK_SIZE - 8}
            height={BLOCK_SIZE - 8}
            rx={5}
            fill={PARK_BLOCK_INDEXES.includes(index) ? palette.park : palette.land}
          />
        ))}
        {ROUTE_PARTS.map(({ grade, path }) => (
          <Path
            key={grade}
            d={path}
            fill="none"
            stroke={tones[grade].fill}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        <Circle cx={315} cy={150} r={20} fill={tones.accent.tint} />
        <Circle cx={315} cy={150} r={8} fill={tones.accent.fill} stroke="#FFFFFF" strokeWidth={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.card,
    borderWidth: 1,
    flexGrow: 1,
    maxHeight: 440,
    minHeight: 150,
    overflow: 'hidden',
  },
  drawing: { height: '100%', position: 'absolute', width: '100%' },
});
