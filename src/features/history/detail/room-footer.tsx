import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { describeSiteGroup } from '@/components/domain/sites/site-presentation';
import { Button, ButtonRow } from '@/components/ui/button';
import { useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOpenSurveySetup } from '@/hooks/use-open-survey-setup';
import { useSiteGroupOfTest } from '@/hooks/use-sites';
import type { RoomSurvey } from '@/modules/model/test-record';

/** A longer name does not fit half of a small phone. */
const MAX_LABEL_NAME_LENGTH = 8;

export function RoomFooter({ test }: { test: RoomSurvey }): ReactElement {
  const navigation = useAppNavigation();
  const { roomResultStore } = useStores();
  const isSampling = useStore(roomResultStore, (state) => state.samplingTestId === test.id);
  const group = useSiteGroupOfTest(test);
  const openSetup = useOpenSurveySetup(group);
  const { name } = describeSiteGroup(group);

  if (isSampling) {
    return (
      <Button
        label="Skip speed"
        variant="secondary"
        onPress={roomResultStore.getState().skipSpeedSample}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        label={name.length > MAX_LABEL_NAME_LENGTH ? 'All rooms' : `See ${name}`}
        variant="secondary"
        onPress={() => navigation.navigate('Site', { groupKey: group.key }, { pop: true })}
      />
      <Button label="Next room" onPress={() => openSetup({ surveyType: 'room' }, 'replace')} />
    </ButtonRow>
  );
}
