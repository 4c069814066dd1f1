import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSurveyFloor } from '@/hooks/use-floor-survey';
import { useEditableSites } from '@/hooks/use-sites';
import type { FloorPlanSurvey } from '@/modules/model/test-record';

/** Opens the setup without a preselection when the floor was deleted or is another account's. */
export function RepeatSurveyButton({ test }: { test: FloorPlanSurvey }): ReactElement {
  const navigation = useAppNavigation();
  const floor = useSurveyFloor(test);
  const site = useEditableSites().find(({ id }) => id === floor?.siteId);
  const preselection = site && { siteId: site.id, floorId: test.floorId, previousTestId: test.id };
  return (
    <Button
      label="Survey again"
      onPress={() =>
        navigation.navigate('SurveySetup', { surveyType: 'floorPlan', ...preselection })
      }
    />
  );
}
