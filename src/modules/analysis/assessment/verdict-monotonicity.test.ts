import fc from 'fast-check';

import type { SpeedResult } from '@/modules/model/speed-result';
import { buildSpeedResult, buildTransferDetails } from '@dev/sample-data/record-builders';

import { getGuaranteedGrade } from './activity-verdicts';
import { assessSpeedResult } from './speed-assessment';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const GRADE_RANKS = { poor: 0, fair: 1, good: 2 };

const lossRatios = fc.constantFrom(0, 0.005, 0.01, 0.04, 0.15, 0.4);
const speedsMbps = fc.constantFrom(0.8, 2, 10, 100, 500);
const directions = fc.constantFrom('download', 'upload');
const transferDetails = fc
  .record({
    limitedBy: fc.constantFrom(null, 'udpTarget', 'device'),
    loadedLatencyMs: fc.constantFrom(30, 120, 350, 1200),
    udpLossRatio: lossRatios,
    udpHalfRateLossRatio: fc.option(lossRatios),
  })
  .map((details) =>
    buildTransferDetails(
      details.limitedBy === 'device' ? { ...details, loadedLatencyMs: null } : details,
    ),
  );
const results = fc
  .record({
    mode: fc.constantFrom('tcp', 'udp'),
    udpTargetMbps: fc.constantFrom(null, 50),
    downMbps: speedsMbps,
    upMbps: speedsMbps,
    latencyMs: fc.constantFrom(12, 80, 200),
    download: transferDetails,
    upload: transferDetails,
  })
  .map(buildSpeedResult);

/** A missing verdict ranks as the lowest grade that it could have. */
function listGradeRanks(result: SpeedResult) {
  return assessSpeedResult(result).verdicts.map(
    ({ grade, decidingRequirement }) =>
      GRADE_RANKS[grade ?? getGuaranteedGrade(decidingRequirement)],
  );
}

function hasImprovedVerdict(before: SpeedResult, after: SpeedResult) {
  const ranksBefore = listGradeRanks(before);
  return listGradeRanks(after).some((rank, index) => rank > ranksBefore[index]!);
}

describe('no verdict improves', () => {
  it('with more loss', () => {
    fc.assert(
      fc.property(results, directions, lossRatios, (result, direction, addedRatio) => {
        const details = { ...result[direction]! };
        details.udpLossRatio! += addedRatio;
        if (details.udpHalfRateLossRatio !== null) details.udpHalfRateLossRatio += addedRatio;
        // `measureDirection` discards the loaded latency above 25% loss.
        if (details.udpLossRatio! > 0.25) details.loadedLatencyMs = null;
        expect(hasImprovedVerdict(result, { ...result, [direction]: details })).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('when a direction fails', () => {
    fc.assert(
      fc.property(results, directions, (result, direction) => {
        const speedKey = direction === 'download' ? 'downMbps' : 'upMbps';
        const partialResult = { ...result, [direction]: null, [speedKey]: null };
        expect(hasImprovedVerdict(result, partialResult)).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
