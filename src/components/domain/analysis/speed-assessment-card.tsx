import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chevron } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/app-context';
import type { ActivityVerdict } from '@/modules/analysis/assessment/activity-verdicts';
import type { ServerScope } from '@/modules/analysis/assessment/server-scope';
import {
  assessSpeedResult,
  type LatencyPhase,
} from '@/modules/analysis/assessment/speed-assessment';
import type { SpeedResult } from '@/modules/model/speed-result';

import { ACTIVITY_PRESENTATIONS } from './activity-presentation';
import { describeDiagnosis } from './diagnosis-presentation';
import { getVerdictLabel, VerdictRow } from './verdict-row';
import { VerdictSheet } from './verdict-sheet';

const CARD_TITLES: Record<ServerScope, string> = {
  internet: 'What this connection is good for',
  local: 'What your local network is good for',
};

const DELAY_SENTENCES: Record<LatencyPhase, string> = {
  idle: 'It was slow to respond.',
  download: 'It was slower to respond while downloading.',
  upload: 'It was slower to respond while uploading.',
};

function isPreventedByDevice({ grade, decidingRequirement }: ActivityVerdict): boolean {
  return grade === null && decidingRequirement.isDeviceLimited;
}

/** Accompanies the verdicts of a test against a server on the local network. */
export function LocalNetworkNote(): ReactElement {
  return (
    <Text color="secondary">
      These verdicts describe your local network only, not the internet.
    </Text>
  );
}

type VerdictsCardProps = {
  verdicts: readonly ActivityVerdict[];
  serverScope: ServerScope;
  children?: ReactNode;
};

/** A verdict for each activity, which opens its explanation. `children` follow the verdicts. */
export function VerdictsCard({ verdicts, serverScope, children }: VerdictsCardProps): ReactElement {
  const [selectedVerdict, setSelectedVerdict] = useState<ActivityVerdict | null>(null);

  return (
    <Card title={CARD_TITLES[serverScope]} style={styles.card}>
      {serverScope === 'local' && <LocalNetworkNote />}
      {verdicts.some(isPreventedByDevice) && (
        <Text color="secondary">
          Some verdicts are missing because this phone couldn’t keep up with the connection.
        </Text>
      )}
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
      {children}
      {selectedVerdict && (
        <VerdictSheet verdict={selectedVerdict} onClose={() => setSelectedVerdict(null)} />
      )}
    </Card>
  );
}

/** The verdicts of a speed result, and its diagnosis. */
export function SpeedAssessmentCard({ result }: { result: SpeedResult }): ReactElement {
  const formatters = useFormatters();
  const { delayedPhase, diagnosis, problem, serverScope, verdicts } = assessSpeedResult(result);
  // Round trips locate a delay only, and would read as the cause of low speed or loss.
  const isDelayMainIssue = problem === null || problem.kind === 'delay';

  return (
    <VerdictsCard verdicts={verdicts} serverScope={serverScope}>
      {isDelayMainIssue && delayedPhase && diagnosis && (
        <Text color="secondary">{`${DELAY_SENTENCES[delayedPhase]} ${describeDiagnosis(formatters, diagnosis, serverScope)}`}</Text>
      )}
    </VerdictsCard>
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
