import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import type { ReactElement } from 'react';

import { ReportButton } from '@/components/domain/report-button';
import { Button, ButtonRow } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ReportSubject } from '@/hooks/use-app-navigation';
import { useSiteGroupOfTest } from '@/hooks/use-sites';
import { hasResult } from '@/modules/analysis/comparison/comparable-tests';
import type { Test } from '@/modules/model/test-record';

import { RepeatSurveyButton } from './repeat-survey-button';
import { RoomFooter } from './room-footer';

/** Opens the trends of the site or network of `test`, or returns to them. */
function TrendsButton({ test }: { test: Test }): ReactElement {
  const navigation = useAppNavigation();
  const groupKey = useSiteGroupOfTest(test).key;
  return (
    <Button
      variant="secondary"
      icon={ChartScatter}
      label="Trends"
      onPress={() => navigation.navigate('Trends', { groupKey }, { pop: true })}
    />
  );
}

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
