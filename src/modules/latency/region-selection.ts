import { type ProbeDependencies, sendProbe, warmUpRegion } from './probe';
import { PROBE_REGIONS } from './probe-service';

/** Takes the lower of two probes, since one can be lost or queue behind another region's handshake. */
async function measureRegionLatencyMs(
  dependencies: ProbeDependencies,
  region: string,
): Promise<number> {
  await warmUpRegion(dependencies, region);
  const firstResult = await sendProbe(dependencies, region);
  const secondResult = await sendProbe(dependencies, region);
  return Math.min(firstResult.latencyMs ?? Infinity, secondResult.latencyMs ?? Infinity);
}

/** Resolves to null when no region replies. */
export async function selectFastestRegion(dependencies: ProbeDependencies): Promise<string | null> {
  const latenciesMs = await Promise.all(
    PROBE_REGIONS.map((region) => measureRegionLatencyMs(dependencies, region)),
  );
  const lowestLatencyMs = Math.min(...latenciesMs);
  if (lowestLatencyMs === Infinity) return null;
  return PROBE_REGIONS[latenciesMs.indexOf(lowestLatencyMs)] ?? null;
}
