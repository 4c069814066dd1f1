import type { ReactElement } from 'react';

import { TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { TEST_TYPES, type TestType } from '@/modules/model/test-record';

import { CustomServerSection } from './custom-server-section';

const HELP_ENTRIES: Record<TestType, { question: string; instruction: string }> = {
  speed: { question: 'How fast is it right now?', instruction: 'one tap, and a few seconds' },
  coverage: { question: 'Where is it weak outdoors?', instruction: 'walk, and see it on a map' },
  drive: {
    question: 'Where does it cut out on the road?',
    instruction: 'repeat a trip to find dead zones and compare carriers',
  },
  room: {
    question: 'Is this room good enough for calls?',
    instruction: 'stay in one spot, then compare it with others',
  },
  floorPlan: {
    question: 'Where should a mesh node go?',
    instruction: 'tap where you stand to build a heat map',
  },
  monitor: {
    question: 'Why does it keep dropping?',
    instruction: 'leave the phone on a charger to catch each drop and its cause',
  },
};

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  function openTest(testType: TestType): void {
    if (testType === 'speed') navigation.popTo('Tabs', { screen: 'Speed' });
    else navigation.navigate('SurveySetup', { surveyType: testType });
  }

  return (
    <Screen header={<StackHeader title="Help" onBack={navigation.goBack} />}>
      <Section
        title="What do you want to know?"
        footnote="Insights, in History, puts your tests together by place, by time and by road."
      >
        <ListCard>
          {TEST_TYPES.map((testType) => {
            const { label, icon } = TEST_TYPE_PRESENTATIONS[testType];
            const { question, instruction } = HELP_ENTRIES[testType];
            return (
              <ListRow
                key={testType}
                leading={<IconTile icon={icon} />}
                title={question}
                subtitle={`${label}: ${instruction}`}
                onPress={() => openTest(testType)}
              />
            );
          })}
        </ListCard>
      </Section>
      <CustomServerSection />
    </Screen>
  );
}
