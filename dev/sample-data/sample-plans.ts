import type { PlanPosition } from '@/modules/model/site';

export const SAMPLE_PLAN_SIZE = { width: 1200, height: 1160 };

/** Coordinates are fractions of the plan's width and height. */
export type SamplePlan = {
  name: string;
  routerPosition: PlanPosition | null;
  innerWalls: [x1: number, y1: number, x2: number, y2: number][];
  roomLabels: { name: string; x: number; y: number }[];
};

/** After a change, run `npx tsx dev/scripts/render-sample-plans.ts`. */
export const SAMPLE_PLANS = {
  ground: {
    name: 'Ground floor',
    routerPosition: { x: 0.1, y: 0.3 },
    innerWalls: [
      [0.57, 0.04, 0.57, 0.23],
      [0.57, 0.36, 0.57, 0.51],
      [0.57, 0.51, 0.96, 0.51],
      [0.62, 0.51, 0.62, 0.57],
      [0.04, 0.61, 0.23, 0.61],
      [0.33, 0.61, 0.33, 0.96],
      [0.33, 0.68, 0.4, 0.68],
      [0.51, 0.68, 0.62, 0.68],
      [0.62, 0.68, 0.62, 0.96],
    ],
    roomLabels: [
      { name: 'Living room', x: 0.29, y: 0.11 },
      { name: 'Kitchen', x: 0.77, y: 0.11 },
      { name: 'Bedroom', x: 0.18, y: 0.68 },
      { name: 'Bath', x: 0.475, y: 0.75 },
      { name: 'Office', x: 0.79, y: 0.58 },
    ],
  },
  upper: {
    name: 'Upper floor',
    routerPosition: null,
    innerWalls: [
      [0.52, 0.04, 0.52, 0.44],
      [0.04, 0.44, 0.34, 0.44],
      [0.45, 0.44, 0.59, 0.44],
      [0.7, 0.44, 0.96, 0.44],
      [0.04, 0.62, 0.22, 0.62],
      [0.33, 0.62, 0.47, 0.62],
      [0.58, 0.62, 0.96, 0.62],
      [0.4, 0.62, 0.4, 0.96],
    ],
    roomLabels: [
      { name: 'Main bedroom', x: 0.28, y: 0.11 },
      { name: 'Guest room', x: 0.74, y: 0.11 },
      { name: 'Landing', x: 0.17, y: 0.54 },
      { name: 'Shower', x: 0.22, y: 0.7 },
      { name: 'Studio', x: 0.68, y: 0.7 },
    ],
  },
} satisfies Record<string, SamplePlan>;
