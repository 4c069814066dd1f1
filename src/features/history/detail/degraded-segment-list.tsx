import { type ReactElement, useState } from 'react';

import { OUTAGE_CAUSE_LABELS } from '@/components/domain/analysis/monitor-presentation';
import { GRADE_PRESENTATIONS } from '@/components/domain/grade-presentation';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { PagedListCard } from '@/components/ui/paged-list-card';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useFormatters } from '@/hooks/app-context';
import { type DegradedSegment, sortBySeverity } from '@/modules/analysis/outages/degraded-segments';
import type { ReportedSegment } from '@/modules/analysis/outages/outages';
import type { Formatters } from '@/modules/format/formatters';
import type { Grade } from '@/modules/model/grade';

const MIN_SORTABLE_COUNT = 6;

const SORT_OPTIONS = [
  { value: 'severity', label: 'Worst first' },
  { value: 'time', label: 'In order' },
] as const;
type SortKey = (typeof SORT_OPTIONS)[number]['value'];

type DegradedSegmentListProps = {
  segments: readonly ReportedSegment[];
  /** What the heading calls one segment. */
  itemName: 'weak spot' | 'outage';
  /** Returns a line to add to a segment's row. */
  getNote?: (segment: DegradedSegment) => string | null;
  /** Called only for a segment that has a position. */
  onSelect?: (segment: DegradedSegment) => void;
};

function getSegmentName({ kind, lostProbeCount }: DegradedSegment): string {
  if (kind === 'outage') return 'No connection';
  return lostProbeCount > 1 ? 'Slow or patchy' : 'Slow';
}

function describeSegment(formatters: Formatters, segment: ReportedSegment): string {
  const { startTimestamp, durationMs, worstLatencyMs, lostProbeCount, probeCount } = segment;
  const parts = [formatters.formatTime(startTimestamp), formatters.formatDuration(durationMs)];
  if (worstLatencyMs !== null) parts.push(`up to ${formatters.formatLatency(worstLatencyMs).text}`);
  if (segment.kind === 'slow' && lostProbeCount > 0) {
    parts.push(`${formatters.formatPercent(lostProbeCount / probeCount)} no reply`);
  }
  if (segment.cause) parts.push(OUTAGE_CAUSE_LABELS[segment.cause]);
  if (segment.isPositionEstimated) parts.push('position estimated');
  return parts.join(' · ');
}

function GradeTile({ grade }: { grade: Grade }): ReactElement {
  return (
    <IconTile icon={GRADE_PRESENTATIONS[grade].icon} tone={grade === 'none' ? 'poor' : grade} />
  );
}

export function DegradedSegmentList({
  segments,
  itemName,
  getNote,
  onSelect,
}: DegradedSegmentListProps): ReactElement {
  const formatters = useFormatters();
  const [sortKey, setSortKey] = useState<SortKey>('severity');

  if (segments.length === 0) {
    return (
      <ListCard>
        <ListRow
          leading={<GradeTile grade="good" />}
          title="No weak spots"
          subtitle="No stretch of poor or lost connection was found."
        />
      </ListCard>
    );
  }

  const sortedSegments = sortKey === 'time' ? segments : sortBySeverity(segments);

  return (
    <Section title={formatters.formatCount(segments.length, itemName)}>
      {segments.length >= MIN_SORTABLE_COUNT && (
        <SegmentedControl
          label={`Sort ${itemName}s`}
          options={SORT_OPTIONS}
          selectedValue={sortKey}
          onChange={setSortKey}
        />
      )}
      <PagedListCard
        items={sortedSegments}
        renderRow={(segment) => (
          <ListRow
            key={segment.startElapsedMs}
            leading={<GradeTile grade={segment.kind === 'outage' ? 'none' : 'poor'} />}
            title={getSegmentName(segment)}
            value={segment.lengthM ? formatters.formatDistance(segment.lengthM).text : undefined}
            subtitle={[describeSegment(formatters, segment), getNote?.(segment)]
              .filter(Boolean)
              .join('\n')}
            onPress={onSelect && segment.path.length > 0 ? () => onSelect(segment) : undefined}
          />
        )}
      />
    </Section>
  );
}
