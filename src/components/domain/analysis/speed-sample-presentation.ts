import type { Formatters } from '@/modules/format/formatters';
import type { SurveySummary } from '@/modules/model/survey-summary';

/** Says how failed and refused samples enter a drive's medians. Null when it has neither. */
export function describeIncompleteSpeedSamples(
  { formatCount }: Formatters,
  { failedSpeedSampleCount: failedCount, refusedSpeedSampleCount: refusedCount }: SurveySummary,
): string | null {
  const sentences: string[] = [];
  if (failedCount)
    sentences.push(`Counts ${formatCount(failedCount, 'sample')} without a connection as 0.`);
  if (refusedCount)
    sentences.push(
      `Leaves out ${formatCount(refusedCount, 'sample')} that the server refused or didn’t finish.`,
    );
  return sentences.length === 0 ? null : sentences.join(' ');
}
