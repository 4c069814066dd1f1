import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useFormatters } from '@/hooks/app-context';
import { ACTIVITY_THRESHOLDS } from '@/modules/analysis/assessment/activity-thresholds';
import type { ActivityVerdict, Requirement } from '@/modules/analysis/assessment/activity-verdicts';
import { getMetricKind } from '@/modules/analysis/assessment/connection-measurements';
import type { Formatters } from '@/modules/format/formatters';

import { GradeBadge } from '../badge';
import { getGradeStyle } from '../grade-presentation';
import { ACTIVITY_PRESENTATIONS } from './activity-presentation';
import {
  describeGoodLimit,
  describeValue,
  formatMeasurement,
  METRIC_PRESENTATIONS,
} from './metric-presentation';
import { getVerdictLabel } from './verdict-row';

function describeDecidingRequirement(formatters: Formatters, requirement: Requirement): string {
  const { metric, value, grade, isDeviceLimited } = requirement;
  const { subject } = METRIC_PRESENTATIONS[metric];
  const isMeasuredSpeed = value !== null && getMetricKind(metric) === 'speed';
  const isMissing = grade === null && !isMeasuredSpeed;
  if (isMissing && isDeviceLimited) {
    return `This phone couldn’t move data fast enough to keep the connection busy, so ${subject.toLowerCase()} couldn’t be measured. That isn’t a fault of the connection.`;
  }
  if (isMissing) return `${describeValue(formatters, requirement)} in this test.`;

  const measurement = formatMeasurement(formatters, metric, requirement);
  if (grade === null) {
    const cause = isDeviceLimited
      ? 'this phone couldn’t move data any faster'
      : 'the test didn’t reach the connection’s limit';
    return `${subject} was ${measurement}, but ${cause}.`;
  }
  if (grade === 'good') return `Everything measured is good. ${subject} has the least to spare.`;
  return `${subject} holds it back: it was ${measurement}, but should be ${describeGoodLimit(formatters, requirement)}.`;
}

function RequirementRow({ requirement }: { requirement: Requirement }): ReactElement {
  const formatters = useFormatters();
  const { metric, value, grade } = requirement;
  const measurement =
    value === null ? 'Not measured' : formatMeasurement(formatters, metric, requirement);
  return (
    <ListRow
      title={METRIC_PRESENTATIONS[metric].label}
      value={measurement}
      subtitle={`Good is ${describeGoodLimit(formatters, requirement)}`}
      trailing={grade && <GradeBadge grade={grade} />}
    />
  );
}

function isLossOmitted({ activity, requirements }: ActivityVerdict): boolean {
  const isLossRequired = ACTIVITY_THRESHOLDS[activity].some(({ metric }) => metric === 'loss');
  return isLossRequired && !requirements.some(({ metric }) => metric === 'loss');
}

type VerdictSheetProps = { verdict: ActivityVerdict; onClose: () => void };

/** Names the requirement that decided `verdict`, and lists the others. */
export function VerdictSheet({ verdict, onClose }: VerdictSheetProps): ReactElement {
  const { activity, grade, decidingRequirement, requirements } = verdict;
  const { label, expectations } = ACTIVITY_PRESENTATIONS[activity];
  const message = describeDecidingRequirement(useFormatters(), decidingRequirement);

  return (
    <Sheet title={label} onClose={onClose}>
      {grade === null ? (
        <Notice icon={Info} tone="none" title={getVerdictLabel(grade)} message={message} />
      ) : (
        <Notice {...getGradeStyle(grade)} title={expectations[grade]} message={message} />
      )}
      <ListCard>
        {requirements.map((requirement) => (
          <RequirementRow key={requirement.metric} requirement={requirement} />
        ))}
        {isLossOmitted(verdict) && (
          <ListRow title="Loss" value="Not measured" subtitle="A UDP test measures it" />
        )}
      </ListCard>
    </Sheet>
  );
}
