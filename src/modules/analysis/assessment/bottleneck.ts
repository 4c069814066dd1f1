import { type Requirement, selectWeakerRequirement } from './activity-verdicts';
import { concludeConnection } from './connection-conclusion';
import { type ConnectionMeasurements, getMetricKind } from './connection-measurements';

/** Two tests from one position rarely differ by this factor. */
export const MIN_IMPROVEMENT_FACTOR = 1.5;

export type Bottleneck = {
  location: 'wifi' | 'connection' | 'both' | 'unknown';
  original: Requirement;
  /** The weakest requirement on the same metric beside the router; null when omitted there. */
  reference: Requirement | null;
};

function getLocation(original: Requirement, reference: Requirement): Bottleneck['location'] {
  if (original.value === null || reference.value === null) return 'unknown';
  const isSpeed = getMetricKind(original.metric) === 'speed';
  if (reference.isLowerBound && !isSpeed) return 'unknown';
  const improvementFactor = isSpeed
    ? reference.value / original.value
    : original.value / reference.value;
  if (improvementFactor >= MIN_IMPROVEMENT_FACTOR)
    return reference.grade === 'poor' ? 'both' : 'wifi';
  return reference.grade === null || reference.grade === 'good' ? 'unknown' : 'connection';
}

/** Compares the unmet requirement `original` with the same metric measured beside the router. */
export function locateBottleneck(
  original: Requirement,
  referenceMeasurements: ConnectionMeasurements,
): Bottleneck {
  const requirements = concludeConnection(referenceMeasurements)
    .verdicts.flatMap((verdict) => verdict.requirements)
    .filter(({ metric }) => metric === original.metric);
  if (requirements.length === 0) return { location: 'unknown', original, reference: null };
  const reference = requirements.reduce(selectWeakerRequirement);
  return { location: getLocation(original, reference), original, reference };
}
