import { type ReactElement, useId } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { MapPalette } from '@/modules/map/map-view-props';
import { createSeededRandom } from '@dev/sample-data/seeded-random';
import { BLOCK_SIZE_M } from '@dev/sample-data/street-grid';

const PATTERN_BLOCK_COUNT = 11;
const PATTERN_SIZE_M = PATTERN_BLOCK_COUNT * BLOCK_SIZE_M;
const STREET_WIDTH_M = 10;

/** In screen points. Below this, the pattern is enlarged and shows only every second street. */
const MIN_BLOCK_SIZE = 20;

const SURFACES = ['land', 'park', 'water', 'building'] as const;
type SurfacePaths = Record<(typeof SURFACES)[number], string>;

type Rectangle = { x: number; y: number; width: number; height: number };

function createRoundedPath({ x, y, width, height }: Rectangle, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}` +
    `V${y + height - radius}${arc} ${-radius} ${radius}` +
    `H${x + radius}${arc} ${-radius} ${-radius}V${y + radius}${arc} ${radius} ${-radius}z`
  );
}

function createBuildingsPath(block: Rectangle, getRandom: () => number): string {
  const lotOffsetsM = [7, 39];
  return lotOffsetsM
    .flatMap((offsetX) => lotOffsetsM.map((offsetY) => ({ offsetX, offsetY })))
    .map(({ offsetX, offsetY }) => ({
      x: block.x + offsetX,
      y: block.y + offsetY,
      width: 15 + 10 * getRandom(),
      height: 15 + 10 * getRandom(),
    }))
    .map((building) => createRoundedPath(building, 2))
    .join('');
}

function createSurfacePaths(): SurfacePaths {
  const getRandom = createSeededRandom(7);
  const paths: SurfacePaths = { land: '', park: '', water: '', building: '' };

  for (let blockIndex = 0; blockIndex < PATTERN_BLOCK_COUNT ** 2; blockIndex++) {
    const block = {
      x: (blockIndex % PATTERN_BLOCK_COUNT) * BLOCK_SIZE_M + STREET_WIDTH_M / 2,
      y: Math.floor(blockIndex / PATTERN_BLOCK_COUNT) * BLOCK_SIZE_M + STREET_WIDTH_M / 2,
      width: BLOCK_SIZE_M - STREET_WIDTH_M,
      height: BLOCK_SIZE_M - STREET_WIDTH_M,
    };
    if (getRandom() < 0.12) {
      paths[getRandom() < 0.25 ? 'water' : 'park'] += createRoundedPath(block, 5);
    } else {
      paths.land += createRoundedPath(block, 5);
      paths.building += createBuildingsPath(block, getRandom);
    }
  }
  return paths;
}

const SURFACE_PATHS = createSurfacePaths();

type StreetPatternProps = {
  palette: MapPalette;
  /** Where the grid's origin is, and the area to fill, in the SVG's coordinates. */
  origin: { x: number; y: number };
  area: Rectangle;
  pointsPerMetre: number;
};

export function StreetPattern({
  palette,
  origin,
  area,
  pointsPerMetre,
}: StreetPatternProps): ReactElement {
  const patternId = useId();
  const doublingCount = Math.ceil(Math.log2(MIN_BLOCK_SIZE / (BLOCK_SIZE_M * pointsPerMetre)));
  const patternSize = PATTERN_SIZE_M * pointsPerMetre * 2 ** Math.max(0, doublingCount);

  return (
    <>
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          x={origin.x % patternSize}
          y={origin.y % patternSize}
          width={patternSize}
          height={patternSize}
          viewBox={`0 0 ${PATTERN_SIZE_M} ${PATTERN_SIZE_M}`}
        >
          {SURFACES.map((surface) => (
            <Path key={surface} d={SURFACE_PATHS[surface]} fill={palette[surface]} />
          ))}
        </Pattern>
      </Defs>
      <Rect {...area} fill={palette.road} />
      <Rect {...area} fill={`url(#${patternId})`} />
    </>
  );
}
