import type { ReactElement } from 'react';

import { LocalNetworkNote } from '@/components/domain/analysis/speed-assessment-card';
import { VerdictRow } from '@/components/domain/analysis/verdict-row';
import { Card } from '@/components/ui/card';
import type { ActivityVerdict } from '@/modules/analysis/assessment/activity-verdicts';

type VerdictListProps = { verdicts: readonly ActivityVerdict[]; isLocalServer: boolean };

export function VerdictList({ verdicts, isLocalServer }: VerdictListProps): ReactElement {
  return (
    <Card>
      {isLocalServer && <LocalNetworkNote />}
      {verdicts.map((verdict) => (
        <VerdictRow key={verdict.activity} verdict={verdict} />
      ))}
    </Card>
  );
}
