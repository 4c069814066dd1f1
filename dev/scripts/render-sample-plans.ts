// Renders each sample plan as a transparent PNG, in base64 so that Node and Metro can both import it.
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumPath } from './prerequisites';
import { SAMPLE_PLAN_SIZE, SAMPLE_PLANS, type SamplePlan } from '../sample-data/sample-plans';

const OUTPUT_PATH = 'dev/sample-data/sample-plan-images.json';

function createPlanSvg({ innerWalls, roomLabels }: SamplePlan): string {
  const { width, height } = SAMPLE_PLAN_SIZE;
  const wallPath = innerWalls
    .map(([x1, y1, x2, y2]) => `M${x1 * width} ${y1 * height}L${x2 * width} ${y2 * height}`)
    .join('');
  const labels = roomLabels
    .map(({ name, x, y }) => `<text x="${x * width}" y="${y * height}">${name}</text>`)
    .join('');
  return `<svg width="${width}" height="${height}" display="block">
    <g fill="none" stroke="#273247" stroke-width="14" stroke-linecap="square">
      <rect x="4%" y="4%" width="92%" height="92%" /><path d="${wallPath}" />
    </g>
    <g fill="#273247" font-family="sans-serif" font-size="38" text-anchor="middle">${labels}</g>
  </svg>`;
}

async function renderSamplePlans(): Promise<void> {
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  const page = await browser.newPage({ viewport: SAMPLE_PLAN_SIZE });
  const imagesByKey: Record<string, string> = {};
  for (const [key, plan] of Object.entries(SAMPLE_PLANS)) {
    await page.setContent(`<body style="margin: 0">${createPlanSvg(plan)}</body>`);
    imagesByKey[key] = (await page.screenshot({ omitBackground: true })).toString('base64');
  }
  await browser.close();
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(imagesByKey, null, 2)}\n`);
}

void renderSamplePlans();
