import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActivityVerdict } from '@/modules/analysis/activity-verdicts';
import type { LatencyPhase, SpeedAssessment } from '@/modules/analysis/speed-assessment';

import { Card } from '../card';
import { useFormatters } from '../formatters-context';
import { Chevron } from '../list-row';
import { Text } from '../text';
import { sizes, spacing } from '../theme';
import { Touchable } from '../touchable';
import { ACTIVITY_PRESENTATIONS } from './activity-presentation';
import { describeDiagnosis } from './diagnosis-presentation';
import { getVerdictLabel, VerdictRow } from './verdict-row';
import { VerdictSheet } from './verdict-sheet';

const DELAY_HEADLINES: Record<LatencyPhase, string> = {
  idle: 'Slow to respond',
  download: 'Slower to respond while downloading',
  upload: 'Slower to respond while uploading',
};

function getHeadline({ delayedPhase, isFast }: SpeedAssessment): string {
  if (delayedPhase === null) return 'What this connection is good for';
  const headline = DELAY_HEADLINES[delayedPhase];
  return isFast ? `Fast, but ${headline.toLowerCase()}` : headline;
}

/** The diagnosis of a speed result, and a verdict for each activity that opens its explanation. */
export function SpeedAssessmentCard({ assessment }: { assessment: SpeedAssessment }): ReactElement {
  const formatters = useFormatters();
  const [selectedVerdict, setSelectedVerdict] = useState<ActivityVerdict | null>(null);
  const { diagnosis, verdicts } = assessment;

  return (
    <Card title={getHeadline(assessment)} style={styles.card}>
      {diagnosis && <Text color="secondary">{describeDiagnosis(formatters, diagnosis)}</Text>}
      <View>
        {verdicts.map((verdict) => (
          <Touchable
            key={verdict.activity}
            aria-label={`${ACTIVITY_PRESENTATIONS[verdict.activity].label}: ${getVerdictLabel(verdict.grade)}`}
            accessibilityHint="Explains this verdict"
            onPress={() => setSelectedVerdict(verdict)}
            style={styles.verdictButton}
          >
            <VerdictRow verdict={verdict} />
            <Chevron />
          </Touchable>
        ))}
      </View>
      {selectedVerdict && (
        <VerdictSheet verdict={selectedVerdict} onClose={() => setSelectedVerdict(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, paddingBottom: spacing.small },
  verdictButton: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.tiny,
    marginRight: -spacing.tiny,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.tiny,
  },
});
