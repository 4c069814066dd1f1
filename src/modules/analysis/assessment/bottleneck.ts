import { gradeRequirement, type Requirement } from './activity-verdicts';
import { type ConnectionMeasurements, getMetricKind } from './connection-measurements';

/** Two tests from one position rarely differ by this factor. */
const MIN_IMPROVEMENT_FACTOR = 1.5;

export type Bottleneck = {
  location: 'wifi' | 'connection' | 'both' | 'unknown';
  original: Requirement;
  /** The same requirement beside the router; null when its metric was omitted there. */
  reference: Requirement | null;
};

function getLocation(original: Requirement, reference: Requirement): Bottleneck['location'] {
  if (original.value === null || reference.value === null) return 'unknown';
  const improvementFactor =
    getMetricKind(original.metric) === 'speed'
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
  const reference = gradeRequirement(original, referenceMeasurements);
  return {
    location: reference === null ? 'unknown' : getLocation(original, reference),
    original,
    reference,
  };
}
