import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Router from 'lucide-react-native/icons/router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeDiagnosis } from '@/components/domain/analysis/diagnosis-presentation';
import { GradeBadge } from '@/components/domain/badge';
import { GRADE_PRESENTATIONS } from '@/components/domain/grade-presentation';
import { METRIC_EXPLANATIONS } from '@/components/domain/metric-explanations';
import type { LoadedTest } from '@/components/domain/test-loader';
import { Card } from '@/components/ui/card';
import { ExplainedFigure } from '@/components/ui/explained-figure';
import { MetricRow, MetricValue } from '@/components/ui/metric';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useIsCompactHeight } from '@/components/ui/use-is-compact-height';
import { useFormatters } from '@/hooks/app-context';
import { type DelayCause, diagnoseRoom } from '@/modules/analysis/assessment/diagnosis';
import { assessSurvey } from '@/modules/analysis/assessment/survey-assessment';
import { formatReplyLatency } from '@/modules/format/reply-latency';
import type { Grade } from '@/modules/model/grade';
import type { RoomSummary } from '@/modules/model/survey-summary';
import type { RoomSurvey } from '@/modules/model/test-record';

import { DegradedSegmentList } from './degraded-segment-list';
import { RoomVerdict } from './room-verdict';
import { SpotCard } from './spot-card';
import { SurveyLatencyCard, SurveySummaryCard } from './survey-cards';
import { EmbeddedMap, useTestMap } from './test-map';

const CAUSE_PRESENTATIONS: Record<DelayCause, { title: string; icon: LucideIcon }> = {
  wifi: { title: 'Wi-Fi is the weak link here', icon: Router },
  beyondRouter: { title: 'Your Wi-Fi responds quickly here', icon: Globe },
  both: { title: 'Wi-Fi is part of the delay here', icon: Router },
};

function RoomDiagnosisNotice({ test }: { test: RoomSurvey }): ReactElement | null {
  const formatters = useFormatters();
  const diagnosis = diagnoseRoom(test);
  // Round trips locate a delay only, and would read as the cause of low speed.
  const { finding } = assessSurvey(test);
  if (diagnosis === null || finding === 'lowDownload' || finding === 'lowUpload') return null;
  return (
    <Notice
      {...CAUSE_PRESENTATIONS[diagnosis.cause]}
      tone="accent"
      message={describeDiagnosis(formatters, diagnosis, 'internet')}
    />
  );
}

type GradeWindowMetricProps = {
  label: string;
  explanation: string;
  grade: Grade | null;
  latencyMs: number | null;
};

function GradeWindowMetric({
  label,
  explanation,
  grade,
  latencyMs,
}: GradeWindowMetricProps): ReactElement | null {
  const latency = formatReplyLatency(useFormatters(), latencyMs);
  const numberVariant = useIsCompactHeight() ? 'metricSmall' : 'title';
  if (grade === null) return null;

  return (
    <ExplainedFigure
      label={label}
      valueText={`${GRADE_PRESENTATIONS[grade].label}, ${latency.text}`}
      explanation={explanation}
      style={styles.metric}
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <View style={styles.value}>
        <MetricValue quantity={latency} variant={latencyMs === null ? 'button' : numberVariant} />
      </View>
      <GradeBadge grade={grade} />
    </ExplainedFigure>
  );
}

function GradeWindowsCard({ room }: { room: RoomSummary }): ReactElement | null {
  if (room.bestGrade === null) return null;
  return (
    <Card>
      <MetricRow>
        <GradeWindowMetric
          label="Best"
          explanation={METRIC_EXPLANATIONS.bestLatency}
          grade={room.bestGrade}
          latencyMs={room.bestLatencyMs}
        />
        <GradeWindowMetric
          label="Last"
          explanation={METRIC_EXPLANATIONS.lastLatency}
          grade={room.lastGrade}
          latencyMs={room.lastLatencyMs}
        />
        <GradeWindowMetric
          label="Worst"
          explanation={METRIC_EXPLANATIONS.worstLatency}
          grade={room.worstGrade}
          latencyMs={room.worstLatencyMs}
        />
      </MetricRow>
    </Card>
  );
}

export function RoomDetail({ test }: LoadedTest<RoomSurvey>): ReactElement {
  const { mapProps, degradedSegments, selection } = useTestMap(test);
  return (
    <>
      <RoomVerdict test={test} />
      <GradeWindowsCard room={test.roomSummary} />
      <RoomDiagnosisNotice test={test} />
      <SpotCard test={test} />
      <SurveySummaryCard test={test} />
      {degradedSegments.length > 0 && (
        <DegradedSegmentList segments={degradedSegments} itemName="outage" />
      )}
      <SurveyLatencyCard test={test} selection={selection} />
      <EmbeddedMap testId={test.id} mapProps={mapProps} />
    </>
  );
}

const styles = StyleSheet.create({
  metric: { alignItems: 'flex-start', flexGrow: 1 },
  value: { flexGrow: 1, justifyContent: 'center', marginBottom: spacing.tiny },
});
