// The values that the formatters print. Verdicts grade these, so a figure never contradicts its grade.

export function getSpeedDigitCount(mbps: number): number {
  return mbps < 1 ? 2 : 3;
}

export function roundSpeedMbps(mbps: number): number {
  return Number(mbps.toPrecision(getSpeedDigitCount(mbps)));
}

export function roundLatencyMs(latencyMs: number): number {
  return Number(latencyMs.toFixed(latencyMs < 10 ? 1 : 0));
}

export function roundRatio(ratio: number): number {
  return Number((ratio * 100).toFixed(ratio < 0.01 ? 1 : 0)) / 100;
}
