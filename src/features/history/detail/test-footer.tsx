import type { ReactElement } from 'react';

import { ReportButton } from '@/components/domain/report-button';
import { ButtonRow } from '@/components/ui/button';
import type { ReportSubject } from '@/hooks/use-app-navigation';
import { hasResult } from '@/modules/analysis/comparison/comparable-tests';
import type { Test } from '@/modules/model/test-record';

import { RepeatSurveyButton } from './repeat-survey-button';
import { RoomFooter } from './room-footer';
import { TrendsButton } from './trends-button';

/** Not a component, because `Screen` must know whether there is a footer. */
export function renderTestFooter(test: Test): ReactElement | null {
  const subject: ReportSubject = { kind: 'test', testId: test.id };
  switch (test.type) {
    case 'speed':
      return null;
    case 'room':
      return <RoomFooter test={test} />;
    case 'coverage':
    case 'drive':
      return hasResult(test) ? <ReportButton variant="secondary" subject={subject} /> : null;
    case 'monitor':
      return (
        <ButtonRow>
          <TrendsButton test={test} />
          {hasResult(test) && <ReportButton subject={subject} />}
        </ButtonRow>
      );
    case 'floorPlan':
      return (
        <ButtonRow>
          {hasResult(test) && <ReportButton variant="secondary" subject={subject} />}
          <RepeatSurveyButton test={test} />
        </ButtonRow>
      );
  }
}
